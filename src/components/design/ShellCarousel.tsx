import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DESIGNS, getDesign, type Design, type DesignTier } from '@/constants/designs';
import { CassetteThumbnail } from '@/src/components/cassette/CassetteThumbnail';
import { AppText, MAX_CONTROL_FONT_SCALE } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import { canChooseDesign } from '@/src/entitlement/freeTier';
import { useEntitlement } from '@/src/hooks/useStores';
import type { Tape } from '@/src/tape/types';

import { OptionCarousel } from './OptionCarousel';

type Props = { tier: DesignTier; tape: Tape; onChoose: (designId: string) => void };

export function ShellCarousel({ tier, tape, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement();

  function renderOption({ id, name }: Design): ReactNode {
    const isSelected = id === getDesign(tape.designId).id;
    const isLocked = !canChooseDesign(id, entitlement);
    return (
      <Tappable
        key={id}
        role="radio"
        aria-checked={isSelected}
        aria-label={isLocked ? t('design.lockedLabel', { name }) : name}
        className="w-[104px] gap-1"
        onPress={() => onChoose(id)}>
        <View
          className={`rounded-[10px] border-2 p-[3px] ${isSelected ? 'border-accent' : 'border-screen'}`}>
          <CassetteThumbnail
            title=""
            designId={id}
            fontId={tape.fontId}
            stripeColor={tape.stripeColor}
            width={94}
          />
        </View>
        {isLocked && (
          <View className="absolute right-0 top-0 size-6 items-center justify-center rounded-full bg-notice">
            <Icon name="lock" size={14} color="onFill" />
          </View>
        )}
        <AppText
          variant="footnote"
          color={isSelected ? 'accent' : 'primary'}
          className="text-center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {name}
        </AppText>
      </Tappable>
    );
  }

  return (
    <OptionCarousel title={t(`design.tiers.${tier}`)} gap={4}>
      {DESIGNS.filter((design) => design.tier === tier && design.available).map(renderOption)}
    </OptionCarousel>
  );
}
