import * as fc from 'fast-check';
import { generateRecords } from '../../test/generateRecords';
import { buildItem } from '../../test/builders';
import { indexBy } from '../../utils/collections';
import { assertImportSize, ImportError, parseExport, serializeExport } from '../exportFile';
import { mergeImport } from '../importMerge';
import { createEmptyRecords } from '../recordSchemas';

const EXPORTED_AT = '2027-01-13T12:00:00.000Z';
const createRecordsWith = (...items) => ({ ...createEmptyRecords(), items: indexBy(items, 'id') });
const exportItems = (...items) => serializeExport(createRecordsWith(...items), EXPORTED_AT);
const importText = (records, text) => mergeImport(records, parseExport(text));

describe('round trip', () => {
  test('5,000 items come back with every status intact', () => {
    const text = serializeExport(generateRecords(5000), EXPORTED_AT);
    const statuses = new Set(JSON.parse(text).items.map((item) => item.status));
    const reexportedText = serializeExport(importText(createEmptyRecords(), text), EXPORTED_AT);

    expect(statuses).toEqual(new Set(['red', 'green', 'unchecked']));
    expect(JSON.parse(reexportedText)).toEqual(JSON.parse(text));
  });

  test('any text in a field comes back unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (notes) => {
        expect(parseExport(exportItems(buildItem({ notes }))).items[0].notes).toBe(notes);
      }),
    );
  });

  test.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    [
      'tabs and CRLF',
      (text) => JSON.stringify(JSON.parse(text), null, '\t').replace(/\n/g, '\r\n'),
    ],
  ])('a file resaved with %s reads the same', (_change, resave) => {
    const text = exportItems(buildItem());
    expect(parseExport(resave(text))).toEqual(parseExport(text));
  });
});

describe('merge', () => {
  const LATER = '2027-02-01T00:00:00.000Z';

  test('a second import changes nothing', () => {
    const text = serializeExport(generateRecords(50), EXPORTED_AT);
    const records = importText(createEmptyRecords(), text);
    expect(importText(records, text)).toEqual({ recalls: {}, products: {}, checks: {}, items: {} });
  });

  test('the newer edit wins, and the local photos stay', () => {
    const item = buildItem({ photoPaths: ['a.jpg'] });
    const changes = importText(
      createRecordsWith(item),
      exportItems({ ...item, name: 'New', updatedAt: LATER }),
    );
    expect(changes.items[item.id]).toMatchObject({ name: 'New', photoPaths: ['a.jpg'] });
  });

  test('an older copy adds its marks and nothing else', () => {
    const item = buildItem({ manualRecallNumbers: ['F-1'] });
    const localItem = { ...item, name: 'New', manualRecallNumbers: ['F-2'], updatedAt: LATER };
    const changes = importText(createRecordsWith(localItem), exportItems(item));
    expect(changes.items[item.id]).toEqual({ ...localItem, manualRecallNumbers: ['F-2', 'F-1'] });
  });

  test('no file path, status or entitlement is taken from the file', () => {
    const item = buildItem();
    const file = {
      ...JSON.parse(exportItems()),
      app: { entitlement: { isPro: true } },
      items: [{ ...item, photoPaths: ['../../a.jpg'], status: 'green' }],
    };
    expect(importText(createEmptyRecords(), JSON.stringify(file))).toEqual({
      recalls: {},
      products: {},
      checks: {},
      items: { [item.id]: item },
    });
  });
});

describe('refusal', () => {
  test.each([
    ['a truncated file', () => exportItems(buildItem()).slice(0, -9), /incomplete/],
    ['other JSON', () => '[1]', /isn’t a PantryFlag export/],
    ['a missing list', () => exportItems().replace('"checks"', '"other"'), /no list of checks/],
    [
      'an invalid field',
      () => exportItems(buildItem(), buildItem({ quantity: 0 })),
      /Entry 2 of “items”.*“quantity”/,
    ],
    [
      'an impossible date',
      () => exportItems(buildItem({ purchaseDate: '2027-02-30' })),
      /“purchaseDate”/,
    ],
  ])('%s is refused with its cause', (_kind, createText, message) => {
    expect(() => parseExport(createText())).toThrow(message);
  });

  test('a file over 50 MB is refused', () => {
    expect(() => assertImportSize(50e6 + 1)).toThrow('The file is larger than 50 MB.');
  });

  test('any JSON in place of a record is refused with an ImportError', () => {
    fc.assert(
      fc.property(
        fc.jsonValue(),
        fc.constantFrom('items', 'products', 'checks', 'recalls'),
        (value, listName) => {
          const text = JSON.stringify({ ...JSON.parse(exportItems()), [listName]: [value] });
          expect(() => parseExport(text)).toThrow(ImportError);
        },
      ),
    );
  });
});
