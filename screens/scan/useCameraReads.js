import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { createReadFilter } from '../../domain/readFilter';
import { useServices } from '../../hooks/useServices';

/** Returns the camera's handlers. `onBarcode` is called once, until the screen has focus again. */
export function useCameraReads(onBarcode) {
  const { device, logError } = useServices();
  const [readFilter] = useState(createReadFilter);
  const hasAcceptedRef = useRef(false);

  const resumeReading = useCallback(() => readFilter.resumeReading(Date.now()), [readFilter]);

  useFocusEffect(
    useCallback(() => {
      hasAcceptedRef.current = false;
      resumeReading();
    }, [resumeReading]),
  );

  function handleBarcodeScanned({ data }) {
    const barcode = !hasAcceptedRef.current && readFilter.acceptRead(data, Date.now());
    if (!barcode) return;
    hasAcceptedRef.current = true;
    device.vibrate().catch((error) => logError('vibrate', error));
    onBarcode(barcode);
  }

  return { handleBarcodeScanned, resumeReading };
}
