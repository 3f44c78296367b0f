import { addCheck, createCheck, updateCheck } from '../../domain/checkHistory';
import { createProduct } from '../../domain/product';
import { addScanToUsage } from '../../domain/scanQuota';
import { getCurrentTimestamp, toLocalDate } from '../../utils/dates';
import { selectCheckPhase, selectHistory } from '../selectors/results';
import { selectDataEpoch, selectIsPro, selectScansLeft } from '../selectors/session';
import { checkEnded, checkStarted } from '../slices/scansSlice';
import { clockTicked, toastShown } from '../slices/sessionSlice';
import { refreshConnectivity } from './connectivity';
import { fetchDataDate, getFreshDataDate } from './dataDate';
import { loadRecords, saveRecords } from './persistence';
import { loadSnapshot } from './snapshot';
import { buildVerdictChanges } from './verdictChanges';

const buildNewProductChanges = (records, barcode) =>
  records.products[barcode.gtin]
    ? {}
    : { products: { [barcode.gtin]: createProduct(barcode, {}, getCurrentTimestamp()) } };

/** Stores the attempt's history entry, with its product record when the barcode is new. */
const saveAttempt = ({ barcode, dataEpoch }, buildChanges) =>
  saveRecords(
    (records) => ({ ...buildNewProductChanges(records, barcode), ...buildChanges(records) }),
    { subject: 'this check', keepInMemory: true, dataEpoch },
  );

const saveUnknownVerdict =
  (attempt) =>
  (dispatch, _getState, { createId }) => {
    const { gtin } = attempt.barcode;
    const check = createCheck({
      id: createId(),
      barcode: gtin,
      checkedAt: getCurrentTimestamp(),
      trigger: attempt.trigger,
      offline: !attempt.isOnline,
      recallNumbers: null,
    });
    return dispatch(
      saveAttempt(attempt, ({ checks }) => ({ checks: { [gtin]: addCheck(checks[gtin], check) } })),
    );
  };

const saveVerdict =
  (attempt, recallsByGtin) =>
  (dispatch, getState, { createId }) =>
    dispatch(
      saveAttempt(attempt, ({ app }) => ({
        ...buildVerdictChanges(getState(), recallsByGtin, {
          trigger: attempt.trigger,
          sourceUpdatedAt: getFreshDataDate(getState()),
          createId,
        }),
        app: attempt.usesFreeScan
          ? { usage: addScanToUsage(app.usage, toLocalDate(Date.now())) }
          : {},
      })),
    );

/** A no-match answer carries no data date, so a missing one is requested after the verdict. */
const fillInDataDate =
  ({ barcode: { gtin }, dataEpoch }) =>
  async (dispatch, getState, { logError }) => {
    const [check] = selectHistory(getState(), gtin);
    if (check.sourceUpdatedAt) return;
    try {
      const sourceUpdatedAt = await dispatch(fetchDataDate());
      const buildChanges = ({ checks }) => ({
        checks: { [gtin]: updateCheck(checks[gtin], check.id, { sourceUpdatedAt }) },
      });
      await dispatch(saveRecords(buildChanges, { dataEpoch }));
    } catch (error) {
      logError('fetchDataDate', error);
    }
  };

const describeFailure = (error) =>
  error.status === 429
    ? 'The recall service is busy. Try again in a minute.'
    : 'The recall check failed.';

const runCheck =
  (attempt) =>
  async (dispatch, getState, { recallClient, logError }) => {
    const { barcode, isOnline, dataEpoch } = attempt;
    let recallsByGtin = null;
    let failure = null;
    try {
      if (isOnline) recallsByGtin = await recallClient.findRecallsByBarcodes([barcode]);
    } catch (error) {
      logError('findRecallsByBarcodes', error);
      failure = error;
    }
    // The snapshot file can hold a match that no query finds. Its download is not awaited.
    await dispatch(loadSnapshot());
    await dispatch(
      recallsByGtin ? saveVerdict(attempt, recallsByGtin) : saveUnknownVerdict(attempt),
    );
    if (selectDataEpoch(getState()) !== dataEpoch) return;

    if (recallsByGtin) {
      dispatch(checkEnded({ gtin: barcode.gtin }));
      await dispatch(fillInDataDate(attempt));
    } else {
      dispatch(checkEnded({ gtin: barcode.gtin, phase: failure ? 'failed' : 'offline' }));
      if (failure) dispatch(toastShown('error', describeFailure(failure)));
    }
  };

/**
 * Starts a check of a `parseBarcode` result without waiting for its verdict. `trigger` is scan or
 * recheck. Resolves to false, with no request sent, when the free limit is reached.
 */
export const startCheck = (barcode, trigger) => async (dispatch, getState) => {
  const dataEpoch = selectDataEpoch(getState());
  if (!(await dispatch(loadRecords()))) throw new Error('startCheck requires loaded records');
  const isOnline = await dispatch(refreshConnectivity());
  dispatch(clockTicked());

  const state = getState();
  const isObsolete = selectDataEpoch(state) !== dataEpoch;
  if (isObsolete || selectCheckPhase(state, barcode.gtin) === 'checking') return true;
  if (isOnline && selectScansLeft(state) === 0) return false;
  const usesFreeScan = isOnline && !selectIsPro(state);
  dispatch(checkStarted({ gtin: barcode.gtin, usesFreeScan }));
  dispatch(runCheck({ barcode, trigger, isOnline, usesFreeScan, dataEpoch }));
  return true;
};
