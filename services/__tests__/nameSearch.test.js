import * as fc from 'fast-check';
import { typedTextArbitrary } from '../../test/arbitraries';
import { buildReport } from '../../test/builders';
import { createFakeOpenFda } from '../../test/fakeOpenFda';
import { createRecallClient } from '../recallClient';

function createClient(reports) {
  const openFda = createFakeOpenFda({ reports });
  return { openFda, client: createRecallClient({ adapter: openFda.adapter }) };
}

const buildNamedReport = (description, fields) =>
  buildReport({
    product_description: description,
    recalling_firm: 'Zed Co',
    reason_for_recall: 'Undeclared sesame',
    ...fields,
  });

async function countMatches(text, description) {
  const { client } = createClient([buildNamedReport(description)]);
  return (await client.searchRecalls({ text, pageIndex: 0 })).totalCount;
}

describe('searchRecalls', () => {
  test.each([
    ['Carley’s', 'Carley s Cookies'],
    ['carleys', "Carley's Cookies"],
    ['O’Dell', 'O Dell Chips'],
    ['piña', 'Pina colada'],
    ['cookies', 'Oat cookie'],
    ['berry', 'Mixed berries'],
    ['tom', 'Tomato soup'],
    ['soup TOMATO', 'Tomato basil soup'],
    ['mac AND cheese', 'Mac & Cheese'],
    ['2% "milk" 🥛', '2% Milk'],
    ['Q&Z', "Q&Z's Candy"],
    ['zed sesame bun', 'Buns'],
  ])('%j finds %j', async (text, description) => {
    expect(await countMatches(text, description)).toBe(1);
  });

  test.each([
    ['peas', 'Peanut bar'],
    ['tomato OR rice', 'Tomato soup'],
    ['AND', 'Rice and beans'],
    ['r b', 'Rice and beans'],
    ['***', 'Rice'],
  ])('%j does not find %j', async (text, description) => {
    expect(await countMatches(text, description)).toBe(0);
  });

  test('no typed text causes an error or matches an unrelated report', async () => {
    const { client } = createClient([
      buildNamedReport('', { recalling_firm: '', reason_for_recall: '' }),
    ]);
    await fc.assert(
      fc.asyncProperty(typedTextArbitrary, async (text) => {
        expect(await client.searchRecalls({ text, pageIndex: 0 })).toEqual({
          recalls: [],
          totalCount: 0,
        });
      }),
    );
  });

  test('100 characters of short words stay under 7,000 bytes', async () => {
    const { openFda, client } = createClient([]);
    const text = [...'bcdefghijklmnopqrstuvwxyz'].map((letter) => `${letter}&x`).join(' ');
    await client.searchRecalls({ text, pageIndex: 0 });
    expect(openFda.requests[0].url.href.length).toBeLessThan(7000);
  });
});

describe('findSimilarRecalls', () => {
  async function listSimilar(product, reports) {
    const [recalls] = await createClient(reports).client.findSimilarRecalls([product]);
    return recalls.map((recall) => recall.productDescription);
  }

  test('ignores the reason and partial words', async () => {
    const reports = [
      buildNamedReport('Cookies', { reason_for_recall: 'Undeclared milk' }),
      buildNamedReport('Milkshake'),
    ];
    expect(await listSimilar({ name: 'Milk' }, reports)).toEqual([]);
  });

  test('ignores a quoted ingredient list', async () => {
    const reports = [buildNamedReport('Cookies. Ingredients: flour, milk. Keep dry')];
    expect(await listSimilar({ name: 'Milk' }, reports)).toEqual([]);
  });

  test('without a brand, needs every word but the size', async () => {
    const reports = ['Whole milk', 'Oat milk'].map((name) => buildNamedReport(name));
    expect(await listSimilar({ name: 'Whole Milk 16 oz' }, reports)).toEqual(['Whole milk']);
  });

  test('with a brand, needs the brand and any word, and ranks by words shared', async () => {
    const reports = [
      buildNamedReport('Almond butter', { ageDays: 1 }),
      buildNamedReport('Peanut butter', { ageDays: 50 }),
      buildNamedReport('Grape jam'),
      buildNamedReport('Other peanut butter', { recalling_firm: 'Old Mill' }),
    ];
    expect(await listSimilar({ name: 'Zed Peanut Butter', brand: 'Zed’s' }, reports)).toEqual([
      'Peanut butter',
      'Almond butter',
    ]);
  });

  test('gives the five newest', async () => {
    const reports = [6, 5, 4, 3, 2, 1].map((ageDays) =>
      buildNamedReport(`Rice ${ageDays}`, { ageDays }),
    );
    expect(await listSimilar({ name: 'Rice' }, reports)).toEqual([
      'Rice 1',
      'Rice 2',
      'Rice 3',
      'Rice 4',
      'Rice 5',
    ]);
  });

  test('leaves out reports older than 24 months', async () => {
    expect(
      await listSimilar({ name: 'Rice' }, [buildNamedReport('Rice', { ageDays: 740 })]),
    ).toEqual([]);
  });

  test('several products share a request and keep their own results', async () => {
    const { openFda, client } = createClient([buildNamedReport('Rice')]);
    const results = await client.findSimilarRecalls([
      { name: 'Tea' },
      { name: '???' },
      { name: 'Rice' },
    ]);
    expect(results.map((recalls) => recalls.length)).toEqual([0, 0, 1]);
    expect(openFda.requests).toHaveLength(1);
  });

  test('no typed name causes an error', async () => {
    await fc.assert(
      fc.asyncProperty(typedTextArbitrary, typedTextArbitrary, async (name, brand) => {
        expect(
          await listSimilar({ name: name.slice(0, 80), brand: brand.slice(0, 60) }, []),
        ).toEqual([]);
      }),
    );
  });
});
