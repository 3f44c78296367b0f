import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';

export default function Wordmark({ isOnDark = false }) {
  const { colors } = useTheme();
  return (
    <AppText
      variant="title"
      color={isOnDark ? colors.onDark : colors.heading}
      allowFontScaling={false}
    >
      Pantry
      <AppText variant="title" color={isOnDark ? colors.accent : colors.link}>
        Flag
      </AppText>
    </AppText>
  );
}
