import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../App';
import { createFakeBilling } from '../dev/fakeBilling';
import { createServices } from '../services/createServices';
import { createRecallClient } from '../services/recallClient';
import { indexBy } from '../utils/collections';
import { toLocalDate } from '../utils/dates';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeOpenFda } from './fakeOpenFda';
import { ONBOARDED_RECORDS } from './storeHarness';
import { advanceTime } from './userActions';

function createDevice(isCameraAllowed) {
  const device = {
    appVersion: '1.2.3',
    permission: { granted: isCameraAllowed, canAskAgain: false },
    getCameraPermission: async () => device.permission,
    requestCameraPermission: jest.fn(async () => device.permission),
    vibrate: jest.fn(async () => undefined),
    shareText: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(),
  };
  return device;
}

function listenToAppState() {
  const listeners = new Set();
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

/**
 * Renders the whole app on its real storage and file services, with the fake openFDA holding
 * `reports`. `items`, `checks` and `scansUsed` are stored before the launch.
 */
export async function renderApp({
  reports = [],
  items = [],
  checks = [],
  scansUsed = 0,
  isOnboarded = true,
  isPro = false,
  isCameraAllowed = true,
  serviceOverrides,
} = {}) {
  const appStateListeners = listenToAppState();
  const openFda = createFakeOpenFda({ reports });
  const standIns = {
    recallClient: createRecallClient({ adapter: openFda.adapter }),
    network: createFakeNetwork(),
    device: createDevice(isCameraAllowed),
    billing: createFakeBilling(AsyncStorage, jest.fn()),
    logError: jest.fn(),
  };
  const services = { ...createServices(), ...standIns };

  async function mountApp(overrides) {
    render(<App services={{ ...createServices(), ...standIns, ...overrides }} />);
    await advanceTime();
  }

  if (isPro) await standIns.billing.grantPlan('yearly');
  if (isOnboarded) {
    await services.storage.writeChanges({
      items: indexBy(items, 'id'),
      checks: Object.fromEntries(checks.map((check) => [check.barcode, [check]])),
      app: { ...ONBOARDED_RECORDS.app, usage: { day: toLocalDate(Date.now()), scansUsed } },
    });
  }
  await mountApp(serviceOverrides);

  return {
    ...services,
    openFda,
    listSearches: () => openFda.requests.map(({ url }) => url.searchParams.get('search') ?? ''),
    listBarcodeRequests: () =>
      openFda.requests.filter(({ url }) => url.search.includes('code_info')),

    async setIsOnline(isOnline) {
      openFda.fault = isOnline ? null : 'offline';
      act(() => standIns.network.setIsOnline(isOnline));
      await advanceTime();
    },

    /** Returns from the background after `durationMs` there, in which no timer ran. */
    async reopenAfter(durationMs) {
      jest.setSystemTime(Date.now() + durationMs);
      act(() => [...appStateListeners].forEach((listener) => listener('active')));
      await advanceTime();
    },

    async restart(overrides) {
      screen.unmount();
      await mountApp(overrides);
    },
  };
}
