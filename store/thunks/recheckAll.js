import { isInPantry } from '../../domain/pantry';
import { getRecallNumber } from '../../domain/recall';
import { buildBarcodeQuery, splitIntoBatches } from '../../domain/recallQuery';
import { planRecheck } from '../../domain/recheckPlan';
import { groupBy, indexBy } from '../../utils/collections';
import { getCurrentTimestamp } from '../../utils/dates';
import { selectItems, selectRecalledEntries } from '../selectors/pantry';
import {
  selectDataEpoch,
  selectNextRecheckTime,
  selectRecheckProgress,
  selectSettings,
} from '../selectors/session';
import { recheckEnded, recheckProgressed } from '../slices/recheckSlice';
import { clockTicked, toastShown } from '../slices/sessionSlice';
import { refreshConnectivity } from './connectivity';
import { getFreshDataDate } from './dataDate';
import { buildItemChanges } from './items';
import { saveRecords } from './persistence';
import { loadSnapshot } from './snapshot';
import { buildVerdictChanges } from './verdictChanges';

const NAME_BATCH_SIZE = 25;

class RecheckSaveError extends Error {}

const saveOrStop = (buildChanges, run) => async (dispatch) => {
  const options = { keepInMemory: true, dataEpoch: run.dataEpoch };
  if (!(await dispatch(saveRecords(buildChanges, options)))) {
    throw new RecheckSaveError('The results of a Recheck all batch were not written');
  }
};

const recheckBarcodes =
  (barcodes, run) =>
  async (dispatch, getState, { recallClient, createId }) => {
    const recallsByGtin = await recallClient.findRecallsByBarcodes(barcodes, run.requestOptions);
    const buildChanges = () =>
      buildVerdictChanges(getState(), recallsByGtin, {
        trigger: 'recheckAll',
        sourceUpdatedAt: getFreshDataDate(getState()),
        createId,
      });
    await dispatch(saveOrStop(buildChanges, run));
  };

const searchItemNames =
  (items, run) =>
  async (dispatch, _getState, { recallClient }) => {
    const recallLists = await recallClient.findSimilarRecalls(items, run.requestOptions);
    const numbersByItemId = Object.fromEntries(
      items.map((item, index) => [item.id, recallLists[index].map(getRecallNumber)]),
    );
    const buildChanges = (records) => ({
      recalls: indexBy(recallLists.flat(), 'recallNumber'),
      ...buildItemChanges(records, Object.keys(numbersByItemId), (item) => ({
        nameMatchRecallNumbers: numbersByItemId[item.id],
      })),
    });
    await dispatch(saveOrStop(buildChanges, run));
  };

/** Checks batch after batch, and counts the finished items in `run.checkedCount`. */
const runBatches = (run) => async (dispatch, getState) => {
  const { barcodes, namedItems } = planRecheck(run.items, getState().records.checks, Date.now());
  const itemsByGtin = groupBy(run.items, (item) => item.barcode);
  const countItems = (batch) =>
    batch.reduce((count, { gtin }) => count + itemsByGtin.get(gtin).length, 0);
  const addProgress = (itemCount) => {
    run.checkedCount += itemCount;
    dispatch(recheckProgressed({ checkedCount: run.checkedCount, totalCount: run.items.length }));
  };

  // The items that an interrupted run reached are already done.
  addProgress(run.items.length - countItems(barcodes) - namedItems.length);
  await dispatch(loadSnapshot());
  for (const batch of splitIntoBatches(barcodes, buildBarcodeQuery)) {
    await dispatch(recheckBarcodes(batch, run));
    addProgress(countItems(batch));
  }
  for (let offset = 0; offset < namedItems.length; offset += NAME_BATCH_SIZE) {
    const batch = namedItems.slice(offset, offset + NAME_BATCH_SIZE);
    await dispatch(searchItemNames(batch, run));
    addProgress(batch.length);
  }
  const buildChanges = () => ({
    app: { settings: { ...selectSettings(getState()), lastRecheckAllAt: getCurrentTimestamp() } },
  });
  await dispatch(saveOrStop(buildChanges, run));
};

function getStopReason(error, signal) {
  if (signal.aborted) return 'cancelled';
  if (error instanceof RecheckSaveError) return 'saveFailed';
  return error.status === 429 ? 'rateLimited' : 'requestFailed';
}

function summarizeRun(state, run, stopReason) {
  const recalledItems = selectRecalledEntries(state).map((entry) => entry.item);
  const namedItems = selectItems(state).filter((item) => isInPantry(item) && !item.barcode);
  return {
    stopReason,
    checkedCount: run.checkedCount,
    uncheckedCount: run.items.length - run.checkedCount,
    newlyRecalledItems: recalledItems.filter((item) => !run.recalledItemIds.has(item.id)),
    recalledCount: recalledItems.length,
    namedCount: namedItems.length,
    similarItems: namedItems.filter((item) => item.nameMatchRecallNumbers.length > 0),
  };
}

export const recheckAll =
  () =>
  async (dispatch, getState, { tasks, logError }) => {
    const isOnline = await dispatch(refreshConnectivity());
    dispatch(clockTicked());
    if (selectRecheckProgress(getState()) || selectNextRecheckTime(getState())) return;
    if (!isOnline) {
      dispatch(toastShown('error', 'Recheck all needs a connection.'));
      return;
    }

    tasks.recheckController = new AbortController();
    const { signal } = tasks.recheckController;
    const run = {
      items: selectItems(getState()).filter(isInPantry),
      recalledItemIds: new Set(selectRecalledEntries(getState()).map((entry) => entry.item.id)),
      checkedCount: 0,
      dataEpoch: selectDataEpoch(getState()),
      requestOptions: { signal, beforeRequest: () => tasks.recheckLimiter.waitForSlot(signal) },
    };
    let stopReason = null;
    try {
      await dispatch(runBatches(run));
    } catch (error) {
      logError('recheckAll', error);
      stopReason = getStopReason(error, signal);
    }
    if (selectDataEpoch(getState()) !== run.dataEpoch) return;
    dispatch(clockTicked());
    dispatch(recheckEnded(summarizeRun(getState(), run, stopReason)));
  };

export const cancelRecheckAll =
  () =>
  (_dispatch, _getState, { tasks }) =>
    tasks.recheckController?.abort();
