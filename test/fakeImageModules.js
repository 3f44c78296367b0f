import { File, Paths } from 'expo-file-system';
import { createSequentialId } from './builders';

// An image file here is the JSON of `{ width, height }`, with `gps` or `format`.

function writeCacheImage(directoryName, image) {
  const file = new File(Paths.cache, directoryName, `${createSequentialId()}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(image));
  return file.uri;
}

export const createPickerResult = (width = 4000, height = 3000) => ({
  canceled: false,
  assets: [{ uri: writeCacheImage('ImagePicker', { width, height, gps: '41.9,-87.6' }) }],
});

export const imagePicker = {
  launchCameraAsync: jest.fn(async () => createPickerResult()),
  launchImageLibraryAsync: jest.fn(async () => createPickerResult()),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

function manipulate(uri) {
  let { width, height } = JSON.parse(new File(uri).textSync());
  return {
    release: jest.fn(),
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({
        uri: writeCacheImage('ImageManipulator', { width, height, format }),
      }),
    }),
  };
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
