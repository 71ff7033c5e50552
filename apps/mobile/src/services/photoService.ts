/** A processed JPEG in the app's documents. Absolute paths change when iOS updates an app. */
export type LocalPhoto = Readonly<{ filename: string; aspectRatio: number }>;

export type PhotoImportResult =
  | Readonly<{ isImported: true; photo: LocalPhoto }>
  | Readonly<{ isImported: false; errorCode: 'photo_unreadable' | 'photo_too_large' }>;

export interface PhotoService {
  /** Opens the system picker. Resolves to the source URI, or null when the traveler cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns the URI of a photo that was picked while Android had destroyed the activity. */
  getPendingPhoto(): Promise<string | null>;
  /** Stores `sourceUri` as a JPEG of at most 1600 px and 5 MB, without metadata. */
  importPhoto(sourceUri: string): Promise<PhotoImportResult>;
  hasPhoto(filename: string): boolean;
  getPhotoUri(filename: string): string;
  /** Builds the multipart body of `POST /media`. */
  createUploadForm(filename: string): Promise<FormData>;
  /** Succeeds when the file is already absent. */
  deletePhoto(filename: string): Promise<void>;
  /** Clears the memory and disk caches of downloaded photos. */
  clearImageCache(): Promise<void>;
}
