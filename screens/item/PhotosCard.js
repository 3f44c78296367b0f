import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Thumbnail from '../../components/Thumbnail';
import Touchable from '../../components/Touchable';
import { MAX_PHOTOS_PER_ITEM } from '../../constants/limits';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useSystemActions } from '../../hooks/useSystemActions';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { selectIsPro } from '../../store/selectors/session';
import PhotoViewer from './PhotoViewer';
import { usePhotoField } from './usePhotoField';

const SLOT_SIZE = 78;

export default function PhotosCard({ control }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { photoStorage } = useServices();
  const { openSettings } = useSystemActions();
  const isPro = useSelector(selectIsPro);
  const openPaywall = useProGate();
  const { fileNames, addPhoto, removePhoto, isAdding, failure } = usePhotoField(control);
  // The choice is inline: iOS cannot present the system picker while a sheet is closing.
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [viewedName, setViewedName] = useState(null);

  function handleAddPress() {
    if (isPro) setIsChoosingSource(true);
    else openPaywall({ reason: 'photos' }, () => setIsChoosingSource(true));
  }

  function handleChooseSource(source) {
    setIsChoosingSource(false);
    addPhoto(source);
  }

  function handleRemove() {
    removePhoto(viewedName);
    setViewedName(null);
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          Photos
        </AppText>
        <Pill
          label={isPro ? `${fileNames.length} of ${MAX_PHOTOS_PER_ITEM}` : 'Pro'}
          tone={isPro ? 'grey' : 'amber'}
          icon={isPro ? undefined : 'star'}
        />
      </View>
      {isChoosingSource && isPro && (
        <View style={styles.row}>
          <Button
            size="medium"
            variant="tinted"
            icon="camera"
            label="Take photo"
            style={styles.sourceButton}
            onPress={() => handleChooseSource('camera')}
          />
          <Button
            size="medium"
            variant="tinted"
            icon="images"
            label="Library"
            style={styles.sourceButton}
            onPress={() => handleChooseSource('library')}
          />
        </View>
      )}
      <View style={styles.row}>
        {fileNames.map((fileName, index) => (
          <Touchable
            key={fileName}
            aria-label={`View photo ${index + 1}`}
            disabled={isAdding}
            onPress={() => setViewedName(fileName)}
          >
            <Thumbnail uri={photoStorage.getPhotoUri(fileName)} size={SLOT_SIZE} />
          </Touchable>
        ))}
        {fileNames.length < MAX_PHOTOS_PER_ITEM && !(isChoosingSource && isPro) && (
          <Touchable
            aria-label="Add a photo"
            disabled={isAdding}
            onPress={handleAddPress}
            style={styles.emptySlot}
          >
            {isAdding ? (
              <ActivityIndicator color={colors.link} />
            ) : (
              <Icon name={isPro ? 'camera' : 'lock-closed'} size={22} color={colors.link} />
            )}
            <AppText variant="tag" color={colors.link} isCentered>
              Add a photo
            </AppText>
          </Touchable>
        )}
      </View>
      {failure === 'denied' && (
        <Notice
          tone="amber"
          message="Camera access is off."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {failure === 'failed' && (
        <Notice tone="amber" message="Couldn’t add that photo. Your phone may be out of space." />
      )}
      {viewedName && (
        <PhotoViewer
          uri={photoStorage.getPhotoUri(viewedName)}
          onRemove={handleRemove}
          onClose={() => setViewedName(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  sourceButton: { flexGrow: 1 },
  emptySlot: {
    flex: 1,
    minWidth: SLOT_SIZE,
    minHeight: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: 20,
  },
}));
