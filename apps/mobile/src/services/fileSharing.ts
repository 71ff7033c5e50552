export type DownloadRequest = Readonly<{
  url: string;
  headers: Record<string, string>;
  filename: string;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}>;

export type DownloadResult = Readonly<{ status: number; uri: string }>;

export interface FileSharing {
  /**
   * Streams a response to a temporary file, replacing earlier downloads. Resolves for every HTTP
   * status. Rejects when the transfer fails, is aborted, or receives nothing for 15 seconds.
   */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Opens the share sheet and resolves when it closes. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  deleteDownloads(): Promise<void>;
}
