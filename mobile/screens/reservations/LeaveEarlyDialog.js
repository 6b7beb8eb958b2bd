import ConfirmDialog from '../../components/ConfirmDialog';
import { useCompleteReservationMutation } from '../../hooks/reservations';

export default function LeaveEarlyDialog({ reservation }) {
  const completeReservation = useCompleteReservationMutation();
  const { id, space } = reservation;
  return (
    <ConfirmDialog
      title={`Have you left ${space.label}?`}
      message="Your reservation ends now, and the rest of its time is free for your neighbours."
      confirmLabel="Yes, I've left"
      confirmVariant="primary"
      dismissLabel="Not yet"
      successMessage={`Thank you. ${space.label} is free again`}
      onConfirm={() => completeReservation.mutateAsync({ id })}
    />
  );
}
