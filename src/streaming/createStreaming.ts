import { STREAMING_SERVICES } from '@/src/tape/types';

import { createAppleMusicProvider } from './appleMusic/appleMusicProvider';
import { createSpotifyProvider } from './spotify/spotifyProvider';
import type { ConnectionStates, Streaming, StreamingServices } from './types';

/** Loads the stored tokens. Makes no network request, and does not reject when storage fails. */
export async function createStreaming(services: StreamingServices): Promise<Streaming> {
  const listeners = new Set<() => void>();
  const [appleMusic, spotify] = await Promise.all([
    createAppleMusicProvider(services, notifyListeners),
    createSpotifyProvider(services, notifyListeners),
  ]);
  const providers = { appleMusic, spotify };
  let cachedStates = readStates();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function readStates(): ConnectionStates {
    return { appleMusic: appleMusic.getState(), spotify: spotify.getState() };
  }

  return {
    clients: { appleMusic: appleMusic.client, spotify: spotify.client },
    connections: {
      getStates() {
        // Read on each call, because the developer token can expire while the app runs.
        const states = readStates();
        if (STREAMING_SERVICES.some((service) => states[service] !== cachedStates[service])) {
          cachedStates = states;
        }
        return cachedStates;
      },
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      connect: (service) => providers[service].connect(),
      disconnect: (service) => providers[service].disconnect(),
      hasLibraryAccess: (service) => providers[service].hasLibraryAccess,
    },
  };
}
