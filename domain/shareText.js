import { formatDate, formatDateTime } from '../utils/format';
import { truncateText } from '../utils/text';
import { COVERAGE_NOTE, FDA_NOTICES_URL } from '../constants/notices';
import { isOpenRecall } from './recall';
import { getOfficialNumber } from './recallRecord';
import { getRecallTitle } from './recallTitle';

const MAX_FIELD_LENGTH = 400;
const MAX_SHARED_RECALLS = 3;

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

function describeRecall(recall) {
  const describeField = (label, value) =>
    value && `${label}: ${truncateText(value, MAX_FIELD_LENGTH)}`;
  return joinLines(
    getRecallTitle(recall),
    `${recall.classification}, ${isOpenRecall(recall) ? recall.status : 'recall closed'}`,
    describeField('Reason', recall.reason),
    describeField('Codes and lots', recall.codeInfo),
    describeField('Recalled by', recall.recallingFirm),
    describeField('Distributed in', recall.distribution),
    describeField('Reported', recall.reportDate && formatDate(recall.reportDate)),
    describeField('Recall number', getOfficialNumber(recall)),
  );
}

const describeSource = (sourceName) =>
  `Source: ${sourceName}, via PantryFlag (not affiliated with the FDA). ${FDA_NOTICES_URL}`;

export const createRecallShareText = (recall, sourceName) =>
  `Food recall: ${describeRecall(recall)}\n\n${describeSource(sourceName)}`;

/** `result` is a red or green `selectResult` value. */
export function createResultShareText({ result, displayCode, product, sourceName }) {
  const { outcome, recalls, checkedAt } = result;
  const name = [product?.brand, product?.name].filter(Boolean).join(' ');
  const heading = joinLines(
    `${outcome === 'red' ? 'Recalled' : 'No recall found'}: ${name || 'barcode'} ${displayCode}`,
    `Checked ${formatDateTime(checkedAt)}`,
  );
  const omittedCount = recalls.length - MAX_SHARED_RECALLS;
  return [
    heading,
    ...(outcome === 'red'
      ? recalls.slice(0, MAX_SHARED_RECALLS).map(describeRecall)
      : [COVERAGE_NOTE]),
    omittedCount > 0 && `And ${omittedCount} more.`,
    describeSource(sourceName),
  ]
    .filter(Boolean)
    .join('\n\n');
}
