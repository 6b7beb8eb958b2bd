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
 */
export default function PeriodPicker({ title, selection, choice, onChange }) {
  const clock = useBuildingClock();
  const openTimePicker = useTimePicker();
  const pickerProps = { mode: 'datetime', timeZone: clock.timeZone };
  const formatValue = (time) =>
    time <= clock.now ? 'Now' : capitalizeText(formatDayAndTime(time, clock));

  function pickStart() {
    openTimePicker({
      ...pickerProps,
      title: 'From',
      initialTime: selection.startAt,
      minTime: selection.minStartAt,
      maxTime: selection.maxStartAt,
      // A custom end is dropped once the start moves past it.
      onSelect: (startAt) =>
        onChange({ ...choice, startAt, endAt: choice.endAt > startAt ? choice.endAt : undefined }),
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
        selectedLabel={selection.selectedLabel}
        onSelect={({ label, startAt }) => onChange({ label, startAt: startAt ?? choice.startAt })}
      />
      <RowGroup fill="background">
        {selection.startAt && (
          <Row
            icon="time-outline"
            title="From"
            value={formatValue(selection.startAt)}
            onPress={pickStart}
          />
        )}
        <Row
          icon="flag-outline"
          title="Until"
          value={formatValue(selection.endAt)}
          onPress={pickEnd}
        />
      </RowGroup>
      <BuildingTimeNote />
    </>
  );
}
