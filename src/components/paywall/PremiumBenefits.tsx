import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { usePinnedCassetteWidth } from '@/src/hooks/useContentWidth';
import type { PaywallPreview } from '@/src/hooks/usePremiumGate';
import { useTapeStore } from '@/src/hooks/useStores';

const BENEFITS = [
  { id: 'tapes', icon: 'unlimited' },
  { id: 'designs', icon: 'design' },
  { id: 'links', icon: 'link' },
  { id: 'jCards', icon: 'print' },
  { id: 'watermark', icon: 'premium' },
] as const;

const SHOWCASE_TAPE = {
  toLine: '',
  fromLine: '',
  linerNotes: '',
  designId: 'gold-foil',
  fontId: 'script',
  stripeColor: '#F7B32B',
  tracks: [],
};

/** Shows the user's tape in the locked design that they chose, or else a showcase cassette. */
export function PremiumBenefits({ tapeId, designId }: Partial<PaywallPreview>): ReactNode {
  const { t } = useTranslation();
  const width = usePinnedCassetteWidth() * 0.8;
  const userTape = useTapeStore((state) => (tapeId ? state.tapes.get(tapeId) : undefined));
  const tape =
    userTape && designId
      ? { ...userTape, designId }
      : { ...SHOWCASE_TAPE, title: t('paywall.sampleTitle') };

  return (
    <>
      <TapeCassette tape={tape} width={width} />
      <View className="max-w-full gap-2.5 self-center">
        {BENEFITS.map(({ id, icon }) => (
          <View key={id} className="flex-row items-center gap-3">
            <Icon name={icon} />
            <AppText className="shrink">{t(`paywall.benefits.${id}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}
