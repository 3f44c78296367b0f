import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import LogoMark from '../../components/LogoMark';
import NewRecallNotice from '../../components/NewRecallNotice';
import Wordmark from '../../components/Wordmark';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../constants/theme';
import { useBarcodeCheck } from '../../hooks/useBarcodeCheck';
import { useSystemActions } from '../../hooks/useSystemActions';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectNewlyRecalledItems } from '../../store/selectors/pantry';
import { selectIsOnline, selectScansLeft } from '../../store/selectors/session';
import CameraProblem from './CameraProblem';
import ScanFrame from './ScanFrame';
import ScanPanel from './ScanPanel';
import TypeCodeSheet from './TypeCodeSheet';
import { useCameraPermission } from './useCameraPermission';
import { useCameraReads } from './useCameraReads';

const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'upc_a', 'upc_e', 'ean8'] };

export default function ScanScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scansLeft = useSelector(selectScansLeft);
  const isOnline = useSelector(selectIsOnline);
  const newlyRecalledItems = useSelector(selectNewlyRecalledItems);
  const { openSettings } = useSystemActions();
  const checkBarcode = useBarcodeCheck();
  const [permission, requestPermission] = useCameraPermission();
  const { handleBarcodeScanned, resumeReading } = useCameraReads(checkBarcode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isDenied = permission?.granted === false;
  const canScan = permission?.granted && !hasCameraError;

  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  function handleTypedBarcode(barcode) {
    setIsTyping(false);
    checkBarcode(barcode);
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {canScan && isFocused && (
        <CameraView
          testID="camera"
          style={styles.camera}
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={isTyping ? undefined : handleBarcodeScanned}
          onCameraReady={resumeReading}
          onMountError={() => setHasCameraError(true)}
        />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + 8 }]}
      >
        <View style={styles.top}>
          <View style={styles.titleRow}>
            <LogoMark size={24} />
            <View style={styles.wordmark}>
              <Wordmark isOnDark />
            </View>
            {canScan && (
              <IconButton
                role="switch"
                aria-checked={isTorchOn}
                icon="flashlight"
                label="Flashlight"
                variant={isTorchOn ? 'light' : 'overlay'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
          {newlyRecalledItems.length > 0 && (
            <NewRecallNotice
              items={newlyRecalledItems}
              onOpenItem={(itemId) => navigation.navigate('PantryItem', { itemId })}
            />
          )}
        </View>
        <View style={styles.center}>
          {canScan && <ScanFrame isOnline={isOnline} />}
          {(isDenied || hasCameraError) && (
            <CameraProblem
              isDenied={isDenied}
              canAskAgain={permission.canAskAgain}
              onRequestPermission={requestPermission}
              onOpenSettings={openSettings}
              onRetry={() => setHasCameraError(false)}
            />
          )}
        </View>
        <ScanPanel
          scansLeft={scansLeft}
          onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          onTypeCode={() => setIsTyping(true)}
          onOpenRecentScans={() => navigation.navigate('RecentScans')}
        />
      </ScrollView>
      {isTyping && (
        <TypeCodeSheet onSubmit={handleTypedBarcode} onClose={() => setIsTyping(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.camera },
  camera: { position: 'absolute', inset: 0 },
  content: { flexGrow: 1, gap: 8, padding: PAGE_PADDING, overflow: 'hidden' },
  // Above the frame's scrim, which covers the whole screen.
  top: { zIndex: 1, gap: 10 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 6,
  },
  wordmark: { flex: 1 },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
