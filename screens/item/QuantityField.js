import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import { MAX_QUANTITY } from '../../constants/limits';
import { FONT_FAMILIES } from '../../constants/theme';

export default function QuantityField({ control, style }) {
  const { field } = useController({ control, name: 'quantity' });
  const quantity = Math.trunc(Number(field.value)) || 0;
  const changeQuantity = (step) =>
    field.onChange(String(Math.min(MAX_QUANTITY, Math.max(1, quantity + step))));
  return (
    <FormField
      control={control}
      name="quantity"
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      style={style}
      inputStyle={styles.input}
      leading={
        <IconButton
          icon="remove"
          label="Decrease quantity"
          variant="action"
          disabled={quantity <= 1}
          onPress={() => changeQuantity(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label="Increase quantity"
          variant="action"
          disabled={quantity >= MAX_QUANTITY}
          onPress={() => changeQuantity(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontFamily: FONT_FAMILIES.extraBold, textAlign: 'center' },
});
