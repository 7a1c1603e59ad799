import { resolveIncomingUrl } from '@/src/sharing/incomingUrl';

type SystemPathEvent = { path: string; initial: boolean };

/** `null` keeps the current screen, which Spotify's sign-in redirect on Android relies on. */
export function redirectSystemPath({ path, initial }: SystemPathEvent): string | null {
  return resolveIncomingUrl(path) ?? (initial ? '/' : null);
}
