import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JCardDestination } from '@/src/actions/exportJCard';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';

type Props = { isLocked: boolean; onExport: (destination: JCardDestination) => void };

export function ExportButtons({ isLocked, onExport }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomBar>
      {isLocked ? (
        <Button icon="lock" label={t('jCard.export')} onPress={() => onExport('share')} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <View className="grow">
            <Button
              variant="secondary"
              icon="print"
              label={t('jCard.print')}
              onPress={() => onExport('print')}
            />
          </View>
          <View className="grow">
            <Button icon="share" label={t('jCard.sharePdf')} onPress={() => onExport('share')} />
          </View>
        </View>
      )}
    </BottomBar>
  );
}
