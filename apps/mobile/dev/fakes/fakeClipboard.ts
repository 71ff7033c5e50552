import type { Clipboard } from '../../src/services/clipboard';

export class FakeClipboard implements Clipboard {
  copiedText: string | null = null;

  async copyText(text: string): Promise<void> {
    this.copiedText = text;
  }
}
