import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export const toLocalDate = (time) => dayjs(time).format(DATE_FORMAT);

export const addToDate = (date, amount, unit) => toLocalDate(dayjs(date).add(amount, unit));

/** Returns the Monday of the ISO week that contains `date`. */
export const getWeekStart = (date) => toLocalDate(dayjs(date).startOf('isoWeek'));

export const getWeekEnd = (weekStart) => addToDate(weekStart, 6, 'day');

/** Whether `text` is YYYY-MM-DD and exists: Date.parse rolls February 30 over to March. */
export function isCalendarDate(text) {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const day = Number(text.slice(8));
  return day <= 28 || new Date(text).getUTCDate() === day;
}

/** A timestamp after `now` is outside the window, so a clock set back cannot extend a wait. */
export function isWithinLast(durationMs, timestamp, now) {
  const ageMs = now - Date.parse(timestamp);
  return ageMs >= 0 && ageMs < durationMs;
}

export const getCurrentTimestamp = () => new Date().toISOString();
