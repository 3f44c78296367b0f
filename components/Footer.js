import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

const VERTICAL_PADDING = 12;

/** The fixed bar that holds a screen's main actions. */
export default function Footer({ style, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: 8,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: PAGE_PADDING,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));
