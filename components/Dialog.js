import { Animated, ScrollView } from 'react-native';
import { RADII } from '../constants/theme';
import { useEntranceStyle } from '../hooks/useAnimation';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import Overlay from './Overlay';

/** `confirm` is `{ label, onPress }`; without it the dialog only informs. The red tone destroys. */
export default function Dialog({
  icon,
  tone = 'red',
  title,
  message,
  confirm,
  closeLabel = 'Cancel',
  onClose,
}) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('scale', 0.92, 1);
  return (
    <Overlay onClose={onClose} justifyContent="center">
      <Animated.View style={[styles.dialog, entranceStyle]}>
        <ScrollView contentContainerStyle={styles.body}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText isCentered>{message}</AppText>
        </ScrollView>
        {confirm && (
          <Button size="medium" variant={tone === 'red' ? 'destructive' : 'primary'} {...confirm} />
        )}
        <Button size="medium" variant="tinted" label={closeLabel} onPress={onClose} />
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    gap: 8,
    margin: 24,
    padding: 20,
    backgroundColor: colors.card,
    borderRadius: RADII.header,
  },
  body: { alignItems: 'center', gap: 10, paddingTop: 4, paddingBottom: 12 },
}));
