import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';

const UNAVAILABLE_PERMISSION = { granted: false, canAskAgain: false };

/** Returns `[permission, requestPermission]`. `permission` is null until it has been read. */
export function useCameraPermission() {
  const { device } = useServices();
  const [permission, setPermission] = useState(null);

  const updatePermission = useCallback((readPermission) => {
    readPermission().then(setPermission, () => setPermission(UNAVAILABLE_PERMISSION));
  }, []);
  const refreshPermission = useCallback(
    () => updatePermission(device.getCameraPermission),
    [device, updatePermission],
  );

  // The user may have changed it in Settings, or granted it for a photo.
  useFocusEffect(refreshPermission);
  useForegroundEffect(refreshPermission);

  return [permission, () => updatePermission(device.requestCameraPermission)];
}
