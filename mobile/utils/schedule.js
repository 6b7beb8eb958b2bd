/** Indexed by ISO weekday minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const DEFAULT_SCHEDULE = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '17:30',
  isPaused: false,
};

/** Returns the editable fields of a RecurrenceRule, with its times as "HH:mm". */
export function extractSchedule({ weekdays, startTime, endTime, isPaused }) {
  return { weekdays, startTime: startTime.slice(0, 5), endTime: endTime.slice(0, 5), isPaused };
}

/** "Every day", "Mon–Fri" or "Mon, Wed, Sat", for ascending ISO weekdays. */
function formatWeekdays(weekdays) {
  if (weekdays.length === WEEKDAY_NAMES.length) return 'Every day';
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1].slice(0, 3));
  const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** "17:30", or "07:00 next day" for an overnight schedule. */
export function formatScheduleEnd({ startTime, endTime }) {
  return endTime > startTime ? endTime : `${endTime} next day`;
}

/** "Mon–Fri 08:00–17:30" */
export function formatSchedule(rule) {
  const schedule = extractSchedule(rule);
  return `${formatWeekdays(schedule.weekdays)} ${schedule.startTime}–${formatScheduleEnd(schedule)}`;
}
