import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const OVERSCROLL_HEIGHT = 1000;

/** The lower part of a tall header. It scrolls away, which leaves room on small phones. */
export default function HeaderExtension({ gradient, children }) {
  const { header } = useTheme().colors;
  const colors = gradient ?? [header, header];
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: colors[0] }]} />
      <LinearGradient colors={colors} style={styles.extension}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
  },
  extension: {
    gap: 12,
    paddingTop: 4,
    paddingHorizontal: 20,
    paddingBottom: 18,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
});
