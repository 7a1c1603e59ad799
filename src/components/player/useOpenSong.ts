import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';
import { usePreferences } from '@/src/hooks/useStores';
import { useUpdatePreferences } from '@/src/hooks/useUpdatePreferences';
import { buildSongUrl } from '@/src/streaming/songLinks';
import { STREAMING_SERVICES, type CatalogTrack, type StreamingService } from '@/src/tape/types';

/** Opens a song in the user's music app, with no sign-in. The app is asked for once. */
export function useOpenSong(): (track: CatalogTrack) => Promise<void> {
  const { t } = useTranslation();
  const { alerts, device } = useAppRuntime().services;
  const { listeningService } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const openUrl = useOpenUrl();

  async function requestListeningService(): Promise<StreamingService | null> {
    const choice = await alerts.showAlert({
      title: t('player.chooseService.title'),
      message: t('player.chooseService.message'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        ...STREAMING_SERVICES.map((id) => ({ id, label: t(`streaming.names.${id}`) })),
      ],
    });
    if (choice === null || choice === 'cancel') {
      return null;
    }
    await updatePreferences({ listeningService: choice });
    return choice;
  }

  return async (track) => {
    const service = listeningService === 'ask' ? await requestListeningService() : listeningService;
    if (service) {
      await openUrl(buildSongUrl(track, service, device.regionCode));
    }
  };
}
