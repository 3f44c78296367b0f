import { Animated, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useAnimation } from '../hooks/useAnimation';
import { createThemedStyles } from '../hooks/useTheme';
import Card from './Card';

const PULSE_DURATION_MS = 1400;
const LINE_WIDTHS = ['36%', '88%', '62%'];

const createPulse = (progress) =>
  Animated.loop(
    Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
  );

/** Stands in for `cardCount` cards that are loading. `label` says what is awaited. */
export default function Skeleton({ label, cardCount = 1 }) {
  const styles = useStyles();
  const opacity = useAnimation(createPulse).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.5, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} variant="listItem" style={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 10 },
  card: { gap: 12, paddingVertical: 18 },
  line: { height: 14, borderRadius: RADII.pill, backgroundColor: colors.skeleton },
}));
