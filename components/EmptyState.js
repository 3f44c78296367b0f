import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of its button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={76} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action && <Button size="medium" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  title: { marginTop: 10 },
  action: { marginTop: 12, paddingHorizontal: 22 },
});
