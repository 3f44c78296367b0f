import { buildCheck, CLEAN_BARCODE } from '../../test/builders';
import { addCheck, findLatestVerdict, mergeHistories } from '../checkHistory';

const { gtin } = CLEAN_BARCODE;
const addChecks = (history, count, fields) =>
  Array.from({ length: count }, () => buildCheck(gtin, fields)).reduce(addCheck, history);

test('a history keeps 20 checks, the latest verdict among them', () => {
  const redCheck = buildCheck(gtin, { recallNumbers: ['F-1'] });
  const history = addChecks([redCheck], 30, { recallNumbers: null });
  expect(history).toHaveLength(20);
  expect(findLatestVerdict(history)).toEqual(redCheck);
});

test('a history keeps the latest scan, which Recent scans lists', () => {
  const scan = buildCheck(gtin);
  expect(addChecks([scan], 30, { trigger: 'recheckAll' })).toContainEqual(scan);
});

test('a check made after the clock was set back is still the latest', () => {
  const redCheck = buildCheck(gtin, {
    recallNumbers: ['F-1'],
    checkedAt: '2020-01-01T00:00:00.000Z',
  });
  expect(findLatestVerdict(addCheck([buildCheck(gtin)], redCheck)).verdict).toBe('red');
});

test('a newer imported green does not replace a local red', () => {
  const redCheck = buildCheck(gtin, {
    recallNumbers: ['F-1'],
    checkedAt: '2026-01-01T00:00:00.000Z',
  });
  expect(findLatestVerdict(mergeHistories([redCheck], [buildCheck(gtin)]))).toEqual(redCheck);
});
