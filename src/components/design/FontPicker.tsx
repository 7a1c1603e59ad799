import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLabelFont, LABEL_FONTS } from '@/constants/labelFonts';
import { Chip } from '@/src/components/ui/Chip';

import { OptionCarousel } from './OptionCarousel';

type Props = { fontId: string; onChoose: (fontId: string) => void };

export function FontPicker({ fontId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <OptionCarousel title={t('design.labelFont')} gap={8}>
      {LABEL_FONTS.map((font) => (
        <Chip
          key={font.id}
          role="radio"
          label={t(`design.fonts.${font.id}`)}
          labelStyle={{ fontFamily: font.family, fontSize: 16 * font.sizeFactor }}
          isSelected={font === getLabelFont(fontId)}
          onPress={() => onChoose(font.id)}
        />
      ))}
    </OptionCarousel>
  );
}
