import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function LinkButton({
  label,
  icon = 'chevron-forward',
  color,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const textColor = color ?? colors.link;
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      <AppText variant="label" color={textColor} style={styles.label}>
        {label}
      </AppText>
      <Icon name={icon} size={15} color={textColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point target from spreading the text around it.
  link: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -8 },
  label: { flexShrink: 1 },
});
