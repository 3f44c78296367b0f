import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

export const device = {
  appVersion: Constants.expoConfig?.version,
  getCameraPermission: () => Camera.getCameraPermissionsAsync(),
  requestCameraPermission: () => Camera.requestCameraPermissionsAsync(),
  vibrate: () => impactAsync(ImpactFeedbackStyle.Medium),
  shareText: (message) => Share.share({ message }),
  openSettings: () => openSettings(),
  openUrl: (url) => openURL(url),
};
