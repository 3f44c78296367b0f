import { compareLatestFirst, groupBy } from '../utils/collections';

const CLOSED_STATUSES = ['Completed', 'Terminated'];

const RECALL_CLASSES = new Map([
  [
    'Class I',
    {
      rank: 1,
      tone: 'red',
      severity: 'Most serious.',
      explanation: 'A reasonable probability of serious health harm or death.',
    },
  ],
  [
    'Class II',
    {
      rank: 3,
      tone: 'amber',
      severity: 'Moderate.',
      explanation: 'May cause temporary or reversible harm.',
    },
  ],
  [
    'Class III',
    { rank: 4, tone: 'blue', severity: 'Least serious.', explanation: 'Unlikely to cause harm.' },
  ],
]);

// Ranked after Class I, which it may yet become.
const UNCLASSIFIED = {
  rank: 2,
  tone: 'grey',
  severity: 'Not rated yet.',
  explanation: 'The FDA hasn’t said how serious this is. Treat it as serious until it does.',
};

export const getRecallClass = (recall) => RECALL_CLASSES.get(recall.classification) ?? UNCLASSIFIED;

/** `status` is an open set: a value that is not known to mean closed counts as open. */
export const isOpenRecall = (recall) => !CLOSED_STATUSES.includes(recall.status);

export const getRecallNumber = (recall) => recall.recallNumber;

export const compareByReportDate = (first, second) =>
  compareLatestFirst(first.reportDate, second.reportDate);

/** Open recalls first, then by class, then newest first. */
export function sortRecallsByUrgency(recalls) {
  return [...recalls].sort(
    (first, second) =>
      isOpenRecall(second) - isOpenRecall(first) ||
      getRecallClass(first).rank - getRecallClass(second).rank ||
      compareByReportDate(first, second) ||
      (first.recallNumber < second.recallNumber ? -1 : 1),
  );
}

/** Returns one array of reports per recall event, newest event first, most urgent report first. */
export function groupRecallsByEvent(recalls) {
  const newestFirst = [...recalls].sort(compareByReportDate);
  const events = groupBy(newestFirst, (recall) => recall.eventId || recall.recallNumber);
  return [...events.values()].map(sortRecallsByUrgency);
}
