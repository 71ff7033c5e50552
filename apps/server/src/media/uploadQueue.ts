import type { FileHandle } from 'node:fs/promises';

import pLimit from 'p-limit';

import { UPLOAD_LIMIT } from '../http/bodyLimit.ts';

// The app's resized photos are well below this size.
const LARGE_UPLOAD_BYTES = 2_000_000;

// Also leaves half of Node's thread pool to other requests.
const limitUploads = pLimit(2);
const limitLargeUploads = pLimit(1);
// V8 would let 64 MB of discarded buffers accumulate before freeing them.
const idleBuffers: Buffer[] = [];

/** Passes the content of `file` to `execute`, in a buffer that is reused afterwards. */
async function runWithContent<Result>(
  file: FileHandle,
  execute: (content: Buffer) => Promise<Result>,
): Promise<Result> {
  const buffer = idleBuffers.pop() ?? Buffer.alloc(UPLOAD_LIMIT.maxSize);
  try {
    const { bytesRead } = await file.read({ buffer, position: 0 });
    return await execute(buffer.subarray(0, bytesRead));
  } finally {
    idleBuffers.push(buffer);
  }
}

/** Decoding a photo takes many times its size in memory, so two run at a time, at most one large. */
export async function queueUpload<Result>(
  bodyFile: FileHandle,
  processBody: (body: Buffer) => Promise<Result>,
): Promise<Result> {
  const { size } = await bodyFile.stat();
  const runUpload = (): Promise<Result> =>
    limitUploads(() => runWithContent(bodyFile, processBody));
  return size > LARGE_UPLOAD_BYTES ? limitLargeUploads(runUpload) : runUpload();
}
