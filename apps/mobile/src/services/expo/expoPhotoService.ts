import { MAX_PHOTO_BYTES } from '@moonline/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { logger } from '../../logger';
import type { PhotoImportResult, PhotoService } from '../photoService';
import { saveResizedJpeg } from './saveResizedJpeg';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest streams a part of this shape from the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(filename: string): File {
  return new File(getPhotoDirectory(), filename);
}

function deleteFile(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

async function pickPhoto(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return result.assets?.[0]?.uri ?? null;
}

async function getPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

async function storePhoto(sourceUri: string): Promise<PhotoImportResult> {
  // `sourceUri` is the picker's copy in the cache directory, which still has its GPS metadata.
  const { uri, width, height } = await saveResizedJpeg(sourceUri).finally(() =>
    deleteFile(new File(sourceUri)),
  );
  const jpegFile = new File(uri);
  if (jpegFile.size > MAX_PHOTO_BYTES) {
    jpegFile.delete();
    return { isImported: false, errorCode: 'photo_too_large' };
  }
  const filename = jpegFile.name;
  getPhotoDirectory().create({ idempotent: true });
  await jpegFile.move(getPhotoFile(filename));
  return { isImported: true, photo: { filename, aspectRatio: width / height } };
}

async function importPhoto(sourceUri: string): Promise<PhotoImportResult> {
  try {
    return await storePhoto(sourceUri);
  } catch (error) {
    logger.warn('Photo import failed', error);
    return { isImported: false, errorCode: 'photo_unreadable' };
  }
}

async function createUploadForm(filename: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', { uri: getPhotoFile(filename).uri, name: filename, type: 'image/jpeg' });
  return form;
}

async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const expoPhotoService: PhotoService = {
  pickPhoto,
  getPendingPhoto,
  importPhoto,
  hasPhoto: (filename) => getPhotoFile(filename).exists,
  getPhotoUri: (filename) => getPhotoFile(filename).uri,
  createUploadForm,
  deletePhoto: async (filename) => deleteFile(getPhotoFile(filename)),
  clearImageCache,
};
