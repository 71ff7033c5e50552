import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../clipboard';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) {
      throw new Error('setStringAsync returned false');
    }
  },
};
