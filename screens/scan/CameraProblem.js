import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const DENIED_CONTENT = {
  icon: 'camera-outline',
  title: 'Camera access is off',
  message: 'PantryFlag needs the camera to read barcodes. You can also type the code.',
};
const ERROR_CONTENT = {
  icon: 'videocam-off-outline',
  title: 'The camera didn’t start',
  message: 'Another app may be using it. Try again, or type the code.',
};

/** Replaces the frame when the permission is denied or the camera fails to start. */
export default function CameraProblem({
  isDenied,
  canAskAgain,
  onRequestPermission,
  onOpenSettings,
  onRetry,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, title, message } = isDenied ? DENIED_CONTENT : ERROR_CONTENT;
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} color={colors.accent} />
      </View>
      <AppText role="heading" variant="title" color={colors.onDark} isCentered>
        {title}
      </AppText>
      <AppText color={colors.onDarkMuted} isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>
        {isDenied && canAskAgain && (
          <Button size="medium" label="Allow camera" onPress={onRequestPermission} />
        )}
        {isDenied ? (
          <Button
            size="medium"
            variant={canAskAgain ? 'dark' : 'primary'}
            label="Open Settings"
            onPress={onOpenSettings}
          />
        ) : (
          <Button size="medium" icon="refresh" label="Try again" onPress={onRetry} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  iconCircle: { padding: 17, borderRadius: RADII.pill, backgroundColor: colors.cameraControl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 6,
  },
}));
