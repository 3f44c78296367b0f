import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import pluralize from 'pluralize';
import { MINUTE_MS } from '../constants/limits';
import { addToDate, getWeekEnd, toLocalDate } from './dates';

dayjs.extend(relativeTime);

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const integerFormat = new Intl.NumberFormat('en-US');

export const formatCents = (cents) => currencyFormat.format(cents / 100);

export const formatWholeDollars = (cents) => `$${integerFormat.format(Math.round(cents / 100))}`;

export const formatCount = (count, noun) =>
  `${integerFormat.format(count)} ${pluralize(noun, count)}`;

export const formatDate = (date) => dayjs(date).format('MMM D, YYYY');

export const formatMonthDay = (date) => dayjs(date).format('MMM D');

export const formatWeekday = (date) => dayjs(date).format('ddd');

export const formatDateTime = (time) => dayjs(time).format('MMM D, YYYY, h:mm A');

/** Returns "today", "yesterday", "tomorrow", "Jan 9" or, in another year, "Dec 9, 2026". */
export function formatRelativeDay(time, today) {
  const date = toLocalDate(time);
  if (date === today) return 'today';
  if (date === addToDate(today, -1, 'day')) return 'yesterday';
  if (date === addToDate(today, 1, 'day')) return 'tomorrow';
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatDate(date);
}

export const formatDayAndTime = (time, today) =>
  `${formatRelativeDay(time, today)} at ${dayjs(time).format('h:mm A')}`;

export const formatAge = (time, now) =>
  now - dayjs(time).valueOf() < MINUTE_MS ? 'just now' : dayjs(time).from(now);

export function formatWeekRange(weekStart) {
  const weekEnd = dayjs(getWeekEnd(weekStart));
  const endFormat = weekEnd.isSame(weekStart, 'month') ? 'D' : 'MMM D';
  return `${formatMonthDay(weekStart)} – ${weekEnd.format(endFormat)}`;
}

export const formatByteCount = (byteCount) =>
  byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} KB` : `${(byteCount / 1e6).toFixed(1)} MB`;

/** Joins the parts that are present. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Fits a chart's axis: "$150", "$1.5k", "$120k". */
export const formatAxisAmount = (cents) =>
  cents < 1e5 ? formatWholeDollars(cents) : `$${cents / 1e5}k`;
