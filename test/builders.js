import { appendCheckDigit, parseBarcode } from '../domain/barcode';
import { createCheck } from '../domain/checkHistory';
import { createItem } from '../domain/pantry';
import { createRecallRecord } from '../domain/recallRecord';
import { addToDate, getCurrentTimestamp, toLocalDate } from '../utils/dates';

let sequenceNumber = 0;

export function createSequentialId() {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/** Returns the `parseBarcode` result of the `index`-th invented UPC-A. */
export const buildBarcode = (index) =>
  parseBarcode(appendCheckDigit(`7${3141500000 + index * 7919}`));

export const formatReportDate = (ageDays) =>
  addToDate(toLocalDate(Date.now()), -ageDays, 'day').replace(/-/g, '');

/** Returns an invented openFDA report, `ageDays` old. */
export function buildReport({ ageDays = 10, ...fields } = {}) {
  sequenceNumber += 1;
  return {
    recall_number: `F-${sequenceNumber}-2027`,
    event_id: String(90000 + sequenceNumber),
    product_type: 'Food',
    status: 'Ongoing',
    classification: 'Class I',
    product_description: 'Hollow Creek Sharp Cheddar, 8 oz',
    product_quantity: '1,200 cases',
    code_info: 'Lots 2231 and 2232',
    reason_for_recall: 'May be contaminated with Listeria monocytogenes.',
    recalling_firm: 'Hollow Creek Dairy LLC',
    distribution_pattern: 'IL, IN, MI',
    report_date: formatReportDate(ageDays),
    recall_initiation_date: formatReportDate(ageDays + 34),
    ...fields,
  };
}

/** Returns a report that prints `barcode`. */
export const buildReportFor = (barcode, fields) =>
  buildReport({
    product_description: `Hollow Creek Sharp Cheddar, 8 oz, UPC ${barcode.displayCode}`,
    ...fields,
  });

export const buildRecall = (reportFields) =>
  createRecallRecord(buildReport(reportFields), getCurrentTimestamp());

export function buildItem(fields) {
  const now = getCurrentTimestamp();
  return {
    ...createItem(createSequentialId(), now),
    barcode: null,
    name: 'Rolled Oats',
    brand: null,
    quantity: 1,
    purchaseDate: toLocalDate(now),
    priceCents: null,
    store: null,
    notes: null,
    photoPaths: [],
    updatedAt: now,
    ...fields,
  };
}

/** Green unless `fields.recallNumbers` says otherwise. */
export const buildCheck = (gtin, fields) =>
  createCheck({
    id: createSequentialId(),
    barcode: gtin,
    checkedAt: getCurrentTimestamp(),
    trigger: 'scan',
    recallNumbers: [],
    ...fields,
  });

export const RECALLED_BARCODE = parseBarcode('012345678905');
export const CLEAN_BARCODE = parseBarcode('098765432105');
