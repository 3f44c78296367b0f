import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { createItemFormValues, ItemFormSchema } from '../../domain/formSchemas';
import { findTripStore } from '../../domain/pantry';
import { getStoredBarcode } from '../../domain/product';
import { useServices } from '../../hooks/useServices';
import { selectItem, selectItems, selectPurchases } from '../../store/selectors/pantry';
import { selectProduct } from '../../store/selectors/results';
import { selectToday } from '../../store/selectors/session';

/** A repeat purchase starts with its last price and store, another with the store of this trip. */
function createDraft(state, { barcode, suggestedName }) {
  const product = selectProduct(state, barcode?.gtin);
  const purchases = selectPurchases(state, barcode?.gtin);
  return {
    name: product?.name ?? suggestedName,
    brand: product?.brand,
    priceCents: purchases.find((item) => item.priceCents !== null)?.priceCents,
    store:
      purchases.find((item) => item.store)?.store ?? findTripStore(selectItems(state), Date.now()),
    purchaseDate: selectToday(state),
  };
}

function createInitialForm(state, params) {
  const item = selectItem(state, params.itemId);
  const barcode = item?.barcode
    ? getStoredBarcode(item.barcode, selectProduct(state, item.barcode))
    : params.barcode;
  return {
    barcode,
    defaultValues: createItemFormValues(item ?? createDraft(state, params), barcode?.displayCode),
  };
}

/** A new item gets its id at once, so that saving it twice cannot create two. */
export function useItemForm(params) {
  const store = useStore();
  const { createId } = useServices();
  const [itemId] = useState(() => params.itemId ?? createId());
  const [{ barcode, defaultValues }] = useState(() => createInitialForm(store.getState(), params));
  const item = useSelector((state) => selectItem(state, itemId));
  const form = useForm({
    resolver: standardSchemaResolver(ItemFormSchema),
    mode: 'onTouched',
    defaultValues,
  });
  return { form, itemId, item, barcode };
}
