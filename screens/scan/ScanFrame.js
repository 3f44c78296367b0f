import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const MAX_WIDTH = 290;
const MAX_WINDOW_HEIGHT_SHARE = 0.21;
const CORNER_RADIUS = 20;
const CORNER_LENGTH = 38;
const STROKE_WIDTH = 4;
// The scrim is a border so wide that it covers the screen around the frame.
const SCRIM_WIDTH = 1000;

function buildCornerPath(x, y, xDirection, yDirection) {
  const start = `M${x} ${y + yDirection * CORNER_LENGTH}V${y + yDirection * CORNER_RADIUS}`;
  return `${start}Q${x} ${y} ${x + xDirection * CORNER_RADIUS} ${y}H${x + xDirection * CORNER_LENGTH}`;
}

export default function ScanFrame({ isOnline }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, windowSize.width - 72);
  const height = Math.round(windowSize.height * MAX_WINDOW_HEIGHT_SHARE);
  const inset = STROKE_WIDTH / 2;
  const cornersPath = [
    buildCornerPath(inset, inset, 1, 1),
    buildCornerPath(width - inset, inset, -1, 1),
    buildCornerPath(inset, height - inset, 1, -1),
    buildCornerPath(width - inset, height - inset, -1, -1),
  ].join('');

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.scrim} />
        <View>
          <Svg width={width} height={height} aria-hidden>
            <Path
              d={cornersPath}
              fill="none"
              stroke={colors.onDark}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <AppText variant="medium" color={colors.onDark} isCentered>
        {isOnline ? 'Point at the barcode' : 'Offline. Saved results and known recalls still show.'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 16, pointerEvents: 'none' },
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + CORNER_RADIUS,
    borderColor: colors.cameraScrim,
  },
}));
