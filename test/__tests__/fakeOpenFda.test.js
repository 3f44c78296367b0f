import axios from 'axios';
import { buildReport } from '../builders';
import { createFakeOpenFda } from '../fakeOpenFda';
import { tokenize } from '../fakeOpenFda/tokenize';

async function sendRequest(params) {
  const reports = ['Red apple 0 12345 67890 5', 'Green pear', 'Green plum'].map((description) =>
    buildReport({ product_description: description }),
  );
  const { adapter } = createFakeOpenFda({ reports });
  return axios.get('https://api.fda.gov/food/enforcement.json', {
    adapter,
    params,
    validateStatus: null,
  });
}

test.each([
  ['0-12345-67890-5', ['0', '12345', '67890', '5']],
  ['UPC:012345678905.', ['upc', '012345678905']],
  ['UPC012345678905', ['upc012345678905']],
  ['0123,4567; 89', ['0123,4567', '89']],
  ['0.12345.67890.5', ['0.12345.67890.5']],
  ["Trader Joe's", ['trader', "joe's"]],
])('%j is tokenized as %j', (text, tokens) => {
  expect(tokenize(text)).toEqual(tokens);
});

test.each([
  ['"012345678905"', 0],
  ['"12345 67890"', 1],
  ['product_description:"app"', 0],
  ['product_description:app*', 1],
  ['(pear OR plum OR apple)', 3],
  ['pear OR plum OR apple', 1],
  ['(product_description:pear +product_description:plum)', 1],
  ['product_description:""', 3],
])('the search %s matches %i reports', async (search, totalCount) => {
  expect((await sendRequest({ search })).data.meta?.results.total ?? 0).toBe(totalCount);
});

test.each([
  [{ search: 'joe’s' }, 400],
  [{ search: '"pear' }, 500],
  [{ search: '(pear' }, 500],
  [{ nocache: 1 }, 400],
  [{ limit: 1000 }, 403],
  [{ skip: 3 }, 404],
])('the parameters %j get status %i', async (params, status) => {
  expect((await sendRequest(params)).status).toBe(status);
});

test('limit defaults to 1', async () => {
  expect((await sendRequest({})).data.results).toHaveLength(1);
});
