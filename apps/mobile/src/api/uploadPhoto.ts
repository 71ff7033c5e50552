import type { UploadedPhoto } from './generatedApi';
import { sendRequest, type Connection } from './httpClient';

// Android's timeout covers the whole transfer, so an upload needs more than other requests.
const UPLOAD_TIMEOUT_MS = 120_000;

type Upload = Readonly<{
  form: FormData;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}>;

/**
 * Resolves to the `photoUrl` of the upload. It bypasses RTK Query, which delays every cache
 * invalidation while any of its requests is in flight.
 */
export async function uploadPhoto(
  connection: Connection,
  { form, signal, onProgress }: Upload,
): Promise<string> {
  const result = await sendRequest<UploadedPhoto>(connection, {
    url: '/media',
    method: 'POST',
    data: form,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  if ('error' in result) {
    throw result.error;
  }
  return result.data.photoUrl;
}
