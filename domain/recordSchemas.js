import * as v from 'valibot';
import {
  MAX_BRAND_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTOS_PER_ITEM,
  MAX_PRICE_CENTS,
  MAX_QUANTITY,
  MAX_STORE_LENGTH,
} from '../constants/limits';
import { isCalendarDate } from '../utils/dates';
import { hasValidCheckDigit, parseBarcode } from './barcode';

/** The version of the stored records and of the export file. See docs/data.md. */
export const FORMAT_VERSION = 1;

// One step instead of a pipe: a large pantry has some 100,000 such values to validate at launch.
const createStringSchema = (isValid) =>
  v.custom((value) => typeof value === 'string' && isValid(value));
const createPatternSchema = (pattern) => createStringSchema((text) => pattern.test(text));
const createRangeSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const IdSchema = createPatternSchema(v.UUID_REGEX);
const GtinSchema = createStringSchema((text) => /^\d{14}$/.test(text) && hasValidCheckDigit(text));
const DateSchema = createStringSchema(isCalendarDate);
// Always UTC with milliseconds, so that timestamps compare as strings.
const TimestampSchema = createPatternSchema(
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/,
);
// Every recall number has a digit, which also keeps "__proto__" from becoming an object key.
const RecallNumberSchema = createPatternSchema(/\d|^event-/);
const RecallNumbersSchema = v.array(RecallNumberSchema);
const PhotoFileNameSchema = createPatternSchema(/^[\w-]+\.jpg$/);

const createTextSchema = (maxLength) =>
  v.pipe(v.string(), v.maxLength(maxLength, `Use at most ${maxLength} characters.`));

/** The field rules that records and forms share. The messages are shown beside the fields. */
export const FIELD_SCHEMAS = {
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a name.')),
  brand: createTextSchema(MAX_BRAND_LENGTH),
  store: createTextSchema(MAX_STORE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  quantity: v.message(createRangeSchema(1, MAX_QUANTITY), `Enter 1 to ${MAX_QUANTITY}.`),
  priceCents: v.message(
    createRangeSchema(0, MAX_PRICE_CENTS),
    `Enter at most $${MAX_PRICE_CENTS / 100}.`,
  ),
  purchaseDate: v.nullable(DateSchema),
  photoPaths: v.pipe(v.array(PhotoFileNameSchema), v.maxLength(MAX_PHOTOS_PER_ITEM)),
};

export const ProductSchema = v.pipe(
  v.object({
    barcode: GtinSchema,
    displayCode: createPatternSchema(/^\d+$/),
    name: v.nullable(FIELD_SCHEMAS.name),
    brand: v.nullable(FIELD_SCHEMAS.brand),
    imageUrl: v.fallback(v.null(), null),
    source: v.picklist(['lookup', 'manual']),
    fetchedAt: TimestampSchema,
  }),
  v.check(({ barcode, displayCode }) => parseBarcode(displayCode)?.gtin === barcode),
);

export const RecallSchema = v.object({
  recallNumber: RecallNumberSchema,
  eventId: v.string(),
  reason: v.string(),
  classification: v.string(),
  status: v.string(),
  productDescription: v.string(),
  productQuantity: v.string(),
  codeInfo: v.string(),
  recallingFirm: v.string(),
  distribution: v.string(),
  reportDate: v.nullable(DateSchema),
  initiationDate: v.nullable(DateSchema),
  terminationDate: v.nullable(DateSchema),
  fetchedAt: TimestampSchema,
});

export const CheckSchema = v.pipe(
  v.object({
    id: IdSchema,
    barcode: GtinSchema,
    checkedAt: TimestampSchema,
    verdict: v.picklist(['red', 'green', 'unknown']),
    matchedRecallNumbers: RecallNumbersSchema,
    nameMatchRecallNumbers: RecallNumbersSchema,
    matchMethod: v.picklist(['code', 'none']),
    offline: v.boolean(),
    trigger: v.picklist(['scan', 'recheck', 'recheckAll', 'snapshot']),
    sourceUpdatedAt: v.nullable(DateSchema),
  }),
  v.check((check) => (check.verdict === 'red') === check.matchedRecallNumbers.length > 0),
);

export const ItemSchema = v.object({
  id: IdSchema,
  barcode: v.nullable(GtinSchema),
  name: FIELD_SCHEMAS.name,
  brand: v.nullable(FIELD_SCHEMAS.brand),
  quantity: FIELD_SCHEMAS.quantity,
  purchaseDate: FIELD_SCHEMAS.purchaseDate,
  priceCents: v.nullable(FIELD_SCHEMAS.priceCents),
  store: v.nullable(FIELD_SCHEMAS.store),
  notes: v.nullable(FIELD_SCHEMAS.notes),
  photoPaths: FIELD_SCHEMAS.photoPaths,
  manualRecallNumbers: RecallNumbersSchema,
  nameMatchRecallNumbers: RecallNumbersSchema,
  acknowledgedRecallNumbers: RecallNumbersSchema,
  consumedAt: v.nullable(TimestampSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export const SnapshotSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  dataDate: DateSchema,
  fetchedAt: TimestampSchema,
  recalls: v.array(RecallSchema),
});

/** The schemas of the collections that hold one record per key, with referenced records first. */
export const COLLECTION_SCHEMAS = {
  recalls: RecallSchema,
  products: ProductSchema,
  checks: v.array(CheckSchema),
  items: ItemSchema,
};

/** The schemas of the single records that the `app` collection holds. */
export const APP_RECORD_SCHEMAS = {
  settings: v.object({
    onboardingDone: v.boolean(),
    lastRecheckAllAt: v.nullable(TimestampSchema),
  }),
  usage: v.object({ day: DateSchema, scansUsed: v.pipe(v.number(), v.integer(), v.minValue(0)) }),
  entitlement: v.object({
    isPro: v.boolean(),
    plan: v.nullable(v.picklist(['weekly', 'yearly'])),
    expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
    inTrial: v.boolean(),
    verifiedAt: v.pipe(v.string(), v.isoTimestamp()),
  }),
  dataDate: v.object({ date: DateSchema, readAt: TimestampSchema }),
};

export const COLLECTION_NAMES = [...Object.keys(COLLECTION_SCHEMAS), 'app'];

export const createEmptyRecords = () =>
  Object.fromEntries(COLLECTION_NAMES.map((collectionName) => [collectionName, {}]));
