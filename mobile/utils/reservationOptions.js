// Keeps the choices of the Reserve and Extend sheets inside the free time that the server sent.
import {
  ceilToStep,
  clampTime,
  floorToStep,
  HOUR_MS,
  MAX_LEAD_TIME_MS,
  MIN_DURATION_MS,
  parsePeriod,
  STEP_MS,
} from './timeSteps';

const UNTIL_FREE_ENDS = 'Until free ends';
const PRESELECTION_ORDER = ['2 h', '1 h', UNTIL_FREE_ENDS];
const EXTENSIONS = { '+30 min': HOUR_MS / 2, '+1 h': HOUR_MS, '+2 h': 2 * HOUR_MS };

/** Returns the window's free intervals without those that time has used up since the fetch. */
export function getFreeIntervals(window, now) {
  return window.freeIntervals
    .map(parsePeriod)
    .filter(({ endAt }) => endAt - now >= MIN_DURATION_MS);
}

export function isPeriodFree(period, freeIntervals, now) {
  const startAt = Math.max(period.startAt, now);
  return freeIntervals.some(
    (interval) => interval.startAt <= startAt && period.endAt <= interval.endAt,
  );
}

/** Returns options such as "2 h". Each lasts at least that long from `startAt`. */
function buildDurationOptions(hourCounts, startAt) {
  return hourCounts.map((hourCount) => ({
    label: `${hourCount} h`,
    endAt: ceilToStep(startAt + hourCount * HOUR_MS),
  }));
}

/**
 * Resolves an end from `choice.endAt`, from the option named `choice.label`, or from the first
 * label in `preselectionOrder` whose option fits.
 */
function selectEnd({ options, choice, preselectionOrder, minEndAt, maxEndAt }) {
  const boundedOptions = options.map((option) => ({
    ...option,
    isDisabled: option.isDisabled || option.endAt > maxEndAt,
  }));
  const selectedOption = choice.endAt
    ? undefined
    : [choice.label, ...preselectionOrder]
        .map((label) => boundedOptions.find((option) => option.label === label))
        .find((option) => option && !option.isDisabled);
  return {
    options: boundedOptions,
    selectedLabel: selectedOption?.label,
    endAt: clampTime(choice.endAt ?? selectedOption?.endAt ?? maxEndAt, minEndAt, maxEndAt),
    minEndAt,
    maxEndAt,
  };
}

/**
 * Resolves what the user chose to a period that can be reserved. A start inside taken time moves
 * to the next free interval.
 *
 * @param {{ startAt: number, endAt: number }[]} freeIntervals At least one, in order.
 * @param {{ startAt?: number, endAt?: number, label?: string }} choice
 */
export function selectReservationPeriod(freeIntervals, choice, now) {
  const minStartAt = Math.max(freeIntervals[0].startAt, floorToStep(now));
  const maxStartAt = Math.max(freeIntervals.at(-1).endAt - MIN_DURATION_MS, minStartAt);
  const requestedStartAt = clampTime(choice.startAt ?? minStartAt, minStartAt, maxStartAt);
  const fitsReservation = ({ endAt }) => endAt - Math.max(requestedStartAt, now) >= MIN_DURATION_MS;
  const interval = freeIntervals.find(fitsReservation) ?? freeIntervals.at(-1);
  const startAt = Math.max(requestedStartAt, interval.startAt);
  const effectiveStartAt = Math.max(startAt, now);
  const end = selectEnd({
    options: [
      ...buildDurationOptions([1, 2, 4], effectiveStartAt),
      { label: UNTIL_FREE_ENDS, endAt: interval.endAt },
    ],
    choice,
    preselectionOrder: PRESELECTION_ORDER,
    minEndAt: Math.min(ceilToStep(effectiveStartAt + MIN_DURATION_MS), interval.endAt),
    maxEndAt: interval.endAt,
  });
  return { ...end, startAt, minStartAt, maxStartAt };
}

export function selectExtension(reservation, choice, now) {
  const { startAt, endAt } = parsePeriod(reservation);
  const maxEndAt = Date.parse(reservation.maxEndAt);
  const options = Object.entries(EXTENSIONS).map(([label, durationMs]) => ({
    label,
    endAt: endAt + durationMs,
  }));
  return selectEnd({
    options: [
      ...options,
      { label: UNTIL_FREE_ENDS, endAt: maxEndAt, isDisabled: maxEndAt <= endAt },
    ],
    choice,
    preselectionOrder: ['+1 h', '+30 min', UNTIL_FREE_ENDS],
    minEndAt: clampTime(floorToStep(now) + STEP_MS, startAt + MIN_DURATION_MS, maxEndAt),
    maxEndAt,
  });
}

/** Resolves the period of a space request, which no window bounds. */
export function selectRequestPeriod(choice, now) {
  const minStartAt = floorToStep(now);
  const maxEndAt = floorToStep(now + MAX_LEAD_TIME_MS);
  const startAt = Math.max(choice.startAt ?? minStartAt, minStartAt);
  const effectiveStartAt = Math.max(startAt, now);
  const end = selectEnd({
    options: buildDurationOptions([1, 2, 4, 8], effectiveStartAt),
    choice,
    preselectionOrder: PRESELECTION_ORDER,
    minEndAt: ceilToStep(effectiveStartAt + MIN_DURATION_MS),
    maxEndAt,
  });
  return { ...end, startAt, minStartAt, maxStartAt: maxEndAt - MIN_DURATION_MS };
}
