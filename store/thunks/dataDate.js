import { DATA_DATE_INTERVAL_MS } from '../../constants/limits';
import { getCurrentTimestamp, isWithinLast } from '../../utils/dates';
import { selectDataDateRecord, selectDataEpoch } from '../selectors/session';
import { saveRecords } from './persistence';

/** Returns the source's data date if it was read within the interval, and otherwise null. */
export function getFreshDataDate(state) {
  const record = selectDataDateRecord(state);
  return isWithinLast(DATA_DATE_INTERVAL_MS, record?.readAt, Date.now()) ? record.date : null;
}

export const fetchDataDate =
  () =>
  async (dispatch, getState, { recallClient }) => {
    const dataEpoch = selectDataEpoch(getState());
    const date = await recallClient.fetchDataDate();
    const dataDate = { date, readAt: getCurrentTimestamp() };
    await dispatch(saveRecords(() => ({ app: { dataDate } }), { keepInMemory: true, dataEpoch }));
    return date;
  };
