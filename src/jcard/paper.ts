import type { Rect } from '@/src/artwork/paths';

import { convertPtToMm } from './dimensions';
import type { PaperId } from './types';

export const PAPER_IDS: readonly PaperId[] = ['a4', 'letter'];

/** Landscape sizes in whole points, since expo-print takes integers on Android. */
export const PAPER_SIZES: Record<PaperId, { widthPt: number; heightPt: number }> = {
  a4: { widthPt: 842, heightPt: 595 },
  letter: { widthPt: 792, heightPt: 612 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperId(regionCode: string): PaperId {
  return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns the page that has `trim` in its center. */
export function getPageRect(paperId: PaperId, trim: Rect): Rect {
  const width = convertPtToMm(PAPER_SIZES[paperId].widthPt);
  const height = convertPtToMm(PAPER_SIZES[paperId].heightPt);
  return { x: (trim.width - width) / 2, y: (trim.height - height) / 2, width, height };
}
