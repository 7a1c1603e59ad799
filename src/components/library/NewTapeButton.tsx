import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import { SHADOWS } from '@/src/theme/shadows';

export function NewTapeButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + 32;

  return (
    <Tappable
      className="absolute size-[72px] items-center justify-center self-center rounded-full bg-fab"
      style={{ ...SHADOWS.floating, bottom }}
      aria-label={t('library.newTape')}
      onPress={onPress}>
      <Icon name="add" size={34} color="onFill" />
    </Tappable>
  );
}
