/** Returns the Set of recall numbers that the checks and items of `records` refer to. */
export function listReferencedRecallNumbers({ checks, items }) {
  return new Set([
    ...Object.values(checks)
      .flat()
      .flatMap((check) => [...check.matchedRecallNumbers, ...check.nameMatchRecallNumbers]),
    ...Object.values(items).flatMap((item) => [
      ...item.manualRecallNumbers,
      ...item.nameMatchRecallNumbers,
    ]),
  ]);
}

/** Skips a dangling reference, which an interrupted write or an unreadable record can leave. */
export const lookUpRecalls = (recallNumbers, recallsByNumber) =>
  recallNumbers.map((recallNumber) => recallsByNumber[recallNumber]).filter(Boolean);
