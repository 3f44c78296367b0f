import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getNextRecheckTime } from '../../domain/recheckPlan';
import { countScansLeft } from '../../domain/scanQuota';
import { toLocalDate } from '../../utils/dates';

const DEFAULT_SETTINGS = { onboardingDone: false, lastRecheckAllAt: null };

export const selectLoadStatus = (state) => state.session.loadStatus;
export const selectUnreadableCount = (state) => state.session.unreadableCount;
export const selectDataEpoch = (state) => state.session.dataEpoch;
export const selectNow = (state) => state.session.now;
export const selectIsOnline = (state) => state.session.isOnline;
export const selectToast = (state) => state.session.toast;

// The default memoizer would keep one result for every minute that the app has run.
export const selectToday = createSelector([selectNow], (now) => toLocalDate(now), {
  memoize: lruMemoize,
});

export const selectSettings = (state) => state.records.app.settings ?? DEFAULT_SETTINGS;
export const selectIsOnboardingDone = (state) => selectSettings(state).onboardingDone;
export const selectDataDateRecord = (state) => state.records.app.dataDate;
export const selectEntitlement = (state) => state.records.app.entitlement;
export const selectIsPro = (state) => selectEntitlement(state)?.isPro ?? false;

export function selectScansLeft(state) {
  if (selectIsPro(state)) return Infinity;
  const reservedCount = state.scans.reservedGtins.length;
  return countScansLeft(state.records.app.usage, reservedCount, selectToday(state));
}

export const selectRecheckProgress = (state) => state.recheck.progress;
export const selectRecheckSummary = (state) => state.recheck.summary;
export const selectNextRecheckTime = (state) =>
  getNextRecheckTime(selectSettings(state).lastRecheckAllAt, selectNow(state));
