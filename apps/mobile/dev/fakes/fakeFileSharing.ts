import axios from 'axios';

import type { DownloadRequest, DownloadResult, FileSharing } from '../../src/services/fileSharing';

type DownloadedFile = Readonly<{ filename: string; bytes: Uint8Array<ArrayBuffer> }>;
export type SharedFile = DownloadedFile & Readonly<{ mimeType: string }>;

/** Downloads over the network into memory. */
export class FakeFileSharing implements FileSharing {
  readonly downloadsByUri = new Map<string, DownloadedFile>();
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly onShare?: (file: SharedFile) => void) {}

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    const { url, headers, filename, signal, onProgress } = request;
    await this.deleteDownloads();
    const response = await axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: () => true,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const uri = `file:///cache/downloads/${filename}`;
    this.downloadsByUri.set(uri, { filename, bytes: new Uint8Array(response.data) });
    return { status: response.status, uri };
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    const download = this.downloadsByUri.get(uri);
    if (!download) {
      throw new Error(`No download exists at uri ${uri}`);
    }
    const sharedFile = { ...download, mimeType };
    this.sharedFiles.push(sharedFile);
    this.onShare?.(sharedFile);
  }

  async deleteDownloads(): Promise<void> {
    this.downloadsByUri.clear();
  }
}
