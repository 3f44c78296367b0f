import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { PAGE_PADDING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

export default function PhotoViewer({ uri, onRemove, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isMissing, setIsMissing] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Button
            size="small"
            variant="dark"
            icon="trash-outline"
            label="Remove photo"
            onPress={onRemove}
          />
        </View>
        {isMissing ? (
          <View style={[styles.photo, styles.placeholder]}>
            <Icon name="image-outline" size={56} color={colors.onDarkMuted} />
            <AppText color={colors.onDarkMuted} isCentered>
              This photo is no longer on your phone.
            </AppText>
          </View>
        ) : (
          <Image
            alt="Item photo"
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            onError={() => setIsMissing(true)}
            style={styles.photo}
          />
        )}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.camera },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: PAGE_PADDING,
  },
  photo: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 12, padding: PAGE_PADDING },
}));
