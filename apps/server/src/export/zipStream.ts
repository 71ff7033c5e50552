import { ReadableStream, TextEncoderStream, TransformStream } from 'node:stream/web';

import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';

export interface ZipArchive {
  addText(entryName: string, chunks: Iterable<string> | AsyncIterable<string>): Promise<unknown>;
  /** Stores `bytes` without compression. */
  addBytes(entryName: string, bytes: Uint8Array): Promise<unknown>;
}

/**
 * Streams the entries that `addEntries` adds, no faster than the stream is read. After a failure
 * the stream errors, so that a partial archive is never taken for a complete one.
 */
export function createZipStream(
  addEntries: (archive: ZipArchive) => Promise<void>,
  onError: (error: unknown) => void,
): ReadableStream<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const output = writable.getWriter();
  const zipWriter = new ZipWriter(new WritableStream({ write: (chunk) => output.write(chunk) }), {
    useWebWorkers: false,
  });

  async function writeArchive(): Promise<void> {
    await addEntries({
      addText: (entryName, chunks) =>
        zipWriter.add(entryName, ReadableStream.from(chunks).pipeThrough(new TextEncoderStream()), {
          zip64: false,
        }),
      addBytes: (entryName, bytes) =>
        zipWriter.add(entryName, new Uint8ArrayReader(bytes), { level: 0, dataDescriptor: false }),
    });
    await zipWriter.close();
    await output.close();
  }

  writeArchive().catch((error: unknown) => {
    onError(error);
    // The HTTP adapter prints the reason, so it must not be an error that quotes a query.
    return output.abort(new Error('ZIP stream failed'));
  });
  return readable;
}
