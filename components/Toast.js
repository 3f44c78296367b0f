import { useEffect, useEffectEvent } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIGHT_THEME, PAGE_PADDING, RADII } from '../constants/theme';
import { useEntranceStyle } from '../hooks/useAnimation';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// The light theme's tints in both themes: a dark toast would vanish against the headers.
// Success is teal, because green means a verdict.
const TONES = {
  success: { icon: 'checkmark-circle', tint: LIGHT_THEME.tints.teal, durationMs: 2500 },
  error: { icon: 'alert-circle', tint: LIGHT_THEME.tints.amber, durationMs: 6000 },
};

export default function Toast({ toast, onDismiss }) {
  const styles = useStyles();
  const { icon, tint, durationMs } = TONES[toast.tone];
  const { text, fill } = tint;
  const top = useSafeAreaInsets().top + 4;
  const entranceStyle = useEntranceStyle('translateY', -24, 0);
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(toast.message);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <Animated.View style={[styles.position, { top }, entranceStyle]}>
      <Touchable
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={[styles.toast, { backgroundColor: fill }]}
      >
        <Icon name={icon} color={text} />
        <AppText variant="medium" color={text} style={styles.message}>
          {toast.message}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ shadow }) => ({
  position: { position: 'absolute', left: PAGE_PADDING, right: PAGE_PADDING },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADII.listCard,
    boxShadow: shadow,
  },
  message: { flex: 1 },
}));
