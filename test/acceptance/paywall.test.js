import { screen } from '@testing-library/react-native';
import { unconnectedBilling } from '../../services/billing';
import { buildReportFor, RECALLED_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import { expectNoText, expectText, openTab, tapLabel, tapText, typeBarcode } from '../userActions';

async function openPaywall(options) {
  const app = await renderApp(options);
  await tapText('Go unlimited');
  return app;
}

test('each plan states its price and renewal terms', async () => {
  await openPaywall();
  expectText(/^Free for 7 days, then \$29.99 a year. Renews until you cancel/);
  await tapText('Weekly');
  [/^\$1.99 a week. Renews until you cancel/, 'Subscribe'].forEach(expectText);
});

test('the scan that opened it continues after a purchase', async () => {
  await renderApp({ scansUsed: 5, reports: [buildReportFor(RECALLED_BARCODE)] });
  await typeBarcode(RECALLED_BARCODE.displayCode);
  await tapText('Start free trial');
  await tapText('Continue');
  expectText('1 open recall lists this barcode');
});

test.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['networkError', /The purchase didn’t go through/],
  ['slow', 'Waiting for the store…'],
])('a %s purchase is shown and grants nothing', async (behavior, message) => {
  const app = await openPaywall();
  app.billing.behavior = behavior;
  await tapText('Start free trial');
  expectText(message);
  await tapLabel('Close');
  expectText('5 free scans left today');
});

test('Restore purchases says when there is nothing to restore', async () => {
  await openPaywall();
  await tapText('Restore purchases');
  expectText('There’s no active subscription to restore.');
});

test('plans that failed to load can be loaded again', async () => {
  const app = await renderApp();
  app.billing.behavior = 'networkError';
  await tapText('Go unlimited');
  app.billing.behavior = 'slow';
  await tapText('Try again');
  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
});

test('the production Billing offers nothing to buy', async () => {
  await openPaywall({ serviceOverrides: { billing: unconnectedBilling } });
  expectText('Pro isn’t on sale right now');
  expectNoText(/Subscribe|Start free trial/);
});

test.each(['slow', 'networkError'])(
  'a %s Billing keeps the stored Pro and does not delay launch',
  async (behavior) => {
    const app = await renderApp({ isPro: true });
    app.billing.behavior = behavior;
    await app.restart();
    expectText('Unlimited scans with Pro');
  },
);

test('a Pro user is offered no Paywall', async () => {
  await renderApp({ isPro: true });
  expectNoText('Go unlimited');
  await openTab('Settings');
  expectText('Yearly plan · Free trial until Jan 20, 2027');
  expectNoText('See Pro');
});
