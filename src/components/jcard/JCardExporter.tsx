import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ProgressCard } from '@/src/components/ui/ProgressCard';
import { COLUMN_STYLE } from '@/src/components/ui/ScreenScrollView';
import { canExportJCard, shouldAddWatermark } from '@/src/entitlement/freeTier';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useEntitlement } from '@/src/hooks/useStores';
import { layoutJCard } from '@/src/jcard/layoutJCard';
import { getDefaultPaperId } from '@/src/jcard/paper';
import type { JCardOptions } from '@/src/jcard/types';
import type { Tape } from '@/src/tape/types';

import { createJCardLabels } from './createJCardLabels';
import { ExportButtons } from './ExportButtons';
import { JCardPreview } from './JCardPreview';
import { OptionChips } from './OptionChips';
import { useJCardExport } from './useJCardExport';

export function JCardExporter({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { regionCode } = useAppRuntime().services.device;
  const entitlement = useEntitlement();
  const isLocked = !canExportJCard(entitlement);
  const [options, setOptions] = useState<JCardOptions>({
    paperId: getDefaultPaperId(regionCode),
    isInkSaving: false,
  });
  const layout = useMemo(
    () => layoutJCard(tape, options, createJCardLabels(t)),
    [tape, options, t]
  );
  const { exportState, startExport } = useJCardExport(tape, layout);

  return (
    <>
      <JCardPreview
        title={tape.title}
        layout={layout}
        hasWatermark={shouldAddWatermark(entitlement)}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={[COLUMN_STYLE, { gap: 12, paddingTop: 16 }]}>
        {exportState.status === 'failed' && (
          <InlineMessage
            message={t(`jCard.failures.${exportState.failure.code}`)}
            actions={[
              {
                label: t('common.retry'),
                onPress: () => startExport(exportState.destination),
              },
            ]}
          />
        )}
        <OptionChips options={options} onChange={setOptions} />
        <AppText variant="footnote" color="secondary">
          {t(isLocked ? 'jCard.premiumHint' : 'jCard.printHint')}
        </AppText>
      </ScrollView>
      <ExportButtons isLocked={isLocked} onExport={startExport} />
      {exportState.status === 'preparing' && <ProgressCard message={t('jCard.preparing')} />}
    </>
  );
}
