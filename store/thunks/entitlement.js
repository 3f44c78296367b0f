import { PurchaseCancelledError } from '../../domain/entitlement';
import { selectDataEpoch, selectEntitlement, selectIsPro } from '../selectors/session';
import { saveRecords } from './persistence';

// What was paid for applies even when it cannot be written; the next launch asks Billing again.
const saveEntitlement = (entitlement, dataEpoch) =>
  saveRecords(() => ({ app: { entitlement } }), { keepInMemory: true, dataEpoch });

/** A slow or unreachable Billing leaves the stored Entitlement as it is. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { billing, logError }) => {
    const dataEpoch = selectDataEpoch(getState());
    const storedEntitlement = selectEntitlement(getState());
    try {
      const entitlement = await billing.getEntitlement();
      // A purchase that finished during the request is newer than its answer.
      const isSuperseded = selectEntitlement(getState()) !== storedEntitlement;
      if (!isSuperseded && (entitlement.isPro || selectIsPro(getState()))) {
        await dispatch(saveEntitlement(entitlement, dataEpoch));
      }
    } catch (error) {
      logError('getEntitlement', error);
    }
  };

/** Resolves to granted, notGranted, cancelled or failed. Only the first changes anything. */
const requestEntitlement =
  (request) =>
  async (dispatch, getState, { billing, logError }) => {
    const dataEpoch = selectDataEpoch(getState());
    try {
      const entitlement = await request(billing);
      if (!entitlement.isPro) return 'notGranted';
      await dispatch(saveEntitlement(entitlement, dataEpoch));
      return 'granted';
    } catch (error) {
      if (error instanceof PurchaseCancelledError) return 'cancelled';
      logError('requestEntitlement', error);
      return 'failed';
    }
  };

export const purchasePlan = (planId) => requestEntitlement((billing) => billing.purchase(planId));

export const restorePurchases = () => requestEntitlement((billing) => billing.restore());
