import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import { listFontFamilies, renderJCardHtml, type EmbeddedFont } from '@/src/jcard/markup';
import { PAPER_SIZES } from '@/src/jcard/paper';
import type { JCardLayout } from '@/src/jcard/types';

import { getFontPath } from './getFontPath';

const POINTS_PER_INCH = 72;

export function readEmbeddedFonts(layout: JCardLayout): EmbeddedFont[] {
  return listFontFamilies(layout).map((fontFamily) => ({
    fontFamily,
    base64: readFileSync(getFontPath(fontFamily), 'base64'),
  }));
}

/** Prints the app's markup as expo-print does: once it has loaded, at a size given in points. */
export async function printJCard(
  page: Page,
  layout: JCardLayout,
  outputPath: string
): Promise<void> {
  const fonts = readEmbeddedFonts(layout);
  const { widthPt, heightPt } = PAPER_SIZES[layout.paperId];
  await page.setContent(renderJCardHtml(layout, fonts));
  await page.pdf({
    path: outputPath,
    width: `${widthPt / POINTS_PER_INCH}in`,
    height: `${heightPt / POINTS_PER_INCH}in`,
  });
}
