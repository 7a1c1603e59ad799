import type { Side } from '@/src/tape/types';

import { LINE_BREAKS } from './formatTracklist';

export const MAX_TRACKLIST_LINES = 200;

export type TracklistEntry = { query: string; side?: Side };

export function parseTracklist(text: string): TracklistEntry[] {
  let entries: TracklistEntry[] = [];
  let side: Side | undefined;
  for (const line of text.split(LINE_BREAKS)) {
    if (/^side [ab]:?$/i.test(line)) {
      entries = side ? entries : [];
      side = /b/i.test(line) ? 'B' : 'A';
    } else if (line.trim() && line !== 'Made with Dearside') {
      const query = line
        .replace(/^(\d+[.)]|[•-]) |\s[([]?\d+:\d\d[)\]]?$/g, '')
        .replace(/ [-–—] |\t/g, ' ');
      entries.push(side ? { query, side } : { query });
    }
  }
  return entries;
}
