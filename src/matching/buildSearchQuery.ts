import { truncateText } from '@/src/utils/text';

import type { TrackMetadata } from './types';

export function buildSearchQuery(source: Pick<TrackMetadata, 'title' | 'artist'>): string {
  return truncateText(`${source.title} ${source.artist}`, 250);
}
