import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Thumbnail from '../../components/Thumbnail';
import { formatBarcode } from '../../domain/barcode';
import { isInPantry } from '../../domain/pantry';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { selectPurchases } from '../../store/selectors/pantry';
import { joinDetails } from '../../utils/format';

export default function ProductCard({ barcode, product, suggestedName, onEdit }) {
  const { colors } = useTheme();
  const { photoStorage } = useServices();
  const purchases = useSelector((state) => selectPurchases(state, barcode.gtin));
  const [photoName] = purchases.flatMap((item) => item.photoPaths);
  const name = product?.name ?? suggestedName;
  const overline = product?.name ? product.brand : suggestedName && 'From the report';

  return (
    <Card accessibilityHint="Edits the name and brand" onPress={onEdit} style={styles.card}>
      <Thumbnail
        uri={photoName && photoStorage.getPhotoUri(photoName)}
        size={58}
        icon="barcode-outline"
        tone="grey"
      />
      <View style={styles.text}>
        {overline && (
          <AppText variant="overline" color={colors.link}>
            {overline}
          </AppText>
        )}
        <AppText variant="heading" color={name ? colors.heading : colors.link}>
          {name ?? 'Name this product'}
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatBarcode(barcode.displayCode),
            purchases.some(isInPantry) && 'In your pantry',
          )}
        </AppText>
      </View>
      <Icon name="pencil" size={18} color={colors.secondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12, paddingRight: 16 },
  text: { flex: 1, gap: 1 },
});
