import { useState } from 'react';

import BottomSheet from '../../components/BottomSheet';
import BuildingTimeNote from '../../components/BuildingTimeNote';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SpaceBadge from '../../components/SpaceBadge';
import SubmitButton from '../../components/SubmitButton';
import { useSetRecurrenceRuleMutation } from '../../hooks/recurrenceRules';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useTimePicker } from '../../hooks/useTimePicker';
import { completeSheet } from '../../services/feedback';
import {
  DEFAULT_SCHEDULE,
  extractSchedule,
  formatSchedule,
  formatScheduleEnd,
} from '../../utils/schedule';
import { describeScheduleChange } from '../../utils/spaceState';
import { formatClockTime } from '../../utils/timeFormat';
import ReservationWarningDialog from './ReservationWarningDialog';
import { useConfirmableWrite } from './useConfirmableWrite';
import WeekdayPicker from './WeekdayPicker';

// A wall-clock time has no date or zone, so the picker edits it on an arbitrary day in UTC.
const PICKER_DATE = '2000-01-01';
const PICKER_CLOCK = { timeZone: 'UTC' };

export default function ScheduleSheet({ space }) {
  const clock = useBuildingClock();
  const openTimePicker = useTimePicker();
  const setRule = useSetRecurrenceRuleMutation();
  const [initialSchedule] = useState(() =>
    extractSchedule(space.recurrenceRule ?? DEFAULT_SCHEDULE),
  );
  const [schedule, setSchedule] = useState(initialSchedule);
  const hasWeekdays = schedule.weekdays.length > 0;

  function pickTime(title, fieldName) {
    openTimePicker({
      title,
      mode: 'time',
      timeZone: PICKER_CLOCK.timeZone,
      initialTime: Date.parse(`${PICKER_DATE}T${schedule[fieldName]}:00Z`),
      onSelect: (time) =>
        setSchedule({ ...schedule, [fieldName]: formatClockTime(time, PICKER_CLOCK) }),
    });
  }

  async function saveSchedule(confirmedReservationIds) {
    await setRule.mutateAsync({ id: space.id, ...schedule, confirmedReservationIds });
    completeSheet(describeScheduleChange('Weekly schedule saved', space, clock));
  }

  const submitProps = useConfirmableWrite({
    sendWrite: saveSchedule,
    renderDialog: (details) => (
      <ReservationWarningDialog
        title="Change the schedule?"
        message="Its next day is reserved outside the new hours."
        initialDetails={details}
        confirmLabel="Change schedule"
        onConfirm={saveSchedule}
      />
    ),
  });

  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title="Weekly schedule"
      subtitle={hasWeekdays ? formatSchedule(schedule) : 'Choose at least one day'}
      hasUnsavedInput={formatSchedule(schedule) !== formatSchedule(initialSchedule)}
      isSubmitting={submitProps.isLoading}
      footer={<SubmitButton label="Save schedule" isDisabled={!hasWeekdays} {...submitProps} />}
    >
      <Section title="On which days are you away?">
        <WeekdayPicker
          weekdays={schedule.weekdays}
          onChange={(weekdays) => setSchedule({ ...schedule, weekdays })}
        />
      </Section>
      <RowGroup fill="background">
        <Row
          icon="time-outline"
          title="From"
          value={schedule.startTime}
          onPress={() => pickTime('From', 'startTime')}
        />
        <Row
          icon="flag-outline"
          title="Until"
          value={formatScheduleEnd(schedule)}
          onPress={() => pickTime('Until', 'endTime')}
        />
      </RowGroup>
      <BuildingTimeNote />
    </BottomSheet>
  );
}
