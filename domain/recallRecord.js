import hashString from '@emotion/hash';
import { isCalendarDate } from '../utils/dates';

const EARLIEST_PLAUSIBLE_DATE = '1990-01-01';
const GENERATED_NUMBER_PREFIX = 'event-';

// Windows punctuation reaches the service truncated to its low byte: U+2019 becomes U+0019.
const PUNCTUATION_BY_CONTROL_CHARACTER = {
  '\x10': '-',
  '\x13': '–',
  '\x14': '—',
  '\x18': '‘',
  '\x19': '’',
  '\x1c': '“',
  '\x1d': '”',
};

/** "¿" replaces a lost character: an accent inside a word, a symbol such as ® elsewhere. */
function cleanReportText(text) {
  return (text ?? '')
    .replace(/[\x00-\x1f\x7f-\x9f]/g, (control) => PUNCTUATION_BY_CONTROL_CHARACTER[control] ?? ' ')
    .replace(/(?<=[a-z])¿(?=[a-z])/g, '')
    .replace(/[¿\s]{2,}|¿/g, ' ')
    .trim();
}

function parseReportDate(text) {
  const date = (text ?? '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return isCalendarDate(date) && date >= EARLIEST_PLAUSIBLE_DATE ? date : null;
}

function resolveRecallNumber(report) {
  if (/\d/.test(report.recall_number ?? '')) return report.recall_number.trim();
  const digest = hashString(`${report.product_description}|${report.code_info}`);
  return `${GENERATED_NUMBER_PREFIX}${report.event_id}-${digest}`;
}

/** Returns the number that FDA assigned to `recall`, or null when its key was generated. */
export const getOfficialNumber = ({ recallNumber }) =>
  recallNumber.startsWith(GENERATED_NUMBER_PREFIX) ? null : recallNumber;

/** Converts an openFDA enforcement `report` to a RecallRecord. */
export function createRecallRecord(report, fetchedAt) {
  return {
    recallNumber: resolveRecallNumber(report),
    eventId: cleanReportText(report.event_id),
    reason: cleanReportText(report.reason_for_recall),
    classification: cleanReportText(report.classification),
    status: cleanReportText(report.status),
    productDescription: cleanReportText(report.product_description),
    productQuantity: cleanReportText(report.product_quantity),
    // The service cuts an overlong code_info at any character, also inside a number.
    codeInfo: cleanReportText((report.code_info ?? '') + (report.more_code_info ?? '')),
    recallingFirm: cleanReportText(report.recalling_firm),
    distribution: cleanReportText(report.distribution_pattern),
    reportDate: parseReportDate(report.report_date),
    initiationDate: parseReportDate(report.recall_initiation_date),
    terminationDate: parseReportDate(report.termination_date),
    fetchedAt,
  };
}
