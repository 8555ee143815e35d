import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

export function createExpoClipboard(): Clipboard {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
