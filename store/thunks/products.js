import { findLatestVerdict, updateCheck } from '../../domain/checkHistory';
import { createProduct } from '../../domain/product';
import { getRecallNumber } from '../../domain/recall';
import { indexBy } from '../../utils/collections';
import { getCurrentTimestamp } from '../../utils/dates';
import { selectProduct } from '../selectors/results';
import { selectDataEpoch } from '../selectors/session';
import { saveRecords } from './persistence';

function buildSimilarRecallChanges({ checks }, gtin, recalls) {
  const latestVerdict = findLatestVerdict(checks[gtin]);
  const nameMatchRecallNumbers = recalls.map(getRecallNumber);
  if (!latestVerdict || `${latestVerdict.nameMatchRecallNumbers}` === `${nameMatchRecallNumbers}`) {
    return {};
  }
  return {
    recalls: indexBy(recalls, 'recallNumber'),
    checks: { [gtin]: updateCheck(checks[gtin], latestVerdict.id, { nameMatchRecallNumbers }) },
  };
}

/** Returns the changes that name a product and drop the similar recalls of its previous name. */
export function buildProductNameChanges(records, barcode, { name, brand }) {
  const product = records.products[barcode.gtin];
  if (product?.name === name && product.brand === brand) return {};
  return {
    ...buildSimilarRecallChanges(records, barcode.gtin, []),
    products: { [barcode.gtin]: createProduct(barcode, { name, brand }, getCurrentTimestamp()) },
  };
}

export const saveProductName = (barcode, names) =>
  saveRecords((records) => buildProductNameChanges(records, barcode, names), {
    subject: 'the name',
  });

/** Searches by the product's name and stores the result on its latest verdict. Rejects on failure. */
export const loadSimilarRecalls =
  (gtin, signal) =>
  async (dispatch, getState, { recallClient }) => {
    const dataEpoch = selectDataEpoch(getState());
    const product = selectProduct(getState(), gtin);
    const [recalls] = await recallClient.findSimilarRecalls([product], { signal });
    await dispatch(
      saveRecords((records) => buildSimilarRecallChanges(records, gtin, recalls), {
        keepInMemory: true,
        dataEpoch,
      }),
    );
  };
