import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPlaylistWriter } from '@/src/actions/createPlaylist';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import type { CreatedPlaylist, StreamingResult } from '@/src/streaming/types';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';
import { createFailure } from '@/src/utils/result';

type PlaylistCreation = {
  /** `null` while the playlist is being written. */
  result: StreamingResult<CreatedPlaylist> | null;
  retryCreation(): void;
};

/** Creates the playlist on mount. The writer remembers it, so a retry reuses that playlist. */
export function usePlaylistCreation(
  service: StreamingService,
  name: string,
  tracks: CatalogTrack[]
): PlaylistCreation {
  const { t } = useTranslation();
  const { streaming, services, sessionStore } = useAppRuntime();
  const [writePlaylist] = useState(() =>
    createPlaylistWriter(streaming.clients[service], services.createUuid)
  );
  const [result, setResult] = useState<PlaylistCreation['result']>(null);
  const description = t('playlistExport.description');

  useEffect(() => {
    async function runWrite(): Promise<StreamingResult<CreatedPlaylist>> {
      // A failed request counts as possibly applied, which makes the retry wait for it to appear.
      return sessionStore.getState().isOnline
        ? writePlaylist({ name, description, tracks })
        : createFailure({ code: 'offline' });
    }

    if (!result) {
      void runWrite().then((writeResult) => {
        triggerHaptic(writeResult.ok ? 'success' : 'warning');
        setResult(writeResult);
      });
    }
  }, [description, name, result, sessionStore, tracks, writePlaylist]);

  return { result, retryCreation: () => setResult(null) };
}
