import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackButton } from '@/src/hooks/useBackButton';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';

import { AppText, MAX_CONTROL_FONT_SCALE } from './AppText';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  /** `back` on a stack screen, `close` on a sheet. */
  leading?: 'back' | 'close';
  trailing?: ReactNode;
  /** Returns to an earlier step of the same screen. Android's back button calls it too. */
  onStepBack?: () => void;
};

export function ScreenHeader({ title, leading = 'back', trailing, onStepBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenRouter();
  const icon = onStepBack ? 'back' : leading;
  const goBack = onStepBack ?? closeScreen;
  useBackButton(onStepBack !== undefined, goBack);

  return (
    <View collapsable={false} className="flex-row items-center gap-2.5 px-4 py-2">
      <RoundButton icon={icon} label={t(`common.${icon}`)} onPress={goBack} />
      <AppText
        role="heading"
        variant="heading"
        className="flex-1 text-center"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </AppText>
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}
