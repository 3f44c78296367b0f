import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadSimilarRecalls } from '../../store/thunks/products';

/** Runs the similar search while `isEnabled`. Returns `[status, retry]`: loading, loaded or failed. */
export function useSimilarSearch({ gtin, product, isEnabled }) {
  const dispatch = useDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [settledSearch, setSettledSearch] = useState(null);
  const searchKey = JSON.stringify([gtin, product?.name, product?.brand, attemptCount]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const settleSearch = (status) => {
      if (!controller.signal.aborted) setSettledSearch({ searchKey, status });
    };
    dispatch(loadSimilarRecalls(gtin, controller.signal)).then(
      () => settleSearch('loaded'),
      () => settleSearch('failed'),
    );
    return () => controller.abort();
  }, [dispatch, gtin, isEnabled, searchKey]);

  const status = settledSearch?.searchKey === searchKey ? settledSearch.status : 'loading';
  return [status, () => setAttemptCount(attemptCount + 1)];
}
