import { useBuildingClock } from '../hooks/useBuildingClock';
import { useTimePicker } from '../hooks/useTimePicker';
import { capitalizeText } from '../utils/text';
import { formatDayAndTime } from '../utils/timeFormat';
import BuildingTimeNote from './BuildingTimeNote';
import ChipGrid from './ChipGrid';
import Row from './Row';
import RowGroup from './RowGroup';

/**
 * Chips for the end of a period, and rows that open the phone's picker.
 *
 * `choice` is what the user has chosen so far. `selection` is the result of passing it to a
 * `select…` function of utils/reservationOptions.js or utils/shareOptions.js. A selection without
 * `startAt` has no "From" row.
 *
 * A sheet that creates a row sets `isDisabled` while it offers Retry: the first attempt may have
 * succeeded, and the retry would then return that row and ignore a changed period.
 */
export default function PeriodPicker({ title, selection, choice, isDisabled, onChange }) {
  const clock = useBuildingClock();
  const openTimePicker = useTimePicker();
  const pickerProps = { mode: 'datetime', timeZone: clock.timeZone };
  const formatValue = (time) =>
    time <= clock.now ? 'Now' : capitalizeText(formatDayAndTime(time, clock));

  /** Drops a chip that has a start of its own, and a custom end that `startAt` has passed. */
  function changeStart(startAt) {
    const chosenOption = selection.options.find((option) => option.label === choice.label);
    onChange({
      startAt,
      label: chosenOption?.startAt ? undefined : choice.label,
      endAt: choice.endAt > startAt ? choice.endAt : undefined,
    });
  }

  function pickStart() {
    openTimePicker({
      ...pickerProps,
      title: 'From',
      initialTime: selection.startAt,
      minTime: selection.minStartAt,
      maxTime: selection.maxStartAt,
      onSelect: changeStart,
    });
  }

  function pickEnd() {
    openTimePicker({
      ...pickerProps,
      title: 'Until',
      initialTime: selection.endAt,
      minTime: selection.minEndAt,
      maxTime: selection.maxEndAt,
      onSelect: (endAt) => onChange({ startAt: selection.startAt, endAt }),
    });
  }

  return (
    <>
      <ChipGrid
        title={title}
        options={selection.options}
        isDisabled={isDisabled}
        selectedLabel={selection.selectedLabel}
        onSelect={({ label }) => onChange({ label, startAt: choice.startAt })}
      />
      <RowGroup fill="background">
        {selection.startAt && (
          <Row
            icon="time-outline"
            title="From"
            value={formatValue(selection.startAt)}
            isDisabled={isDisabled}
            onPress={pickStart}
          />
        )}
        <Row
          icon="flag-outline"
          title="Until"
          value={formatValue(selection.endAt)}
          isDisabled={isDisabled}
          onPress={pickEnd}
        />
      </RowGroup>
      <BuildingTimeNote />
    </>
  );
}
