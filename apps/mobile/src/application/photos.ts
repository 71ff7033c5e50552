import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { createAuthorizationHeaders } from '../api/httpClient';
import { AppError } from '../errors';
import type { LocalPhoto } from '../services/photoService';
import type { Runtime } from '../sync/runtime';
import { runSystemPrompt } from './appLock';
import { useAppSelector, useRuntime } from './runtimeContext';
import { useSessionToken } from './session';

/** Resolves to the source URI, or null when the traveler cancels. */
export async function pickPhoto(runtime: Runtime): Promise<string | null> {
  // Android may destroy the activity while the picker is open.
  await runtime.saveState();
  return runSystemPrompt(runtime, () => runtime.services.photos.pickPhoto());
}

export async function importPhoto({ services }: Runtime, sourceUri: string): Promise<LocalPhoto> {
  const result = await services.photos.importPhoto(sourceUri);
  if (!result.isImported) {
    throw new AppError(result.errorCode);
  }
  return result.photo;
}

export function useRemotePhotoSource(photoUrl: string | null): ImageSource | null {
  const { apiUrl } = useRuntime().services.config;
  const token = useSessionToken();
  return useMemo(
    () =>
      photoUrl ? { uri: apiUrl + photoUrl, headers: createAuthorizationHeaders(token) } : null,
    [apiUrl, photoUrl, token],
  );
}

export function useLocalPhotoSource(photo: LocalPhoto | null): ImageSource | null {
  const { photos } = useRuntime().services;
  const filename = photo?.filename;
  return useMemo(
    () => (filename ? { uri: photos.getPhotoUri(filename) } : null),
    [filename, photos],
  );
}

/** Returns the progress of the current upload, if it belongs to `logId` or `logId` is omitted. */
export function useUploadFraction(logId?: string): number | null {
  return useAppSelector(({ device: { upload } }) =>
    upload && (!logId || upload.logId === logId) ? upload.fraction : null,
  );
}
