import { StyleSheet } from 'react-native';
import { RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const getVariants = ({ colors, tints }) => ({
  overlay: { text: colors.onDark, fill: colors.onDarkOverlay },
  light: { text: colors.onLightControl, fill: colors.lightControl },
  grey: tints.grey,
  plain: { text: colors.secondary },
  action: { text: colors.link },
});

export default function IconButton({ icon, label, variant = 'overlay', ...touchableProps }) {
  const { text, fill } = getVariants(useTheme())[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: fill }]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
