import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import PurchaseDateField from './PurchaseDateField';
import QuantityField from './QuantityField';

export default function PurchaseCard({ control }) {
  return (
    <Card>
      <View style={styles.row}>
        <FormField
          control={control}
          name="priceCents"
          label="Price each"
          placeholder="0.00"
          inputMode="decimal"
          leading={
            <AppText aria-hidden style={styles.currency}>
              $
            </AppText>
          }
          style={styles.priceField}
          inputStyle={styles.priceInput}
        />
        <QuantityField control={control} style={styles.quantityField} />
      </View>
      <PurchaseDateField control={control} />
      <FormField
        control={control}
        name="store"
        label="Store"
        placeholder="Where you bought it"
        autoCapitalize="words"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  priceField: { flexGrow: 1, flexBasis: 104 },
  quantityField: { flexGrow: 1, flexBasis: 136 },
  currency: { paddingLeft: 14 },
  priceInput: { paddingHorizontal: 6 },
});
