import AsyncStorage from '@react-native-async-storage/async-storage';
import { unconnectedBilling } from '../services/billing';
import { createFakeNetwork } from '../test/fakeNetwork';
import { createFakeOpenFda } from '../test/fakeOpenFda';
import { createDevServices } from './createDevServices';
import { createFakeBilling } from './fakeBilling';
import { createSamplePantry } from './samplePantry';
import { createNewSampleReport, createSampleReports } from './sampleReports';

const SAMPLE_LATENCY_MS = 250;

const standIns = {
  openFda: createFakeOpenFda({ reports: createSampleReports(), latencyMs: SAMPLE_LATENCY_MS }),
  network: createFakeNetwork(),
  billing: createFakeBilling(AsyncStorage, unconnectedBilling.manage),
};
const listeners = new Set();
let state = {
  source: 'sample',
  services: createDevServices('sample', standIns),
  launchCount: 0,
  fault: null,
  billingBehavior: 'normal',
  isBarVisible: true,
};

function updateState(fields) {
  state = { ...state, ...fields };
  listeners.forEach((listener) => listener());
}

/** What the dev menu and the screenshot script drive. */
export const devController = {
  standIns,
  getState: () => state,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** `serviceOverrides` last until the next restart. */
  restartApp(source = state.source, serviceOverrides = {}) {
    const services = { ...createDevServices(source, standIns), ...serviceOverrides };
    updateState({ source, services, launchCount: state.launchCount + 1 });
  },

  hideBar: () => updateState({ isBarVisible: false }),

  setFault(fault) {
    standIns.openFda.fault = fault;
    standIns.network.setIsOnline(fault !== 'offline');
    updateState({ fault });
  },

  setBillingBehavior(billingBehavior) {
    standIns.billing.behavior = billingBehavior;
    updateState({ billingBehavior });
  },

  publishRecall() {
    const report = createNewSampleReport();
    const isPublished = standIns.openFda.reports.some(
      (other) => other.recall_number === report.recall_number,
    );
    if (!isPublished) standIns.openFda.publishReport(report);
  },

  async writeRecordsAndRestart(changes) {
    await state.services.storage.writeChanges(changes);
    devController.restartApp();
  },

  loadSamplePantry: () => devController.writeRecordsAndRestart(createSamplePantry()),

  /** Has the effect of six hours and a midnight on the app's limits. */
  resetLimits: () =>
    devController.writeRecordsAndRestart({
      app: {
        usage: null,
        dataDate: null,
        settings: { onboardingDone: true, lastRecheckAllAt: null },
      },
    }),
};
