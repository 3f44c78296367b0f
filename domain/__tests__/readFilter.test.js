import { createReadFilter } from '../readFilter';

const CODE = '012345678905';
const OTHER_CODE = '098765432105';

/** Returns the times of the `[text, time]` reads that `filter` accepts. */
const listAcceptedTimes = (reads, filter = createReadFilter()) =>
  reads.filter(([text, time]) => filter.acceptRead(text, time)).map(([, time]) => time);

test('a code is accepted on its second read in a row', () => {
  expect(
    listAcceptedTimes([
      [OTHER_CODE, 0],
      [CODE, 1],
      [CODE, 2],
    ]),
  ).toEqual([2]);
});

test('an invalid read is never accepted', () => {
  expect(
    listAcceptedTimes([
      ['012345678900', 0],
      ['012345678900', 1],
    ]),
  ).toEqual([]);
});

test('a code that stays in view is accepted once', () => {
  expect(listAcceptedTimes([0, 100, 1500, 3000, 4500].map((time) => [CODE, time]))).toEqual([100]);
});

test('a code is accepted again after two seconds out of view', () => {
  expect(listAcceptedTimes([0, 100, 200, 2200, 2300].map((time) => [CODE, time]))).toEqual([
    100, 2300,
  ]);
});

test('another code is accepted at once', () => {
  expect(
    listAcceptedTimes([
      [CODE, 0],
      [CODE, 1],
      [OTHER_CODE, 2],
      [OTHER_CODE, 3],
    ]),
  ).toEqual([1, 3]);
});
