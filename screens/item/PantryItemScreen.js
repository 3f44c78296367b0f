import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Footer from '../../components/Footer';
import FormField from '../../components/FormField';
import Header from '../../components/Header';
import NameFields from '../../components/NameFields';
import Screen from '../../components/Screen';
import ScrollPage from '../../components/ScrollPage';
import { formatBarcode } from '../../domain/barcode';
import { parsePriceCents } from '../../domain/price';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { toastShown } from '../../store/slices/sessionSlice';
import { deleteItem, saveItem } from '../../store/thunks/items';
import { formatCents, joinDetails } from '../../utils/format';
import CheckHistory from './CheckHistory';
import ConsumedControl from './ConsumedControl';
import ItemStatus from './ItemStatus';
import PhotosCard from './PhotosCard';
import PurchaseCard from './PurchaseCard';
import { useItemForm } from './useItemForm';
import { useLeaveGuard } from './useLeaveGuard';

function SaveButton({ control, ...buttonProps }) {
  const [priceText, quantityText] = useWatch({ control, name: ['priceCents', 'quantity'] });
  const totalCents = parsePriceCents(priceText) * Number(quantityText);
  return (
    <Button
      label={joinDetails('Save', totalCents > 0 && formatCents(totalCents))}
      {...buttonProps}
    />
  );
}

/** `route.params` is `{ itemId }` to edit, `{ barcode, suggestedName }` from Result, or empty. */
export default function PantryItemScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const isNew = !route.params.itemId;
  const isFromResult = Boolean(route.params.barcode);
  const { form, itemId, item, barcode } = useItemForm(route.params);
  const { control } = form;
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);
  const savedItem = isNew ? undefined : item;

  function leaveScreen(message) {
    dispatch(toastShown('success', message));
    // Result closes too, since after a scan the next thing to do is the next scan.
    leaveGuard.leaveWithoutAsking(() => navigation.pop(isFromResult ? 2 : 1));
  }

  const [handleSave] = useExclusiveAction(
    form.handleSubmit(async (values) => {
      if (await dispatch(saveItem(itemId, values, { isResultSeen: isFromResult }))) {
        leaveScreen(isNew ? 'Added to your pantry' : 'Changes saved');
      }
    }),
  );

  async function handleDelete() {
    setIsDeleting(false);
    if (await dispatch(deleteItem(itemId))) leaveScreen('Item deleted');
  }

  return (
    <Screen>
      <Header
        title={isNew ? 'Add to pantry' : 'Pantry item'}
        subtitle={barcode ? formatBarcode(barcode.displayCode) : 'Added by hand'}
        onBack={navigation.goBack}
      />
      <ScrollPage>
        {savedItem && (
          <>
            <ItemStatus item={savedItem} barcode={barcode} />
            <ConsumedControl item={savedItem} />
          </>
        )}
        <Card>
          <NameFields control={control} autoFocus={!form.formState.defaultValues.name} />
          {!barcode && (
            <FormField
              control={control}
              name="barcode"
              label="Barcode"
              placeholder="Optional, for recall checks"
              inputMode="numeric"
            />
          )}
        </Card>
        <PurchaseCard control={control} />
        <PhotosCard control={control} />
        <Card>
          <FormField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Lot code, best-by date, where it’s kept"
            multiline
          />
        </Card>
        {savedItem?.barcode && <CheckHistory gtin={savedItem.barcode} />}
        {savedItem && (
          <Button
            size="medium"
            variant="tintedRed"
            icon="trash-outline"
            label="Delete item"
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScrollPage>
      <Footer>
        <SaveButton control={control} onPress={() => handleSave()} />
      </Footer>
      {isDeleting && (
        <Dialog
          icon="trash"
          title="Delete this item?"
          message={`“${savedItem.name}” and its photos will be deleted, and it will leave your spending.`}
          confirm={{ label: 'Delete', onPress: handleDelete }}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {leaveGuard.isAsking && (
        <Dialog
          icon="create"
          title="Discard your changes?"
          message="What you entered hasn’t been saved."
          confirm={{ label: 'Discard', onPress: leaveGuard.confirmLeaving }}
          closeLabel="Keep editing"
          onClose={leaveGuard.cancelLeaving}
        />
      )}
    </Screen>
  );
}
