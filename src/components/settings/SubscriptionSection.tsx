import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { APP_STORE_SUBSCRIPTIONS_URL, PLAY_SUBSCRIPTIONS_URL } from '@/constants/storeUrls';
import { PurchaseOutcomeMessage } from '@/src/components/paywall/PurchaseOutcomeMessage';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { countOwnTapes, FREE_TAPE_LIMIT } from '@/src/entitlement/freeTier';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';
import { usePurchases } from '@/src/hooks/usePurchases';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useEntitlement, useTapeStore } from '@/src/hooks/useStores';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android' ? PLAY_SUBSCRIPTIONS_URL : APP_STORE_SUBSCRIPTIONS_URL;

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const openUrl = useOpenUrl();
  const { isPremium, plan, expiresAt } = useEntitlement();
  const tapeCount = useTapeStore((state) => countOwnTapes(state.tapes.values()));
  const { isBusy, outcome, restorePurchases } = usePurchases();

  function formatStatusDetail(): string | undefined {
    if (isPremium) {
      const date = expiresAt && new Date(expiresAt).toLocaleDateString();
      return date && t('settings.subscription.premiumDetail', { date });
    }
    return tapeCount > FREE_TAPE_LIMIT
      ? t('settings.subscription.overLimitDetail')
      : t('settings.subscription.freeDetail', { tapeCount, limit: FREE_TAPE_LIMIT });
  }

  return (
    <>
      <InsetSection title={t('settings.subscription.title')}>
        <InsetRow
          title={isPremium ? t('common.premium') : t('settings.subscription.free')}
          subtitle={formatStatusDetail()}
          value={plan === 'none' ? undefined : t(`paywall.plans.${plan}`)}
        />
        {!isPremium && (
          <InsetRow
            icon="premium"
            title={t('settings.subscription.upgrade')}
            accessory="chevron"
            onPress={() => openScreen('/paywall')}
          />
        )}
        <InsetRow
          icon="restore"
          title={isBusy ? t('settings.subscription.restoring') : t('settings.subscription.restore')}
          isDisabled={isBusy}
          onPress={restorePurchases}
        />
        <InsetRow
          icon="settings"
          title={t('settings.subscription.manage')}
          accessory="external"
          onPress={() => openUrl(SUBSCRIPTIONS_URL)}
        />
      </InsetSection>
      <PurchaseOutcomeMessage outcome={outcome} />
    </>
  );
}
