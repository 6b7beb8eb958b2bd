// The choices of the Share and Change time sheets. The server enforces the limits.
import { formatTime, convertToZonedTime } from './timeFormat';
import { floorToStep, HOUR_MS, MIN_DURATION_MS, parsePeriod, STEP_MS } from './timeSteps';

const DEFAULT_END_HOUR = 17;
const MORNING_END_HOUR = 8;
/** Offsets the search for MORNING_END_HOUR: 00:10 selects the same day, and 07:00 the next. */
const OVERNIGHT_LEAD_TIME_MS = 3 * HOUR_MS;
const END_SHIFTS = {
  '1 h earlier': -HOUR_MS,
  '1 h later': HOUR_MS,
  '2 h earlier': -2 * HOUR_MS,
  '2 h later': 2 * HOUR_MS,
};

/** Returns the first quarter hour that is more than the minimum duration after `startAt`. */
function getMinWindowEnd(startAt) {
  return floorToStep(startAt + MIN_DURATION_MS) + STEP_MS;
}

/** Returns the first `hour`:00 in the building's time zone that makes a valid window. */
function getFirstValidEnd(startAt, timeZone, hour) {
  const start = convertToZonedTime(startAt, timeZone);
  return [start, start.plus({ days: 1 })]
    .map((day) => day.set({ hour }).startOf('hour').toMillis())
    .find((endAt) => endAt >= getMinWindowEnd(startAt));
}

/**
 * Resolves what the owner chose to a period. Only "Same as last time" has a start of its own.
 *
 * @param {{ startAt?: number, endAt?: number, label?: string }} choice
 */
export function selectSharePeriod(space, choice, clock) {
  const minStartAt = floorToStep(clock.now);
  const startAt = Math.max(choice.startAt ?? minStartAt, minStartAt);
  const effectiveStartAt = Math.max(startAt, clock.now);
  const minEndAt = getMinWindowEnd(effectiveStartAt);
  const buildUntilOption = (hour, leadTimeMs = 0) => {
    const endAt = getFirstValidEnd(effectiveStartAt + leadTimeMs, clock.timeZone, hour);
    return { label: `Until ${formatTime(endAt, clock)}`, endAt };
  };
  const buildDurationOption = (hourCount) => ({
    label: `${hourCount} h`,
    endAt: floorToStep(effectiveStartAt + hourCount * HOUR_MS),
  });
  const options = [
    buildUntilOption(DEFAULT_END_HOUR),
    buildUntilOption(MORNING_END_HOUR, OVERNIGHT_LEAD_TIME_MS),
    buildDurationOption(2),
    space.repeatedInterval
      ? { label: 'Same as last time', ...parsePeriod(space.repeatedInterval) }
      : buildDurationOption(4),
  ];
  const chosenOption = options.find((option) => option.label === choice.label);
  const selected = choice.endAt ? { endAt: choice.endAt } : (chosenOption ?? options[0]);
  return {
    startAt: selected.startAt ?? startAt,
    endAt: selected.endAt,
    options,
    selectedLabel: selected.label,
    minStartAt,
    minEndAt,
  };
}

export function selectWindowEnd(window, choice, now) {
  const { startAt, endAt } = parsePeriod(window);
  const minEndAt = Math.max(getMinWindowEnd(startAt), floorToStep(now) + STEP_MS);
  const options = Object.entries(END_SHIFTS).map(([label, shiftMs]) => ({
    label,
    endAt: endAt + shiftMs,
    isDisabled: endAt + shiftMs < minEndAt,
  }));
  const selectedOption = options.find((option) => option.label === choice.label);
  return {
    options,
    selectedLabel: selectedOption?.label,
    endAt: choice.endAt ?? selectedOption?.endAt ?? endAt,
    minEndAt,
  };
}

/** Returns whether a new share is possible: an unreserved day of the schedule can be replaced. */
export function canShareSpace({ window }) {
  return !window || (window.occurrenceDate !== null && window.reservations.length === 0);
}
