import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceMark } from '@/src/components/streaming/ServiceMark';
import { StreamingFailureMessage } from '@/src/components/streaming/StreamingFailureMessage';
import { AppText, type TextColor } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useConnectionStates, useIsOnline } from '@/src/hooks/useStores';
import type { ConnectionState, StreamingFailure } from '@/src/streaming/types';
import type { StreamingService } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

const STATE_COLORS: Record<ConnectionState, TextColor> = {
  connected: 'success',
  disconnected: 'secondary',
  expired: 'destructive',
  notConfigured: 'secondary',
  developerTokenExpired: 'destructive',
};

type Props = { service: StreamingService; onConnected: () => void };

export function ServiceCard({ service, onConnected }: Props): ReactNode {
  const { t } = useTranslation();
  const { connections } = useAppRuntime().streaming;
  const state = useConnectionStates()[service];
  const isOnline = useIsOnline();
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<StreamingFailure | null>(null);
  const serviceName = t(`streaming.names.${service}`);

  async function connectService(): Promise<void> {
    if (!isOnline) {
      setFailure({ code: 'offline' });
      return;
    }
    const result = await connections.connect(service);
    if (result.ok) {
      triggerHaptic('success');
      onConnected();
    } else if (result.error.code !== 'cancelled') {
      setFailure(result.error);
    }
  }

  async function disconnectService(): Promise<void> {
    const result = await connections.disconnect(service);
    if (!result.ok) {
      setFailure(result.error);
    }
  }

  function toggleConnection(): void {
    setFailure(null);
    void runTask(state === 'connected' ? disconnectService : connectService);
  }

  return (
    <View className="gap-4 rounded-[14px] bg-cell p-4">
      <View accessible className="flex-row items-center gap-3.5">
        <ServiceMark service={service} size={44} />
        <View className="flex-1">
          <AppText variant="heading">{serviceName}</AppText>
          <AppText variant="caption" color={STATE_COLORS[state]}>
            {t(`streaming.states.${state}`)}
          </AppText>
        </View>
      </View>
      {!connections.hasLibraryAccess(service) && (
        <AppText variant="caption" color="secondary">
          {t('streaming.failures.libraryUnsupported')}
        </AppText>
      )}
      {failure && (
        <StreamingFailureMessage failure={failure} service={service} onRetry={toggleConnection} />
      )}
      {state === 'notConfigured' || state === 'developerTokenExpired' ? (
        <InlineMessage
          icon="info"
          message={t(`streaming.failures.${state}`, { service: serviceName })}
        />
      ) : (
        <Button
          label={t(`streaming.cardActions.${state}`, { service: serviceName })}
          variant={state === 'connected' ? 'destructive' : 'primary'}
          isBusy={isRunning}
          onPress={toggleConnection}
        />
      )}
    </View>
  );
}
