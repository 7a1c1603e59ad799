import * as v from 'valibot';

import type { KeyValueStorage } from '@/src/services/services';
import { STREAMING_SERVICES } from '@/src/tape/types';

import { readJson, writeJson, type WriteResult } from './jsonStorage';

export const APPEARANCE_MODES = ['system', 'light', 'dark'] as const;
export const REDUCED_MOTION_MODES = ['system', 'on', 'off'] as const;
export const LISTENING_SERVICE_CHOICES = ['ask', ...STREAMING_SERVICES] as const;

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = v.object({
  appearance: v.fallback(v.picklist(APPEARANCE_MODES), 'system'),
  reducedMotion: v.fallback(v.picklist(REDUCED_MOTION_MODES), 'system'),
  /** The service that a track's play button opens. */
  listeningService: v.fallback(v.picklist(LISTENING_SERVICE_CHOICES), 'ask'),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** An absent or unreadable value gives the defaults, field by field where possible. */
export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const result = await readJson(storage, PREFERENCES_KEY, preferencesSchema);
  return result.ok ? result.value : v.getFallbacks(preferencesSchema);
}

export function savePreferences(
  storage: KeyValueStorage,
  preferences: Preferences
): Promise<WriteResult> {
  return writeJson(storage, PREFERENCES_KEY, preferences);
}
