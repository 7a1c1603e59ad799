import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';

import { PDF_FILE_TYPE } from '@/constants/fileTypes';
import type { OutgoingFile, Services } from '@/src/services/services';

import { browserAlerts } from './browserAlerts';
import { browserFiles } from './browserFiles';

type BrowserServices = Pick<
  Services,
  'alerts' | 'files' | 'printing' | 'secureStorage' | 'sharing'
>;

function createBlobUri(text: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([text], { type: mimeType }));
}

async function printPage(uri: string): Promise<void> {
  const printWindow = window.open(uri);
  printWindow?.addEventListener('load', () => printWindow.print());
}

async function downloadFile({ name, type, content }: OutgoingFile): Promise<void> {
  const uri = 'uri' in content ? content.uri : createBlobUri(content.text, type.mimeType);
  if (type === PDF_FILE_TYPE) {
    return printPage(uri);
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Stand-ins for the native features that a browser lacks. Sending a file downloads it. */
export function createBrowserServices(): BrowserServices {
  return {
    alerts: browserAlerts,
    files: browserFiles,
    secureStorage: AsyncStorage,
    printing: {
      // A page can make a PDF only through the print dialog, so the "PDF" here is its HTML.
      createPdf: async ({ html }) => createBlobUri(html, 'text/html'),
      printPdf: printPage,
    },
    sharing: {
      shareFile: downloadFile,
      captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
      async shareText(message) {
        await navigator.clipboard.writeText(message);
        await browserAlerts.showAlert({
          title: 'Message copied',
          message: 'A phone opens the share sheet here.',
          buttons: [{ id: 'ok', label: 'OK' }],
        });
      },
    },
  };
}
