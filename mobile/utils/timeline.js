/**
 * Splits `period` into consecutive segments of the kinds 'selected', 'free' and 'taken'.
 *
 * @returns {{ kind: string, startAt: number, endAt: number }[]}
 */
export function buildTimelineSegments(period, freeIntervals, selection) {
  const intervals = selection ? [...freeIntervals, selection] : freeIntervals;
  const innerBounds = intervals
    .flatMap(({ startAt, endAt }) => [startAt, endAt])
    .filter((time) => time > period.startAt && time < period.endAt);
  const bounds = [...new Set([period.startAt, ...innerBounds, period.endAt])].sort((a, b) => a - b);

  function getKind(time) {
    const containsTime = ({ startAt, endAt }) => startAt <= time && time < endAt;
    if (selection && containsTime(selection)) return 'selected';
    return freeIntervals.some(containsTime) ? 'free' : 'taken';
  }

  return bounds
    .slice(0, -1)
    .map((startAt, index) => ({ kind: getKind(startAt), startAt, endAt: bounds[index + 1] }));
}
