import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { pickPhoto } from '../../services/photoPicker';

// Stand-ins for what a browser lacks: the file system, the share sheet and system settings.

function serveDecoderLocally() {
  // Loaded here, so that a phone never evaluates the browser's barcode decoder.
  const { prepareZXingModule } = require('barcode-detector');
  const wasmUri = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;
  prepareZXingModule({ overrides: { locateFile: () => wasmUri } });
}

// A field's own border shows the focus, as on a phone.
function hideInputOutlines() {
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}

async function convertToDataUri(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

function createPhotoStorage(prefix) {
  return {
    async addPhoto(source) {
      const uri = await pickPhoto(source);
      if (!uri) return null;
      const fileName = `${randomUUID()}.jpg`;
      localStorage.setItem(prefix + fileName, await convertToDataUri(uri));
      return fileName;
    },
    getPhotoUri: (fileName) => localStorage.getItem(prefix + fileName) ?? 'data:image/jpeg,',
    listPhotos: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    deletePhoto: (fileName) => localStorage.removeItem(prefix + fileName),
    deletePickerCache: () => undefined,
  };
}

const createSnapshotFile = (key) => ({
  readText: async () => localStorage.getItem(key),
  writeText: async (text) => localStorage.setItem(key, text),
  deleteFile: () => localStorage.removeItem(key),
});

const fileSharing = {
  async shareJsonFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({
          byteCount: file.size,
          readText: () => file.text(),
          release: async () => input.remove(),
        });
      };
      input.click();
    }),
  deleteExportFiles: () => undefined,
};

export function createBrowserServices(namespace, { device }) {
  serveDecoderLocally();
  hideInputOutlines();
  return {
    photoStorage: createPhotoStorage(`file/${namespace}/photos/`),
    snapshotFile: createSnapshotFile(`file/${namespace}/snapshot`),
    fileSharing,
    device: {
      ...device,
      vibrate: async () => console.info('A phone vibrates here.'),
      shareText: async (text) => window.alert(text),
      openSettings: async () => window.alert('A phone opens its Settings here.'),
    },
  };
}
