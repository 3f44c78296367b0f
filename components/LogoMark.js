import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_BAR_RADIUS, LOGO_BARS, LOGO_FLAG_PATH, LOGO_VIEW_BOX } from '../constants/logo';
import { useTheme } from '../hooks/useTheme';

/** For dark backgrounds. */
export default function LogoMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX} aria-hidden>
      {LOGO_BARS.map((bar) => (
        <Rect key={bar.x} {...bar} rx={LOGO_BAR_RADIUS} fill={colors.onDark} />
      ))}
      <Path d={LOGO_FLAG_PATH} fill={colors.flag} />
    </Svg>
  );
}
