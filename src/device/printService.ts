import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintService } from '@/src/services/services';

import { getNativeErrorCode } from './nativeErrors';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printService: PrintService = {
  async createPdf({ html, widthPt, heightPt }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes integer dimensions.
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      // Android's WebView otherwise applies the system font scale.
      textZoom: 100,
    });
    return uri;
  },

  async printPdf(uri) {
    try {
      // J-Card pages are landscape. The dialog defaults to portrait, which can scale them down.
      await printAsync({ uri, orientation: 'landscape' });
    } catch (error) {
      if (getNativeErrorCode(error) !== CANCELLED_ERROR_CODE) {
        throw error;
      }
    }
  },
};
