import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage, type MessageAction } from '@/src/components/ui/InlineMessage';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useConnectionGate } from '@/src/hooks/useConnectionGate';
import type { StreamingFailure } from '@/src/streaming/types';
import type { StreamingService } from '@/src/tape/types';

type Props = { failure: StreamingFailure; service: StreamingService; onRetry: () => void };

function formatFailure(t: TFunction, failure: StreamingFailure, service: string): string {
  if (failure.code !== 'rateLimited') {
    return t(`streaming.failures.${failure.code}`, { service });
  }
  const minutes = Math.max(1, Math.ceil(failure.retryAfterMs / 60_000));
  return minutes < 60
    ? t('streaming.rateLimited.minutes', { service, count: minutes })
    : t('streaming.rateLimited.hours', { service, count: Math.ceil(minutes / 60) });
}

/** Explains a failure and offers its remedies. An expired sign-in opens Connect Services. */
export function StreamingFailureMessage({ failure, service, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useAppRuntime().services;
  const runConnectionGate = useConnectionGate();
  const serviceName = t(`streaming.names.${service}`);
  const needsConnection = failure.code === 'expired' || failure.code === 'notConnected';

  function reconnectService(): void {
    runConnectionGate(service, onRetry);
  }

  const handleLostConnection = useEffectEvent(reconnectService);
  useEffect(() => {
    if (needsConnection) {
      handleLostConnection();
    }
  }, [needsConnection]);

  function getActions(): MessageAction[] {
    const retryAction = { label: t('common.retry'), onPress: onRetry };
    switch (failure.code) {
      case 'expired':
      case 'notConnected':
        return [
          { label: t('streaming.connect', { service: serviceName }), onPress: reconnectService },
        ];
      case 'permissionDenied':
        return [
          { label: t('streaming.openSettings'), onPress: links.openSystemSettings },
          retryAction,
        ];
      case 'developerTokenExpired':
      case 'libraryUnsupported':
      case 'notConfigured':
        return [];
      default:
        return [retryAction];
    }
  }

  return (
    <InlineMessage
      icon={failure.code === 'offline' ? 'offline' : 'warning'}
      message={formatFailure(t, failure, serviceName)}
      actions={getActions()}
    />
  );
}
