import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TERMS_URL } from '@/constants/storeUrls';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { Spinner } from '@/src/components/ui/Spinner';
import type { PlanId } from '@/src/entitlement/types';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';
import type { PaywallPreview } from '@/src/hooks/usePremiumGate';
import { usePurchases } from '@/src/hooks/usePurchases';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useEntitlement, useIsOnline } from '@/src/hooks/useStores';

import { PlanPicker } from './PlanPicker';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseOutcomeMessage } from './PurchaseOutcomeMessage';
import { useOffers } from './useOffers';

export function PaywallScreen(preview: Partial<PaywallPreview>): ReactNode {
  const { t } = useTranslation();
  const { openScreen, closeScreen } = useScreenRouter();
  const { isPremium } = useEntitlement();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const { offers, reloadOffers } = useOffers();
  const { isBusy, outcome, purchasePlan, restorePurchases } = usePurchases();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const isPlanOffered = offers?.ok && offers.value.some((offer) => offer.planId === planId);
  const isUnavailable = offers?.ok === false && offers.error.code === 'unavailable';

  // Covers a purchase, a restore, and a pending purchase that is approved later.
  useFocusEffect(
    useCallback(() => {
      if (isPremium) {
        closeScreen();
      }
    }, [closeScreen, isPremium])
  );

  function renderStatus(): ReactNode {
    if (isUnavailable || !isOnline) {
      return <PurchaseOutcomeMessage outcome={isUnavailable ? 'unavailable' : 'offline'} />;
    }
    if (offers?.ok === false) {
      const retryAction = { label: t('common.retry'), onPress: reloadOffers };
      return (
        <PurchaseOutcomeMessage outcome={outcome ?? offers.error.code} actions={[retryAction]} />
      );
    }
    return <PurchaseOutcomeMessage outcome={outcome} />;
  }

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('paywall.title')} />
      <ScreenScrollView>
        <PremiumBenefits {...preview} />
        {/* Subscribe scrolls with the plans, so it is never in view without the price. */}
        <View className="grow justify-end gap-3">
          {!offers && <Spinner />}
          {offers?.ok && (
            <PlanPicker offers={offers.value} selectedPlanId={planId} onSelect={setPlanId} />
          )}
          {renderStatus()}
          <Button
            label={t('paywall.subscribe')}
            isBusy={isBusy}
            isDisabled={!isOnline || !isPlanOffered}
            onPress={() => purchasePlan(planId)}
          />
          {offers?.ok && (
            <AppText variant="footnote" color="secondary" className="text-center">
              {t('paywall.renewalTerms')}
            </AppText>
          )}
          <View className="flex-row flex-wrap justify-evenly">
            <Button
              variant="plain"
              label={t('paywall.restore')}
              isDisabled={isBusy || isUnavailable}
              onPress={restorePurchases}
            />
            <Button variant="plain" label={t('paywall.terms')} onPress={() => openUrl(TERMS_URL)} />
            <Button
              variant="plain"
              label={t('settings.privacy.title')}
              onPress={() => openScreen('/privacy')}
            />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
