import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

const LOADING = { status: 'loading', plans: [] };

/** Returns `{ status, plans, reload }`. `status` is loading, loaded, unavailable or failed. */
export function usePlans() {
  const { billing } = useServices();
  const [catalog, setCatalog] = useState(LOADING);

  useEffect(() => {
    if (catalog !== LOADING) return;
    billing.getPlans().then(
      (plans) => setCatalog({ status: plans.length > 0 ? 'loaded' : 'unavailable', plans }),
      () => setCatalog({ status: 'failed', plans: [] }),
    );
  }, [billing, catalog]);

  return { ...catalog, reload: () => setCatalog(LOADING) };
}
