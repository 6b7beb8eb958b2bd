import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import {
  useDeleteRecurrenceRuleMutation,
  useSetRecurrenceRuleMutation,
} from '../../hooks/recurrenceRules';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { reportSuccess } from '../../services/feedback';
import { useIsOffline } from '../../stores/connectionStore';
import { openDialog, openSheet } from '../../stores/overlayStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { extractSchedule, formatSchedule } from '../../utils/schedule';
import { describeScheduleChange, hasOccurrenceWindow } from '../../utils/spaceState';
import ReservationWarningDialog from './ReservationWarningDialog';
import ScheduleSheet from './ScheduleSheet';
import SkipDaySheet from './SkipDaySheet';
import { useConfirmableWrite } from './useConfirmableWrite';

/** The weekly schedule of a space, with the actions on it. */
export default function ScheduleSection({ space }) {
  const clock = useBuildingClock();
  const isOffline = useIsOffline();
  const setRule = useSetRecurrenceRuleMutation();
  const deleteRule = useDeleteRecurrenceRuleMutation();
  const { id, recurrenceRule: rule, window } = space;
  const editSchedule = () => openSheet(<ScheduleSheet space={space} />);

  async function togglePause(confirmedReservationIds) {
    await setRule.mutateAsync({
      id,
      ...extractSchedule(rule),
      isPaused: !rule.isPaused,
      confirmedReservationIds,
    });
    reportSuccess(
      rule.isPaused ? 'Schedule resumed' : describeScheduleChange('Schedule paused', space, clock),
    );
  }

  const { error: pauseError, ...pauseProps } = useConfirmableWrite({
    sendWrite: togglePause,
    renderDialog: (details) => (
      <ReservationWarningDialog
        title="Pause the schedule?"
        message="Its next day is already reserved."
        initialDetails={details}
        confirmLabel="Pause schedule"
        onConfirm={togglePause}
      />
    ),
  });

  function confirmRemoval() {
    const isNextDayScheduled = hasOccurrenceWindow(space, 'scheduled');
    openDialog(
      <ReservationWarningDialog
        title="Remove the schedule?"
        message={`${space.label} will no longer be shared every week. A day that has begun runs to its end.`}
        initialDetails={{ affectedReservations: isNextDayScheduled ? window.reservations : [] }}
        confirmLabel="Remove schedule"
        successMessage="Schedule removed"
        onConfirm={(confirmedReservationIds) =>
          deleteRule.mutateAsync({ id, confirmedReservationIds })
        }
      />,
    );
  }

  return (
    <Section title="Weekly schedule">
      {rule ? (
        <RowGroup>
          <Row
            isEmphasized
            icon="repeat"
            title={formatSchedule(rule)}
            detail={rule.isPaused ? 'Paused' : 'Shared automatically'}
            isDisabled={isOffline}
            onPress={editSchedule}
          />
          {!rule.isPaused && (
            <Row
              icon="calendar-outline"
              title="Skip a day"
              isDisabled={isOffline}
              onPress={() => openSheet(<SkipDaySheet spaceId={id} />)}
            />
          )}
          <Row
            isAction
            icon={rule.isPaused ? 'play-outline' : 'pause-outline'}
            title={rule.isPaused ? 'Resume schedule' : 'Pause schedule'}
            isDisabled={isOffline}
            {...pauseProps}
          />
          <Row
            isDestructive
            icon="close-circle-outline"
            title="Remove schedule"
            isDisabled={isOffline}
            onPress={confirmRemoval}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="repeat"
            title="Set a weekly schedule"
            detail="Share the same hours every week"
            isDisabled={isOffline}
            onPress={editSchedule}
          />
        </RowGroup>
      )}
      {pauseError && <Notice tone="error" message={getErrorMessage(pauseError)} />}
    </Section>
  );
}
