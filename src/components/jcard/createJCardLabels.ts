import type { TFunction } from 'i18next';

import type { JCardLabels } from '@/src/jcard/types';

export function createJCardLabels(t: TFunction): JCardLabels {
  return {
    to: t('jCard.card.to'),
    from: t('jCard.card.from'),
    linerNotes: t('jCard.card.linerNotes'),
    stereo: t('jCard.card.stereo'),
    minutes: t('jCard.card.minutes'),
    printScale: t('jCard.card.printScale'),
    instructions: t('jCard.card.instructions'),
    formatRulerLength: (length) => t('jCard.card.rulerLength', { length }),
    formatPaper: (paperId) => t(`jCard.paper.${paperId}`),
    formatSide: (side) => t('common.side', { side }),
    formatTrackCount: (count) => t('common.songCount', { count }),
  };
}
