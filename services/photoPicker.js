import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { MAX_PHOTO_SIDE_PX } from '../constants/limits';

const JPEG_QUALITY = 0.8;

export class CameraPermissionError extends Error {}

async function launchPicker(source) {
  const options = { mediaTypes: ['images'] };
  if (source === 'library') return launchImageLibraryAsync(options);
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('Camera permission is denied');
  return launchCameraAsync(options);
}

/** Re-encoding drops EXIF and GPS data, so it is done also when the size already fits. */
async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or ignore the EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the full-size bitmap now instead of at the next garbage collection.
  [context, original, image].forEach((sharedObject) => sharedObject.release());
  return jpeg.uri;
}

/** Resolves to the URI of a temporary JPEG from the camera or library, or null when cancelled. */
export async function pickPhoto(source) {
  const { canceled, assets } = await launchPicker(source);
  return canceled ? null : encodeJpeg(assets[0].uri);
}
