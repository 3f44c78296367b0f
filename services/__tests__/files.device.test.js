import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createPickerResult } from '../../test/fakeImageModules';
import { CameraPermissionError } from '../photoPicker';
import { createPhotoStorage } from '../photoStorage';
import { createSnapshotFile } from '../snapshotFile';

describe('photoStorage', () => {
  const photoStorage = createPhotoStorage('test');
  const readPhoto = async (fileName) =>
    JSON.parse(await new File(photoStorage.getPhotoUri(fileName)).text());

  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [800, 600, 800, 600],
  ])(
    'a %ix%i photo is stored as a %ix%i JPEG without location',
    async (pickedWidth, pickedHeight, width, height) => {
      launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(pickedWidth, pickedHeight));
      expect(await readPhoto(await photoStorage.addPhoto('library'))).toEqual({
        width,
        height,
        format: 'jpeg',
      });
    },
  );

  test('the picker’s copy does not stay in the cache', async () => {
    await photoStorage.addPhoto('camera');
    expect(Paths.cache.list()).toEqual([]);
  });

  test('a denied camera is told apart from other failures', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(photoStorage.addPhoto('camera')).rejects.toThrow(CameraPermissionError);
  });

  test('a photo still loads after the document directory’s path changed', async () => {
    const fileName = await photoStorage.addPhoto('library');
    const newDocumentDirectory = new Directory(Paths.cache, 'new-container');
    newDocumentDirectory.create();
    await new Directory(Paths.document, 'test').move(newDocumentDirectory);
    const documentGetter = jest
      .spyOn(Paths, 'document', 'get')
      .mockReturnValue(newDocumentDirectory);

    expect(await readPhoto(fileName)).toMatchObject({ format: 'jpeg' });
    documentGetter.mockRestore();
  });
});

describe('snapshotFile', () => {
  const snapshotFile = createSnapshotFile('test');

  test('a write replaces the file', async () => {
    await snapshotFile.writeText('old');
    await snapshotFile.writeText('new');
    expect(await snapshotFile.readText()).toBe('new');
  });

  test('a write that fails halfway leaves the previous file and no partial one', async () => {
    await snapshotFile.writeText('old');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
      this.create();
      throw new Error('No space left on device');
    });
    await expect(snapshotFile.writeText('new')).rejects.toThrow('No space');

    expect(await snapshotFile.readText()).toBe('old');
    expect(new Directory(Paths.document, 'test', 'snapshot').list()).toHaveLength(1);
  });
});
