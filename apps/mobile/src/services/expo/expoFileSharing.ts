import { Directory, File, Paths } from 'expo-file-system';
// The current download API rejects an error response without exposing its status.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { logger } from '../../logger';
import type { DownloadRequest, DownloadResult, FileSharing } from '../fileSharing';

const IDLE_TIMEOUT_MS = 15_000;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** Writes the response body to `fileUri` and returns the HTTP status. */
async function streamResponse(request: DownloadRequest, fileUri: string): Promise<number> {
  const { url, headers, signal, onProgress } = request;
  let idleTimer = setTimeout(cancelDownload, IDLE_TIMEOUT_MS);
  const download = createDownloadResumable(
    url,
    fileUri,
    // An iOS background session waits for a connection instead of failing.
    { headers, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesWritten }) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(cancelDownload, IDLE_TIMEOUT_MS);
      onProgress(totalBytesWritten);
    },
  );

  function cancelDownload(): void {
    download.cancelAsync().catch((error: unknown) => logger.warn('cancelAsync failed', error));
  }

  signal.addEventListener('abort', cancelDownload);
  try {
    const response = signal.aborted ? null : await download.downloadAsync();
    if (!response) {
      const reason = signal.aborted ? 'was aborted' : `was idle for ${IDLE_TIMEOUT_MS} ms`;
      throw new Error(`The download of url ${url} ${reason}`);
    }
    return response.status;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', cancelDownload);
  }
}

async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  await deleteDownloads();
  const directory = getDownloadDirectory();
  directory.create();
  const { uri } = new File(directory, request.filename);
  try {
    return { status: await streamResponse(request, uri), uri };
  } catch (error) {
    await deleteDownloads();
    throw error;
  }
}

export const expoFileSharing: FileSharing = {
  downloadFile,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  deleteDownloads,
};
