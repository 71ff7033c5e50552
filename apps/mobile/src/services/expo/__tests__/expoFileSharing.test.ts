import { File, Paths } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from '../expoFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: { FOREGROUND: 1 },
  createDownloadResumable: jest.fn(),
}));

const EXPORT_URL = 'https://api.example.com/account/export';
const HEADERS = { Authorization: 'Bearer token' };

/** Returns the controls of the native task, and the adapter's result or error as `outcome`. */
async function startDownload(overrides = {}) {
  const task = {};
  createDownloadResumable.mockImplementation((_url, fileUri, _options, onProgress) => ({
    downloadAsync: () =>
      new Promise((resolve, reject) => {
        new File(fileUri).write('archive');
        Object.assign(task, { resolve, reject, onProgress });
      }),
    cancelAsync: async () => task.resolve(null),
  }));
  const outcome = expoFileSharing
    .downloadFile({
      url: EXPORT_URL,
      headers: HEADERS,
      filename: 'export.zip',
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      ...overrides,
    })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { task, outcome };
}

async function completeDownload({ status = 200, ...overrides } = {}) {
  const { task, outcome } = await startDownload(overrides);
  task.resolve({ status });
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

test.each([200, 401, 429])('resolves with HTTP status %s', async (status) => {
  const result = await completeDownload({ status });

  expect(result).toEqual({ status, uri: new File(Paths.cache, 'downloads/export.zip').uri });
});

test('sends the request headers', async () => {
  await completeDownload();

  const [url, , { headers }] = createDownloadResumable.mock.lastCall;
  expect({ url, headers }).toEqual({ url: EXPORT_URL, headers: HEADERS });
});

test('reports the received byte count', async () => {
  const onProgress = jest.fn();
  const { task } = await startDownload({ onProgress });

  task.onProgress({ totalBytesWritten: 2048, totalBytesExpectedToWrite: -1 });

  expect(onProgress).toHaveBeenCalledWith(2048);
});

test('rejects after 15 seconds without data', async () => {
  const { outcome } = await startDownload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await outcome).message).toContain('was idle for 15000 ms');
});

test('continues past 15 seconds while data arrives', async () => {
  const { task, outcome } = await startDownload();

  await jest.advanceTimersByTimeAsync(14_000);
  task.onProgress({ totalBytesWritten: 1 });
  await jest.advanceTimersByTimeAsync(14_000);
  task.resolve({ status: 200 });

  expect((await outcome).status).toBe(200);
});

test('rejects when aborted during the transfer', async () => {
  const controller = new AbortController();
  const { outcome } = await startDownload({ signal: controller.signal });

  controller.abort();

  expect((await outcome).message).toContain('was aborted');
});

test('rejects when the signal is already aborted', async () => {
  const { outcome } = await startDownload({ signal: AbortSignal.abort() });

  expect((await outcome).message).toContain('was aborted');
});

test('deletes the partial file of a failed transfer', async () => {
  const { task, outcome } = await startDownload();

  task.reject(new Error('connection reset'));

  expect((await outcome).message).toBe('connection reset');
  expect(new File(Paths.cache, 'downloads/export.zip').exists).toBe(false);
});

test('replaces an earlier download', async () => {
  const firstDownload = await completeDownload({ filename: 'first.zip' });

  const secondDownload = await completeDownload({ filename: 'second.zip' });

  expect(new File(firstDownload.uri).exists).toBe(false);
  expect(new File(secondDownload.uri).exists).toBe(true);
});

test('deletes downloads idempotently', async () => {
  const { uri } = await completeDownload();

  await expoFileSharing.deleteDownloads();
  await expoFileSharing.deleteDownloads();

  expect(new File(uri).exists).toBe(false);
});

test('shares a file with its MIME type', async () => {
  await expoFileSharing.shareFile('file:///export.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', { mimeType: 'application/zip' });
});
