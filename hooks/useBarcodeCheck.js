import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { startCheck } from '../store/thunks/checkBarcode';
import { useProGate } from './useProGate';

/** Returns `checkBarcode(barcode, trigger)`, which opens Result, or Paywall at the free limit. */
export function useBarcodeCheck() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openPaywall = useProGate();

  return async function checkBarcode(barcode, trigger = 'scan') {
    if (await dispatch(startCheck(barcode, trigger))) {
      navigation.navigate('Result', { barcode });
    } else {
      openPaywall({ reason: 'scanLimit', gtin: barcode.gtin }, () =>
        checkBarcode(barcode, trigger),
      );
    }
  };
}
