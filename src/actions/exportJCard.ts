import { PDF_FILE_TYPE } from '@/constants/fileTypes';
import { listFontFamilies, renderJCardHtml } from '@/src/jcard/markup';
import { PAPER_SIZES } from '@/src/jcard/paper';
import type { JCardLayout } from '@/src/jcard/types';
import type { Services } from '@/src/services/services';
import type { AppRuntime } from '@/src/stores/appRuntime';
import type { Tape } from '@/src/tape/types';
import { FONT_ASSETS } from '@/src/theme/fontAssets';
import { captureFailure, type Result, type ThrownFailure } from '@/src/utils/result';

import { shareNamedFile } from './shareTape';

export type JCardDestination = 'share' | 'print';
export type JCardFailure = ThrownFailure<'pdfFailed' | 'shareFailed' | 'printFailed'>;

type JCardExport = {
  tape: Tape;
  layout: JCardLayout;
  destination: JCardDestination;
  /** Called just before the share sheet or the print dialog opens. */
  onPdfCreated(): void;
};

async function createPdf({ files, printing }: Services, layout: JCardLayout): Promise<string> {
  const fonts = await Promise.all(
    listFontFamilies(layout).map(async (fontFamily) => ({
      fontFamily,
      base64: await files.readAssetBase64(FONT_ASSETS[fontFamily]),
    }))
  );
  return printing.createPdf({
    html: renderJCardHtml(layout, fonts),
    ...PAPER_SIZES[layout.paperId],
  });
}

export async function exportJCard(
  runtime: AppRuntime,
  { tape, layout, destination, onPdfCreated }: JCardExport
): Promise<Result<void, JCardFailure>> {
  const uri = await captureFailure('pdfFailed', () => createPdf(runtime.services, layout));
  if (!uri.ok) {
    return uri;
  }
  onPdfCreated();
  if (destination === 'print') {
    return captureFailure('printFailed', () => runtime.services.printing.printPdf(uri.value));
  }
  return shareNamedFile(runtime, tape, PDF_FILE_TYPE, { uri: uri.value });
}
