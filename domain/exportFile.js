import * as v from 'valibot';
import { MAX_IMPORT_MEGABYTES } from '../constants/limits';
import { findLatestVerdict } from './checkHistory';
import { getItemStatus } from './pantry';
import { listReferencedRecallNumbers, lookUpRecalls } from './recallReferences';
import {
  CheckSchema,
  FORMAT_VERSION,
  ItemSchema,
  ProductSchema,
  RecallSchema,
} from './recordSchemas';

const FORMAT_NAME = 'pantryflag-export';

const HeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

// Unlisted keys are dropped, so no photo path or entitlement in a file reaches the app.
const ContentSchema = v.object({
  items: v.array(v.omit(ItemSchema, ['photoPaths'])),
  products: v.array(ProductSchema),
  checks: v.array(CheckSchema),
  recalls: v.array(RecallSchema),
});

/** An import that was refused. `message` names the cause and is shown to the user. */
export class ImportError extends Error {}

export function serializeExport(records, exportedAt) {
  const items = Object.values(records.items).map((item) => {
    const latestVerdict = findLatestVerdict(records.checks[item.barcode]);
    return {
      ...item,
      photoPaths: [],
      status: getItemStatus(item, latestVerdict),
      lastCheckId: latestVerdict?.id ?? null,
    };
  });
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    items,
    products: Object.values(records.products),
    checks: Object.values(records.checks).flat(),
    recalls: lookUpRecalls([...listReferencedRecallNumbers(records)], records.recalls),
  });
}

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1e6) {
    throw new ImportError(`The file is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
  }
}

function parseJson(text) {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new ImportError('The file is incomplete, or isn’t JSON saved as UTF-8.', { cause });
  }
}

function describeIssue(issue) {
  const [listName, index, fieldName] = issue.path.map((segment) => segment.key);
  if (index === undefined) return `The file has no list of ${listName}.`;
  const problem = fieldName ? `has a missing or invalid “${fieldName}”` : 'is invalid';
  return `Entry ${index + 1} of “${listName}” ${problem}.`;
}

/** Returns the `{ items, products, checks, recalls }` arrays in `text`, or throws an ImportError. */
export function parseExport(text) {
  const json = parseJson(text);
  if (!v.is(HeaderSchema, json)) throw new ImportError('The file isn’t a PantryFlag export.');
  if (json.formatVersion > FORMAT_VERSION) {
    throw new ImportError('The file is from a newer PantryFlag. Update the app, then import it.');
  }
  const result = v.safeParse(ContentSchema, json, { abortEarly: true });
  if (!result.success) throw new ImportError(describeIssue(result.issues[0]));
  return result.output;
}
