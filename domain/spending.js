import { SPENDING_WEEK_COUNT } from '../constants/limits';
import { compareLatestFirst } from '../utils/collections';
import { addToDate, getWeekEnd, getWeekStart } from '../utils/dates';
import { compareByCreationTime } from './pantry';

const AXIS_INTERVAL_COUNT = 3;
const MIN_AXIS_STEP_CENTS = 500;
const AXIS_STEP_MULTIPLES = [1, 2, 3, 4, 5, 10];

export const getItemTotalCents = (item) => (item.priceCents ?? 0) * item.quantity;

export const sortPurchases = (items) =>
  [...items].sort(
    (first, second) =>
      compareLatestFirst(first.purchaseDate, second.purchaseDate) ||
      compareByCreationTime(first, second),
  );

/** Returns the 12 ISO weeks up to `today`, oldest first, each with its items and totals. */
export function summarizeWeeks(items, today) {
  const currentWeekStart = getWeekStart(today);
  const weeks = Array.from({ length: SPENDING_WEEK_COUNT }, (_, index) => ({
    weekStart: addToDate(currentWeekStart, index + 1 - SPENDING_WEEK_COUNT, 'week'),
    items: [],
    totalCents: 0,
    unpricedCount: 0,
  }));
  const lastDate = getWeekEnd(currentWeekStart);
  const latestWeekFirst = [...weeks].reverse();
  for (const item of items) {
    if (item.purchaseDate === null || item.purchaseDate > lastDate) continue;
    const week = latestWeekFirst.find(({ weekStart }) => weekStart <= item.purchaseDate);
    if (!week) continue;
    week.items.push(item);
    week.totalCents += getItemTotalCents(item);
    if (item.priceCents === null) week.unpricedCount += 1;
  }
  return weeks;
}

/**
 * Averages the finished weeks since the first purchase: earlier weeks were not logged, and the
 * current one would pull the average down. In the first week of use, it is that week's total.
 */
export function computeAverageCents(weeks) {
  const firstIndex = weeks.findIndex((week) => week.items.length > 0);
  const finishedWeeks = weeks.slice(firstIndex, -1);
  const averagedWeeks = finishedWeeks.length > 0 ? finishedWeeks : weeks.slice(-1);
  return averagedWeeks.reduce((sum, week) => sum + week.totalCents, 0) / averagedWeeks.length;
}

/** Returns round amounts for the chart's grid lines, from 0 to at least `maxCents`. */
export function listAxisTicks(maxCents) {
  const minStep = Math.max(MIN_AXIS_STEP_CENTS, maxCents / AXIS_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * AXIS_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep);
  return Array.from({ length: AXIS_INTERVAL_COUNT + 1 }, (_, index) => index * step);
}
