import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/src/services/services';

export const clipboardService: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
