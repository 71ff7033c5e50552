import type { PhotoImportResult, PhotoService } from '../../src/services/photoService';
import { createUuid } from './createUuid';

type PhotoImportErrorCode = Extract<PhotoImportResult, { isImported: false }>['errorCode'];

/** A 32 × 24 PNG of one color. */
const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAYCAMAAACsjQ8GAAAAA1BMVEUsM1QOQHKDAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQokWNgGAWjYBQwoAEAAxgAATJlthoAAAAASUVORK5CYII=';
const PHOTO_ASPECT_RATIO = 32 / 24;

export class FakePhotoService implements PhotoService {
  /** Null simulates a cancelled picker, and a pending promise a picker that is still open. */
  pickedPhotoUri: string | null | Promise<string | null> = 'file:///picker/photo.heic';
  pendingPhotoUri: string | null = null;
  importErrorCode: PhotoImportErrorCode | null = null;
  /** `importPhoto` waits for this promise. */
  importDelay: Promise<void> = Promise.resolve();
  imageCacheClearCount = 0;
  readonly storedFilenames = new Set<string>();

  async pickPhoto(): Promise<string | null> {
    return this.pickedPhotoUri;
  }

  async getPendingPhoto(): Promise<string | null> {
    const { pendingPhotoUri } = this;
    this.pendingPhotoUri = null;
    return pendingPhotoUri;
  }

  async importPhoto(): Promise<PhotoImportResult> {
    await this.importDelay;
    if (this.importErrorCode) {
      return { isImported: false, errorCode: this.importErrorCode };
    }
    const filename = `${createUuid()}.png`;
    this.storedFilenames.add(filename);
    return { isImported: true, photo: { filename, aspectRatio: PHOTO_ASPECT_RATIO } };
  }

  hasPhoto(filename: string): boolean {
    return this.storedFilenames.has(filename);
  }

  getPhotoUri(filename: string): string {
    return `file:///documents/photos/${filename}`;
  }

  async createUploadForm(filename: string): Promise<FormData> {
    if (!this.hasPhoto(filename)) {
      throw new Error(`Photo ${filename} is not stored`);
    }
    const bytes = Uint8Array.from(atob(PHOTO_BASE64), (character) => character.charCodeAt(0));
    const form = new FormData();
    form.append('photo', new Blob([bytes], { type: 'image/png' }), filename);
    return form;
  }

  async deletePhoto(filename: string): Promise<void> {
    this.storedFilenames.delete(filename);
  }

  async clearImageCache(): Promise<void> {
    this.imageCacheClearCount += 1;
  }
}
