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

export function getPageRect(paperId: PaperId): Rect {
  const { widthPt, heightPt } = PAPER_SIZES[paperId];
  return { x: 0, y: 0, width: convertPtToMm(widthPt), height: convertPtToMm(heightPt) };
}
