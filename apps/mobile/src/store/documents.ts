import { AppError } from '../errors';
import type { KeyValueStorage } from '../services/keyValueStorage';

/** Raise this when a stored shape changes, and migrate older documents in `readDocument`. */
const FORMAT_VERSION = 1;

// Android writes an entry over about 2 MB but cannot read it back. A code unit is up to 3 bytes.
const MAX_DOCUMENT_LENGTH = 600_000;

type StoredDocument<Data> = { version: number; data: Data };

/** Resolves to null only when `key` is absent, so that an error never passes for empty storage. */
export async function readDocument<Data>(
  storage: KeyValueStorage,
  key: string,
): Promise<Data | null> {
  try {
    const json = await storage.getItem(key);
    if (json === null) {
      return null;
    }
    const { version, data } = JSON.parse(json) as StoredDocument<Data>;
    if (version !== FORMAT_VERSION) {
      throw new RangeError(`key ${key} has version ${version}; expected ${FORMAT_VERSION}`);
    }
    return data;
  } catch (cause) {
    throw new AppError('storage_failed', { cause });
  }
}

export async function writeDocument(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<void> {
  try {
    const json = JSON.stringify({ version: FORMAT_VERSION, data });
    if (json.length > MAX_DOCUMENT_LENGTH) {
      throw new RangeError(
        `key ${key} has length ${json.length}; the limit is ${MAX_DOCUMENT_LENGTH}`,
      );
    }
    await storage.setItem(key, json);
  } catch (cause) {
    throw new AppError('storage_failed', { cause });
  }
}
