import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shareTapeImage } from '@/src/actions/shareTape';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { shouldAddWatermark } from '@/src/entitlement/freeTier';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useContentWidth } from '@/src/hooks/useContentWidth';
import { useEntitlement } from '@/src/hooks/useStores';
import type { Tape } from '@/src/tape/types';

import { TapeImage } from './TapeImage';
import { useShareTask } from './useShareTask';

export function ShareImageScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const hasWatermark = shouldAddWatermark(useEntitlement());
  const width = useContentWidth();
  const { isSharing, failure, runShare } = useShareTask();
  const imageRef = useRef<View>(null);

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('share.image')} />
      <ScreenScrollView>
        <View className="self-center overflow-hidden rounded-[14px]">
          <View ref={imageRef} collapsable={false}>
            <TapeImage tape={tape} width={width} hasWatermark={hasWatermark} />
          </View>
        </View>
      </ScreenScrollView>
      <BottomBar>
        {failure && <InlineMessage message={t(`share.failures.${failure.code}`)} />}
        <Button
          icon="share"
          label={t('share.shareImage')}
          isBusy={isSharing}
          onPress={() => runShare(() => shareTapeImage(runtime, tape, imageRef))}
        />
      </BottomBar>
    </Screen>
  );
}
