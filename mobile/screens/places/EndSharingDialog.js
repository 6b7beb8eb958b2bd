import { useEndWindowMutation } from '../../hooks/windows';
import { formatIsoDate } from '../../utils/timeFormat';
import ReservationWarningDialog from './ReservationWarningDialog';

function describeEffect({ window, recurrenceRule }) {
  if (!recurrenceRule || recurrenceRule.isPaused) {
    return 'The space is yours again, and neighbours can no longer reserve it.';
  }
  return window.occurrenceDate
    ? `This ends ${formatIsoDate(window.occurrenceDate)} only. Your weekly schedule stays as it is.`
    : 'This share ends now. Your weekly schedule resumes with its next day.';
}

export default function EndSharingDialog({ space }) {
  const endWindow = useEndWindowMutation();
  const { id, reservations } = space.window;
  return (
    <ReservationWarningDialog
      title={`End sharing ${space.label}?`}
      message={describeEffect(space)}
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
