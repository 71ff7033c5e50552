import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error(`Cannot read key ${key}: shouldFailReads is true`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.items.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.shouldFailWrites) {
      throw new Error(`Cannot write key ${key}: shouldFailWrites is true`);
    }
  }
}

export class FakeSecureStorage extends FakeKeyValueStorage {
  override async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) {
      throw new Error(
        `Invalid key ${key}: expo-secure-store allows only A-Z, a-z, 0-9, ".", "-" and "_"`,
      );
    }
    await super.setItem(key, value);
  }
}
