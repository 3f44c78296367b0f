import { fireEvent, screen } from '@testing-library/react-native';
import { buildReport, buildReportFor, RECALLED_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import { createDeferred } from '../storeActions';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  listTexts,
  openTab,
  searchFor,
  tapLabel,
  tapText,
  typeBarcode,
} from '../userActions';

async function openSearch(reports = [buildReport()]) {
  const app = await renderApp({ reports });
  await openTab('Search');
  app.openFda.requests.length = 0;
  return app;
}

const buildCheeseReports = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildReport({ product_description: `Cheese wheel ${index}`, ageDays: index }),
  );

async function scrollToEnd() {
  fireEvent.scroll(screen.getByTestId('search-results'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2000 },
      contentSize: { width: 400, height: 2900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

describe('Search', () => {
  test('check 7: lists recalls newest first, and opens one with all its fields', async () => {
    await openSearch([
      buildReport({ product_description: 'Older cheese', ageDays: 3000 }),
      buildReport({
        product_description: 'Newer cheese',
        recall_number: 'F-77-2027',
        event_id: '4242',
      }),
    ]);
    await searchFor('cheese');
    expect(listTexts(/er cheese$/)).toEqual(['Newer cheese', 'Older cheese']);
    await tapText('Newer cheese');
    [
      'F-77-2027',
      '4242',
      'Class I',
      /serious health harm/,
      'Ongoing',
      'May be contaminated with Listeria monocytogenes.',
      'Lots 2231 and 2232',
      'Hollow Creek Dairy LLC',
      'IL, IN, MI',
      '1,200 cases',
      'Nov 30, 2026',
      'Jan 3, 2027',
    ].forEach(expectText);
  });

  test('sends one request, 400 ms after typing stops', async () => {
    const app = await openSearch();
    await fillField('Search recalls', 'che');
    await fillField('Search recalls', 'cheddar');
    await advanceTime(200);
    expect(app.openFda.requests).toHaveLength(0);
    await advanceTime(100);
    expect(app.openFda.requests).toHaveLength(1);
  });

  test.each(['ch', '???'])('sends no request for %j', async (text) => {
    const app = await openSearch();
    await searchFor(text);
    expect(app.openFda.requests).toEqual([]);
  });

  test('highlights the searched word and labels the hazard', async () => {
    await openSearch();
    await searchFor('ched');
    expect(screen.getByTestId('highlight')).toHaveTextContent('Cheddar');
    expectText('Listeria');
  });

  test('quotes a searched word that the title and label leave out', async () => {
    await openSearch([buildReport({ product_description: 'Fiesta Salad; made with tomatoes' })]);
    await searchFor('tomato');
    expect(screen.getByTestId('highlight')).toHaveTextContent('tomatoes');
  });

  test('a late response to an older query does not replace the newer rows', async () => {
    const app = await openSearch([
      buildReport({ product_description: 'Oat bar' }),
      ...buildCheeseReports(1),
    ]);
    const [heldResponse, releaseResponse] = createDeferred();
    app.openFda.fault = (url) => url.search.includes('cheese') && heldResponse;
    await searchFor('cheese');
    expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
    await searchFor('oat');
    releaseResponse(null);
    await advanceTime();
    expectText('Oat bar');
    expectNoText('Cheese wheel 0');
  });

  test('loads the next page of 25 at the end of the list', async () => {
    const app = await openSearch(buildCheeseReports(27));
    await searchFor('cheese');
    expect(screen.getByLabelText('Loading more reports')).toBeOnTheScreen();
    await scrollToEnd();
    expect(app.openFda.requests.map(({ url }) => url.searchParams.get('skip'))).toEqual([
      '0',
      '25',
    ]);
    expectText('That’s every report that matches.');
  });

  test('a failed later page keeps the rows, and can be retried', async () => {
    const app = await openSearch(buildCheeseReports(27));
    await searchFor('cheese');
    app.openFda.fault = 'serverError';
    await scrollToEnd();
    ['Couldn’t load more reports', 'Cheese wheel 24'].forEach(expectText);
    app.openFda.fault = null;
    await tapText('Try again');
    expectText('That’s every report that matches.');
  });

  test('says when nothing matches', async () => {
    await openSearch();
    await searchFor('dragonfruit');
    ['No recalls match', /New recalls take weeks/, 'See FDA’s latest notices'].forEach(expectText);
  });

  test('a failure is not shown as no match, and can be retried', async () => {
    const app = await openSearch();
    app.openFda.fault = 'serverError';
    await searchFor('cheddar');
    expectText('The search failed');
    app.openFda.fault = null;
    await tapText('Try again');
    await advanceTime(400);
    expectText('1 report matches');
  });

  test('needs a connection, and runs when it is back', async () => {
    const app = await openSearch();
    await app.setIsOnline(false);
    await searchFor('cheddar');
    expectText('Search needs a connection');
    await app.setIsOnline(true);
    await advanceTime(400);
    expectText('1 report matches');
  });

  test('offers the real check for a barcode that the word search misses', async () => {
    await openSearch([buildReport({ code_info: 'UPC 0 12345 67890 5' })]);
    await searchFor('012345678905');
    await tapText('Check this barcode');
    expectText('Recalled');
  });

  test('shows one card per event in Latest recalls, offline too', async () => {
    const app = await openSearch(
      buildCheeseReports(3).map((report) => ({ ...report, event_id: '1' })),
    );
    await app.setIsOnline(false);
    expect(listTexts(/^Cheese wheel/)).toEqual(['Cheese wheel 0']);
    expectText('+ 2 more products in this recall');
  });
});

describe('Recall Detail', () => {
  const LONG_CODE_INFO = Array.from({ length: 3260 }, (_, index) => `Lot A${1000 + index}`).join(
    ' ',
  );

  async function openDetail(reportFields) {
    const app = await renderApp({ reports: [buildReportFor(RECALLED_BARCODE, reportFields)] });
    await typeBarcode(RECALLED_BARCODE.displayCode);
    await tapText('Full report');
    return app;
  }

  test('highlights the scanned barcode where the report prints it', async () => {
    await openDetail({ product_description: 'Cheddar, UPC 0 12345 67890 5, 8 oz' });
    expect(screen.getByTestId('highlight')).toHaveTextContent('0 12345 67890 5');
  });

  test('renders a 32,600-character list only on request', async () => {
    await openDetail({ code_info: LONG_CODE_INFO });
    expectNoText(/A4259/);
    await tapLabel('Show all: codes and lots');
    expectText(/A4259/);
  });

  test('Find your lot highlights a hit, in any case and spacing', async () => {
    await openDetail({ code_info: LONG_CODE_INFO });
    await fillField('Find your lot', 'a-3141');
    expect(screen.getAllByTestId('highlight').at(-1)).toHaveTextContent('A3141');
  });

  test('Find your lot does not clear a package that it misses', async () => {
    await openDetail({ code_info: LONG_CODE_INFO });
    await fillField('Find your lot', 'Z99');
    expectText(/Your package may still be affected/);
  });

  test('shares the report as text', async () => {
    const app = await openDetail();
    await tapLabel('Share');
    expect(app.device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Food recall: Hollow Creek/),
    );
  });
});
