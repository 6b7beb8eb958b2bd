import BottomSheet from '../../components/BottomSheet';
import OfflineHint from '../../components/OfflineHint';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useSkipOccurrenceMutation } from '../../hooks/recurrenceRules';
import { useSpacesQuery } from '../../hooks/spaces';
import { useIsOffline } from '../../stores/connectionStore';
import { openDialog } from '../../stores/overlayStore';
import { formatIsoDate } from '../../utils/timeFormat';
import ReservationWarningDialog from './ReservationWarningDialog';

const OCCURRENCE_ROW_PROPS = {
  scheduled: { icon: 'calendar-outline', value: 'Skip' },
  skipped: { icon: 'remove-circle-outline', value: 'Skipped' },
  covered: { icon: 'key-outline', value: 'In another share' },
};

export default function SkipDaySheet({ spaceId }) {
  const isOffline = useIsOffline();
  const skipOccurrence = useSkipOccurrenceMutation();
  const space = useSpacesQuery().data?.find(({ id }) => id === spaceId);
  const occurrences = space?.recurrenceRule?.occurrences ?? [];

  function confirmSkip(occurrenceDate) {
    const day = formatIsoDate(occurrenceDate);
    const isCurrentWindow = space.window?.occurrenceDate === occurrenceDate;
    openDialog(
      <ReservationWarningDialog
        title={`Skip ${day}?`}
        message={`${space.label} stays yours on that day. The schedule carries on afterwards.`}
        initialDetails={{ affectedReservations: isCurrentWindow ? space.window.reservations : [] }}
        confirmLabel="Skip this day"
        successMessage={`${day} skipped`}
        onConfirm={(confirmedReservationIds) =>
          skipOccurrence.mutateAsync({ id: spaceId, occurrenceDate, confirmedReservationIds })
        }
      />,
    );
  }

  return (
    <BottomSheet
      title="Skip a day"
      subtitle="When do you need the space?"
      footer={isOffline && <OfflineHint />}
    >
      <RowGroup fill="background">
        {occurrences.map(({ occurrenceDate, state }) => (
          <Row
            key={occurrenceDate}
            title={formatIsoDate(occurrenceDate)}
            {...OCCURRENCE_ROW_PROPS[state]}
            isDisabled={isOffline}
            onPress={state === 'scheduled' ? () => confirmSkip(occurrenceDate) : undefined}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
