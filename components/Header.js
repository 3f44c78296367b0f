import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';

/** With `isExtended` it has square corners, for a `HeaderExtension` that scrolls under it. */
export default function Header({ title, subtitle, onBack, trailing, color, isExtended, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        !isExtended && styles.rounded,
        { paddingTop: insets.top + 8, backgroundColor: color ?? colors.header },
      ]}
    >
      <View style={styles.titleRow}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          {title && (
            <AppText role="heading" variant="title" color={colors.onDark} numberOfLines={2}>
              {title}
            </AppText>
          )}
          {subtitle && (
            <AppText
              variant="caption"
              color={color ? colors.onDark : colors.onDarkMuted}
              numberOfLines={2}
              style={!title && styles.loneSubtitle}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: 12, paddingHorizontal: 20, paddingBottom: 8 },
  rounded: {
    paddingBottom: 18,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TARGET_SIZE },
  titles: { flex: 1 },
  loneSubtitle: { textAlign: 'right' },
});
