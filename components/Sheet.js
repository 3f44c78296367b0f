import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, RADII } from '../constants/theme';
import { useEntranceStyle } from '../hooks/useAnimation';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

/** A bottom sheet that rises with the keyboard. `footer` stays visible while the body scrolls. */
export default function Sheet({ title, onClose, footer, isFullWidth, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  const entranceStyle = useEntranceStyle('translateY', 80, 0);
  return (
    <Overlay onClose={onClose} justifyContent="flex-end">
      <Animated.View style={[styles.sheet, { paddingBottom }, entranceStyle]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" variant="grey" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isFullWidth && styles.fullWidth}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {footer}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    gap: CARD_GAP,
    paddingTop: 16,
    paddingHorizontal: 20,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  // Seven 44-point columns fit on a 320-point screen.
  fullWidth: { marginHorizontal: -14 },
  body: { gap: CARD_GAP },
}));
