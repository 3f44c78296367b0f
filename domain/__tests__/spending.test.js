import * as fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { buildItem } from '../../test/builders';
import { addToDate } from '../../utils/dates';
import { computeAverageCents, listAxisTicks, summarizeWeeks } from '../spending';

/** Runs `summarizeWeeks` in a child process, since Node fixes the time zone of a Jest worker. */
function summarizeInTimeZone(timeZone, purchaseDates, today) {
  const items = purchaseDates.map((purchaseDate) => ({
    purchaseDate,
    priceCents: 100,
    quantity: 1,
  }));
  const script = `JSON.stringify(require('./domain/spending').summarizeWeeks(${JSON.stringify(items)}, '${today}'))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output)
    .filter((week) => week.totalCents > 0)
    .map((week) => [week.weekStart, week.totalCents]);
}

test.each(['America/Los_Angeles', 'America/Havana', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s, a week is Monday to Sunday across New Year and daylight saving',
  (timeZone) => {
    const dates = [
      '2026-12-28',
      '2027-01-03',
      '2027-01-04',
      '2027-03-08',
      '2027-03-14',
      '2027-03-15',
    ];
    expect(summarizeInTimeZone(timeZone, dates, '2027-03-15')).toEqual([
      ['2026-12-28', 200],
      ['2027-01-04', 100],
      ['2027-03-08', 200],
      ['2027-03-15', 100],
    ]);
  },
);

test('an item without a price is counted as unpriced, and a free one is not', () => {
  const items = [null, 0, 350].map((priceCents) => buildItem({ priceCents, quantity: 2 }));
  expect(summarizeWeeks(items, '2027-01-13').at(-1)).toMatchObject({
    totalCents: 700,
    unpricedCount: 1,
  });
});

test('the weeks hold exactly the purchases of their 84 days', () => {
  const dayOffsetsArbitrary = fc.array(fc.integer({ min: -10, max: 100 }));
  fc.assert(
    fc.property(dayOffsetsArbitrary, (dayOffsets) => {
      const items = dayOffsets.map((offset) =>
        buildItem({ purchaseDate: addToDate('2026-10-26', offset, 'day') }),
      );
      const weeks = summarizeWeeks([...items, buildItem({ purchaseDate: null })], '2027-01-13');
      const expectedCounts = weeks.map(
        (_, index) => dayOffsets.filter((offset) => Math.floor(offset / 7) === index).length,
      );
      expect(weeks.map((week) => week.items.length)).toEqual(expectedCounts);
    }),
  );
});

test('the average covers the finished weeks since the first purchase', () => {
  const items = [
    buildItem({ priceCents: 1000, purchaseDate: '2026-12-28' }),
    buildItem({ priceCents: 1, purchaseDate: '2027-01-11' }),
  ];
  expect(computeAverageCents(summarizeWeeks(items, '2027-01-11'))).toBe(500);
});

test('the axis reaches the highest bar, in whole dollars', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (maxCents) => {
      const ticks = listAxisTicks(maxCents);
      return ticks.at(-1) >= maxCents && ticks.every((cents) => cents % 100 === 0);
    }),
  );
});
