import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { CameraPermissionError } from '../../services/photoPicker';
import { deleteUnreferencedPhotos } from '../../store/thunks/photos';

/**
 * Binds the form's photos. A photo is stored when it is picked, and deleted again when the form
 * closes without an item that refers to it. `failure` is denied, failed or null.
 */
export function usePhotoField(control) {
  const dispatch = useDispatch();
  const { photoStorage, logError } = useServices();
  const { field } = useController({ control, name: 'photoPaths' });
  const [failure, setFailure] = useState(null);
  const picksRef = useRef([]);

  useEffect(() => {
    const picks = picksRef.current;
    return () => {
      Promise.all(picks).then((fileNames) =>
        dispatch(deleteUnreferencedPhotos(fileNames.filter(Boolean))),
      );
    };
  }, [dispatch]);

  const [addPhoto, isAdding] = useExclusiveAction(async (source) => {
    setFailure(null);
    const pick = photoStorage.addPhoto(source).catch((error) => {
      logError('addPhoto', error);
      setFailure(error instanceof CameraPermissionError ? 'denied' : 'failed');
      return null;
    });
    picksRef.current.push(pick);
    const fileName = await pick;
    if (fileName) field.onChange([...field.value, fileName]);
  });

  const removePhoto = (fileName) => field.onChange(field.value.filter((name) => name !== fileName));

  return { fileNames: field.value, addPhoto, removePhoto, isAdding, failure };
}
