import ConfirmDialog from '../../components/ConfirmDialog';
import { useCancelReservationMutation } from '../../hooks/reservations';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { closeSheet } from '../../stores/overlayStore';
import { formatNeighbour } from '../../utils/text';
import { formatRemainingPeriod } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';

export default function CancelReservationDialog({ reservation }) {
  const clock = useBuildingClock();
  const cancelReservation = useCancelReservationMutation();
  const { id, space, owner } = reservation;
  return (
    <ConfirmDialog
      title="Cancel this reservation?"
      message={`You give ${space.label} back to ${formatNeighbour(owner)}, and other neighbours can reserve it ${formatRemainingPeriod(parsePeriod(reservation), clock)}.`}
      confirmLabel="Cancel reservation"
      dismissLabel="Keep it"
      successMessage="Reservation cancelled"
      onConfirm={() => cancelReservation.mutateAsync({ id }).then(closeSheet)}
    />
  );
}
