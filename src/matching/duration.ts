import type { TrackMetadata } from './types';

export const DURATION_TOLERANCE_MS = 5000;

export function getDurationDifferenceMs(first: TrackMetadata, second: TrackMetadata): number {
  return Math.abs(first.durationMs - second.durationMs);
}
