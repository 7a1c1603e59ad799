import type { TrackMetadata } from './types';

const DURATION_TOLERANCE_MS = 5000;
const SAME_DURATION_TOLERANCE_MS = 500;

export function getDurationDifferenceMs(first: TrackMetadata, second: TrackMetadata): number {
  return Math.abs(first.durationMs - second.durationMs);
}

export function isWithinTolerance(first: TrackMetadata, second: TrackMetadata): boolean {
  return getDurationDifferenceMs(first, second) <= DURATION_TOLERANCE_MS;
}

export function haveSameDuration(first: TrackMetadata, second: TrackMetadata): boolean {
  return getDurationDifferenceMs(first, second) <= SAME_DURATION_TOLERANCE_MS;
}
