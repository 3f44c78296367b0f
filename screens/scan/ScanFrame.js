import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const MAX_WIDTH = 290;
const MAX_WINDOW_HEIGHT_SHARE = 0.21;
const CORNER_RADIUS = 20;
const CORNER_LENGTH = 38;
const STROKE_WIDTH = 4;
// Reaches past every edge of the screen.
const SCRIM_EXTENT = 1000;

/** Returns the `bracket` at one corner of the frame, and the `wedge` of scrim outside its curve. */
function buildCornerPaths([x, y, xDirection, yDirection]) {
  const curveStart = `${x} ${y + yDirection * CORNER_RADIUS}`;
  const curve = `Q${x} ${y} ${x + xDirection * CORNER_RADIUS} ${y}`;
  return {
    bracket: `M${x} ${y + yDirection * CORNER_LENGTH}L${curveStart}${curve}H${x + xDirection * CORNER_LENGTH}`,
    wedge: `M${curveStart}${curve}H${x}Z`,
  };
}

export default function ScanFrame({ isOnline }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, windowSize.width - 72);
  const height = Math.round(windowSize.height * MAX_WINDOW_HEIGHT_SHARE);
  const corners = [
    [0, 0, 1, 1],
    [width, 0, -1, 1],
    [0, height, 1, -1],
    [width, height, -1, -1],
  ].map(buildCornerPaths);
  const outerWidth = width + 2 * STROKE_WIDTH;
  const outerHeight = height + 2 * STROKE_WIDTH;

  return (
    <View style={styles.container}>
      <View style={{ width, height }}>
        {['above', 'below', 'left', 'right'].map((side) => (
          <View key={side} style={[styles.scrim, styles[side]]} />
        ))}
        <Svg
          aria-hidden
          width={outerWidth}
          height={outerHeight}
          viewBox={`${-STROKE_WIDTH} ${-STROKE_WIDTH} ${outerWidth} ${outerHeight}`}
          style={styles.corners}
        >
          <Path d={corners.map(({ wedge }) => wedge).join('')} fill={colors.cameraScrim} />
          <Path
            d={corners.map(({ bracket }) => bracket).join('')}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="medium" color={colors.onDark} isCentered>
          {isOnline
            ? 'Point at the barcode'
            : 'Offline. Saved results and known recalls still show.'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 16, pointerEvents: 'none' },
  scrim: { position: 'absolute', backgroundColor: colors.cameraScrim },
  above: { top: -SCRIM_EXTENT, height: SCRIM_EXTENT, left: -SCRIM_EXTENT, right: -SCRIM_EXTENT },
  below: { top: '100%', height: SCRIM_EXTENT, left: -SCRIM_EXTENT, right: -SCRIM_EXTENT },
  left: { top: 0, bottom: 0, left: -SCRIM_EXTENT, width: SCRIM_EXTENT },
  right: { top: 0, bottom: 0, left: '100%', width: SCRIM_EXTENT },
  corners: { position: 'absolute', top: -STROKE_WIDTH, left: -STROKE_WIDTH },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.listCard,
    backgroundColor: colors.camera,
  },
}));
