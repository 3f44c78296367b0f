import { parseBarcode } from '../../domain/barcode';
import {
  BARCODE_FORMATS,
  SHORT_CODE_FORMATS,
  STORE_LABEL_FORMATS,
} from '../../domain/barcodeFormats';
import { buildBarcode, buildReport, buildReportFor, RECALLED_BARCODE } from '../../test/builders';
import { createFakeOpenFda } from '../../test/fakeOpenFda';
import { createRecallClient } from '../recallClient';

function createClient(reports = []) {
  const openFda = createFakeOpenFda({ reports });
  const client = createRecallClient({ adapter: openFda.adapter });
  const findRecalls = async (barcode = RECALLED_BARCODE) =>
    (await client.findRecallsByBarcodes([barcode]))[barcode.gtin];
  return { openFda, client, findRecalls };
}

const listExamples = (code, formats) =>
  formats.flatMap(({ examples }) => examples.map((example) => [code, example]));

describe('printed formats', () => {
  test.each([
    ...listExamples('012345678905', BARCODE_FORMATS),
    ...listExamples('04252614', SHORT_CODE_FORMATS),
    ...listExamples('211636004991', STORE_LABEL_FORMATS),
    ['04252614', '0 42100 00526 4'],
    ['042100005264', '04252614'],
    ['4006381333931', '4 006381 333931'],
    ['4006381333931', '4006381 333931'],
    ['10012345678902', '012345 678905'],
  ])('%s is found as %j in one request', async (code, printedCode) => {
    const { openFda, findRecalls } = createClient([
      buildReport({ code_info: `Bar code ${printedCode}; all lots` }),
    ]);
    expect(await findRecalls(parseBarcode(code))).toHaveLength(1);
    expect(openFda.requests).toHaveLength(1);
  });

  test('a candidate that prints the digits as a lot number is not confirmed', async () => {
    expect(
      await createClient([buildReport({ code_info: 'Lot 1234567890' })]).findRecalls(),
    ).toEqual([]);
  });

  test('no term starts with a wildcard', async () => {
    const { openFda, findRecalls } = createClient();
    await findRecalls();
    expect(openFda.requests[0].url.searchParams.get('search')).not.toMatch(/\W\*/);
  });
});

describe('answers', () => {
  test('a no-match body without a message means no recall', async () => {
    const { openFda, findRecalls } = createClient();
    openFda.fault = { status: 404, data: { error: { code: 'NOT_FOUND' } } };
    expect(await findRecalls()).toEqual([]);
  });

  test.each([
    ['a captive portal', 'captivePortal'],
    ['a 500', 'serverError'],
    ['a network error', 'offline'],
    [
      'a 404 for a wrong URL',
      { status: 404, data: { error: { code: 'NOT_FOUND', message: 'Unknown URL' } } },
    ],
    ['a 404 in HTML', { status: 404, data: '<h1>Not Found</h1>' }],
    ['a no-match body with status 200', { status: 200, data: { error: { code: 'NOT_FOUND' } } }],
    ['an empty body', { status: 200, data: '' }],
    ['a truncated body', { status: 200, data: '{"meta":{"results":{"total":1}},"results":[{' }],
    ['an empty page', { status: 200, data: { meta: { results: { total: 0 } }, results: [] } }],
    ['a page without a total', { status: 200, data: { meta: {}, results: [buildReport()] } }],
    [
      'a record without its text',
      { status: 200, data: { meta: { results: { total: 1 } }, results: [{}] } },
    ],
  ])('%s is a failure', async (_kind, fault) => {
    const { openFda, findRecalls } = createClient();
    openFda.fault = fault;
    await expect(findRecalls()).rejects.toThrow();
  });

  test('a request times out after 10 s', async () => {
    const { openFda, findRecalls } = createClient();
    openFda.fault = 'timeout';
    await Promise.all([
      expect(findRecalls()).rejects.toThrow('timeout of 10000ms'),
      jest.advanceTimersByTimeAsync(10000),
    ]);
  });

  test('a 429 is retried once, after 2 s', async () => {
    const { openFda, findRecalls } = createClient();
    openFda.fault = 'rateLimit';
    await Promise.all([
      expect(findRecalls()).rejects.toThrow('status 429'),
      jest.runAllTimersAsync(),
    ]);
    expect(openFda.requests.map(({ time }) => time - openFda.requests[0].time)).toEqual([0, 2000]);
  });

  test('the answer to the retry is used', async () => {
    const { openFda, findRecalls } = createClient([buildReportFor(RECALLED_BARCODE)]);
    openFda.fault = () => openFda.requests.length === 1 && 'rateLimit';
    const [recalls] = await Promise.all([findRecalls(), jest.runAllTimersAsync()]);
    expect(recalls).toHaveLength(1);
  });
});

describe('paging', () => {
  const buildTwoPages = () => Array.from({ length: 501 }, () => buildReportFor(RECALLED_BARCODE));

  test('more candidates than one page are all read', async () => {
    expect(await createClient(buildTwoPages()).findRecalls()).toHaveLength(501);
  });

  test.each([
    ['fails', () => 'serverError'],
    ['is empty', () => ({ status: 404, data: { error: { code: 'NOT_FOUND' } } })],
    [
      'repeats a record',
      ([report]) => ({
        status: 200,
        data: { meta: { results: { total: 501 } }, results: [report] },
      }),
    ],
  ])('a second page that %s is a failure', async (_kind, createFault) => {
    const { openFda, findRecalls } = createClient(buildTwoPages());
    openFda.fault = (url) => url.searchParams.get('skip') === '500' && createFault(openFda.reports);
    await expect(findRecalls()).rejects.toThrow();
  });
});

describe('batches', () => {
  const barcodes = Array.from({ length: 200 }, (_, index) => buildBarcode(index));

  test('200 barcodes take at most 30 requests, each under 7,000 bytes', async () => {
    const { openFda, client } = createClient();
    await client.findRecallsByBarcodes(barcodes);
    expect(openFda.requests.length).toBeLessThanOrEqual(30);
    expect(Math.max(...openFda.requests.map(({ url }) => url.href.length))).toBeLessThan(7000);
  });

  test('each barcode gets its own recalls only', async () => {
    const recalledBarcodes = [barcodes[0], barcodes[1], barcodes[199]];
    const { client } = createClient(recalledBarcodes.map((barcode) => buildReportFor(barcode)));
    const recallsByGtin = await client.findRecallsByBarcodes(barcodes);
    expect(barcodes.map(({ gtin }) => recallsByGtin[gtin].length)).toEqual(
      barcodes.map((barcode) => Number(recalledBarcodes.includes(barcode))),
    );
  });
});
