import { View } from 'react-native';
import { CARD_GAP, RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import Touchable from './Touchable';

/** `variant` is section, listItem, or rows for a card of `Row`s. With `onPress` it is a button. */
export default function Card({ variant = 'section', style, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  section: { padding: 16, gap: CARD_GAP },
  listItem: { padding: 14, gap: 6, borderRadius: RADII.listCard },
  rows: { paddingHorizontal: 16, paddingVertical: 2 },
}));
