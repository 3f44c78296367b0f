import { StyleSheet, View } from 'react-native';
import { STATUS_STYLES } from '../constants/statuses';
import AppText from './AppText';
import Card from './Card';
import Pill from './Pill';
import Thumbnail from './Thumbnail';

const THUMBNAIL_TONES = { red: 'red', green: 'teal', unchecked: 'grey', consumed: 'grey' };

/** A pantry item or scan in a list. `statusLabel` replaces the usual word for `status`. */
export default function StatusCard({
  title,
  detail,
  status,
  statusLabel,
  icon,
  photoUri,
  onPress,
}) {
  const statusStyle = STATUS_STYLES[status];
  const label = statusLabel ?? statusStyle.label;
  return (
    <Card
      variant="listItem"
      aria-label={`${title}, ${label}, ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <Thumbnail uri={photoUri} size={50} icon={icon} tone={THUMBNAIL_TONES[status]} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        <Pill {...statusStyle} label={label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 1 },
});
