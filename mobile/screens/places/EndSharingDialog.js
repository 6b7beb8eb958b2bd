import { useEndWindowMutation } from '../../hooks/windows';
import { formatIsoDate } from '../../utils/timeFormat';
import ReservationWarningDialog from './ReservationWarningDialog';

export default function EndSharingDialog({ space }) {
  const endWindow = useEndWindowMutation();
  const { id, occurrenceDate, reservations } = space.window;
  return (
    <ReservationWarningDialog
      title={`End sharing ${space.label}?`}
      message={
        occurrenceDate
          ? `This ends ${formatIsoDate(occurrenceDate)} only. Your weekly schedule stays as it is.`
          : 'The space is yours again, and neighbours can no longer reserve it.'
      }
      initialDetails={{ affectedReservations: reservations }}
      confirmLabel="End sharing"
      dismissLabel="Keep sharing"
      successMessage="Sharing ended"
      onConfirm={(confirmedReservationIds) =>
        endWindow.mutateAsync({ id, confirmedReservationIds })
      }
    />
  );
}
