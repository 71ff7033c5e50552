import { MAX_PHOTO_BYTES } from '@moonline/domain';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoService } from '../expoPhotoService';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
jest.spyOn(console, 'warn').mockImplementation();

const FILENAME = 'output.jpg';
const SOURCE_URI = new File(Paths.cache, 'picked.heic').uri;
const PICKED_RESULT = { canceled: false, assets: [{ uri: SOURCE_URI }] };
const CANCELED_RESULT = { canceled: true, assets: null };

function mockSourceImage({ width = 800, height = 400, outputByteCount = 16 } = {}) {
  new File(SOURCE_URI).write('source');
  const saveAsync = jest.fn(async () => {
    const outputFile = new File(Paths.cache, FILENAME);
    outputFile.write(new Uint8Array(outputByteCount));
    return { uri: outputFile.uri, width, height };
  });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

afterEach(() => expoPhotoService.deletePhoto(FILENAME));

test.each([
  [PICKED_RESULT, SOURCE_URI],
  [CANCELED_RESULT, null],
])('reads the picker result %j as %s', async (result, expectedUri) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  await expect(expoPhotoService.pickPhoto()).resolves.toBe(expectedUri);
});

test.each([
  [PICKED_RESULT, SOURCE_URI],
  [CANCELED_RESULT, null],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'failed' }, null],
  [null, null],
])('reads the pending result %j as %s', async (result, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(result);

  await expect(expoPhotoService.getPendingPhoto()).resolves.toBe(expectedUri);
});

test('stores an imported photo in the documents directory', async () => {
  mockSourceImage();

  const result = await expoPhotoService.importPhoto(SOURCE_URI);

  expect(result).toEqual({ isImported: true, photo: { filename: FILENAME, aspectRatio: 2 } });
  expect(expoPhotoService.hasPhoto(FILENAME)).toBe(true);
  expect(expoPhotoService.getPhotoUri(FILENAME)).toContain(Paths.document.uri);
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1600, []],
  [640, 480, []],
])('resizes a %s × %s photo with the calls %j', async (width, height, expectedCalls) => {
  const { context } = mockSourceImage({ width, height });

  await expoPhotoService.importPhoto(SOURCE_URI);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes a photo that needs no resizing', async () => {
  const { image } = mockSourceImage();

  await expoPhotoService.importPhoto(SOURCE_URI);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('deletes the picked copy, which has the original metadata', async () => {
  mockSourceImage();

  await expoPhotoService.importPhoto(SOURCE_URI);

  expect(new File(SOURCE_URI).exists).toBe(false);
});

test('refuses a photo that exceeds the size limit after compression', async () => {
  mockSourceImage({ outputByteCount: MAX_PHOTO_BYTES + 1 });

  const result = await expoPhotoService.importPhoto(SOURCE_URI);

  expect(result).toEqual({ isImported: false, errorCode: 'photo_too_large' });
  expect(Paths.cache.list()).toEqual([]);
});

test('refuses a file that cannot be decoded', async () => {
  mockSourceImage().context.renderAsync.mockRejectedValue(new Error('decoding failed'));

  const result = await expoPhotoService.importPhoto(SOURCE_URI);

  expect(result).toEqual({ isImported: false, errorCode: 'photo_unreadable' });
});

test('releases native memory when saving fails', async () => {
  const { context, image } = mockSourceImage();
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expoPhotoService.importPhoto(SOURCE_URI);

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('builds the upload part with the URI, name and type that Android requires', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await expoPhotoService.createUploadForm(FILENAME);

  const uri = expoPhotoService.getPhotoUri(FILENAME);
  expect(append).toHaveBeenCalledWith('photo', { uri, name: FILENAME, type: 'image/jpeg' });
});

test('deletes a photo idempotently', async () => {
  mockSourceImage();
  await expoPhotoService.importPhoto(SOURCE_URI);

  await expoPhotoService.deletePhoto(FILENAME);
  await expoPhotoService.deletePhoto(FILENAME);

  expect(expoPhotoService.hasPhoto(FILENAME)).toBe(false);
});

test('clears both image caches', async () => {
  await expoPhotoService.clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
