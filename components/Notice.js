import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Touchable from './Touchable';

const DEFAULT_ICONS = { red: 'warning', amber: 'alert-circle', green: 'checkmark-circle' };

/** With `onPress` the whole notice is a button; `action` is a `{ label, onPress }` link below it. */
export default function Notice({ tone = 'blue', icon, title, message, action, onPress }) {
  const { colors, tints } = useTheme();
  const { text, fill } = tints[tone];
  const iconName = icon ?? DEFAULT_ICONS[tone] ?? 'information-circle';
  const Container = onPress ? Touchable : View;
  const isAlert = onPress && tone === 'red';
  return (
    <Container
      onPress={onPress}
      style={[styles.notice, onPress && styles.centered, { backgroundColor: fill }]}
    >
      <View style={isAlert && [styles.alertTile, { backgroundColor: colors.badge }]}>
        <Icon name={iconName} color={isAlert ? colors.onDark : text} />
      </View>
      <View style={styles.text}>
        {title && (
          <AppText variant="strong" color={text}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        )}
        {action && <LinkButton color={text} {...action} />}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={text} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 13, borderRadius: RADII.listCard },
  centered: { alignItems: 'center' },
  alertTile: { padding: 11, borderRadius: RADII.control },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
