import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const getVariants = ({ colors, tints, gradients }) => ({
  primary: { text: colors.onDark, gradient: gradients.primary },
  destructive: { text: colors.onDark, gradient: gradients.red },
  tinted: tints.teal,
  tintedRed: tints.red,
  light: { text: colors.onLightControl, fill: colors.lightControl },
  dark: { text: colors.onDark, fill: colors.cameraControl },
  plain: { text: colors.link },
});

const SIZES = {
  large: { textVariant: 'heading', iconSize: 20 },
  medium: { textVariant: 'strong', iconSize: 18 },
  small: { textVariant: 'label', iconSize: 16 },
  stacked: { textVariant: 'tag', iconSize: 20 },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { text, fill, gradient } = getVariants(useTheme())[variant];
  const { textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], { backgroundColor: fill }, style]}
      {...touchableProps}
    >
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isBusy && <ActivityIndicator color={text} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={text} />}
      <AppText variant={textVariant} color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0 },
  label: { flexShrink: 1 },
  large: { minHeight: 54 },
  medium: { minHeight: 48, borderRadius: RADII.control },
  small: { borderRadius: RADII.pill, paddingHorizontal: 14 },
  stacked: { minHeight: 54, flexDirection: 'column', gap: 2, paddingHorizontal: 8 },
});
