import { MAX_PHOTO_EDGE_PIXELS } from '@moonline/domain';

import type { PhotoImportResult, PhotoService } from '../../src/services/photoService';
import { createUuid } from '../fakes/createUuid';
import { getSetting } from './previewSettings';

const KEY_PREFIX = 'photo.';
const JPEG_QUALITY = 0.8;

function pickPhoto(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? URL.createObjectURL(file) : null);
    };
    Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

async function renderResizedImage(sourceUri: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

async function importPhoto(sourceUri: string): Promise<PhotoImportResult> {
  await new Promise((resolve) => setTimeout(resolve, Number(getSetting('photoImportDelayMs'))));
  try {
    const canvas = await renderResizedImage(sourceUri);
    const filename = `${createUuid()}.jpg`;
    localStorage.setItem(KEY_PREFIX + filename, canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return { isImported: true, photo: { filename, aspectRatio: canvas.width / canvas.height } };
  } catch (error) {
    const isOverQuota = error instanceof DOMException && error.name === 'QuotaExceededError';
    return { isImported: false, errorCode: isOverQuota ? 'photo_too_large' : 'photo_unreadable' };
  }
}

function getPhotoUri(filename: string): string {
  return localStorage.getItem(KEY_PREFIX + filename) ?? '';
}

async function createUploadForm(filename: string): Promise<FormData> {
  const response = await fetch(getPhotoUri(filename));
  const form = new FormData();
  form.append('photo', await response.blob(), filename);
  return form;
}

/** Keeps photos as data URLs in localStorage, so that they survive a reload. */
export const browserPhotoService: PhotoService = {
  pickPhoto,
  getPendingPhoto: async () => null,
  importPhoto,
  hasPhoto: (filename) => getPhotoUri(filename) !== '',
  getPhotoUri,
  createUploadForm,
  deletePhoto: async (filename) => localStorage.removeItem(KEY_PREFIX + filename),
  // A page cannot clear the browser's HTTP cache.
  clearImageCache: async () => undefined,
};
