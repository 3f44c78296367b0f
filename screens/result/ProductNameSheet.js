import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NameFields from '../../components/NameFields';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { ProductFormSchema } from '../../domain/formSchemas';
import { saveProductName } from '../../store/thunks/products';

export default function ProductNameSheet({ barcode, product, suggestedName, onClose }) {
  const dispatch = useDispatch();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(ProductFormSchema),
    defaultValues: { name: product?.name ?? suggestedName ?? '', brand: product?.brand ?? '' },
  });
  const saveError = formState.errors.root?.message;

  const handleSave = handleSubmit(async (names) => {
    if (await dispatch(saveProductName(barcode, names))) onClose();
    else setError('root', { message: 'The name wasn’t saved. Free up some space and try again.' });
  });

  return (
    <Sheet
      title="Name this product"
      onClose={onClose}
      footer={<Button label="Save name" onPress={() => handleSave()} />}
    >
      {saveError && <Notice tone="amber" message={saveError} />}
      <NameFields control={control} autoFocus />
      <AppText variant="caption">
        It’s remembered for this barcode, and used to look for similar recalls.
      </AppText>
    </Sheet>
  );
}
