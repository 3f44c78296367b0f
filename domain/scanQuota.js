import { FREE_SCANS_PER_DAY } from '../constants/limits';

const getScansUsed = (usage, today) => (usage?.day === today ? usage.scansUsed : 0);

/** `reservedCount` is the number of checks in flight, each of which holds one scan. */
export const countScansLeft = (usage, reservedCount, today) =>
  Math.max(0, FREE_SCANS_PER_DAY - getScansUsed(usage, today) - reservedCount);

export const addScanToUsage = (usage, today) => ({
  day: today,
  scansUsed: getScansUsed(usage, today) + 1,
});
