import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { PAPER_IDS } from '@/src/jcard/paper';
import type { JCardOptions } from '@/src/jcard/types';

type Props = { options: JCardOptions; onChange: (options: JCardOptions) => void };

export function OptionChips({ options, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <View role="radiogroup" aria-label={t('jCard.paperSize')} className="flex-row gap-2">
        {PAPER_IDS.map((paperId) => (
          <Chip
            key={paperId}
            role="radio"
            label={t(`jCard.paper.${paperId}`)}
            isSelected={paperId === options.paperId}
            onPress={() => onChange({ ...options, paperId })}
          />
        ))}
      </View>
      <Chip
        role="checkbox"
        label={t('jCard.inkSaving')}
        isSelected={options.isInkSaving}
        onPress={() => onChange({ ...options, isInkSaving: !options.isInkSaving })}
      />
    </View>
  );
}
