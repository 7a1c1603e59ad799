import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { SelectionMark } from '@/src/components/ui/SelectionMark';
import { Tappable } from '@/src/components/ui/Tappable';
import type { PlanId } from '@/src/entitlement/types';
import type { Offer } from '@/src/services/entitlementService';

type Props = { offers: Offer[]; selectedPlanId: PlanId; onSelect: (planId: PlanId) => void };

export function PlanPicker({ offers, selectedPlanId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();

  function renderOffer({ planId, displayPrice }: Offer): ReactNode {
    const isSelected = planId === selectedPlanId;
    const name = t(`paywall.plans.${planId}`);
    const price = t(`paywall.prices.${planId}`, { price: displayPrice });
    return (
      <Tappable
        key={planId}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${price}`}
        className={`flex-row items-center gap-3 rounded-[14px] border-2 bg-cell p-3.5 ${isSelected ? 'border-accent' : 'border-cell'}`}
        onPress={() => onSelect(planId)}>
        <SelectionMark isSelected={isSelected} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <AppText>{name}</AppText>
          <AppText variant="heading">{price}</AppText>
        </View>
      </Tappable>
    );
  }

  return (
    <View role="radiogroup" className="gap-2">
      {offers.map(renderOffer)}
    </View>
  );
}
