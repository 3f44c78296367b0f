export const removeDuplicates = (values) => [...new Set(values)];

/** Keeps the first record for each `getKey(record)`. */
export function removeDuplicatesBy(records, getKey) {
  const seenKeys = new Set();
  return records.filter((record) => {
    const key = getKey(record);
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

export const indexBy = (records, keyName) =>
  Object.fromEntries(records.map((record) => [record[keyName], record]));

/** Returns a Map from `getKey(record)` to its records. Hermes has no `Map.groupBy`. */
export function groupBy(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

/** Orders ISO dates and datetimes, latest first and null last. */
export function compareLatestFirst(first, second) {
  if (first === second) return 0;
  return (first ?? '') > (second ?? '') ? -1 : 1;
}
