import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { IncomingTape } from '@/src/actions/openIncomingTape';
import { AppText } from '@/src/components/ui/AppText';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import type { SharePayload } from '@/src/sharing/sharePayload';

import { TapeContents } from './TapeContents';
import { useKeepTape } from './useKeepTape';
import { useUnwrapAnimation } from './useUnwrapAnimation';
import { WrappedCassette } from './WrappedCassette';

type Props = { payload: SharePayload; incomingTape: IncomingTape };

export function UnwrapContent({ payload, incomingTape }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openScreen, closeScreen } = useScreenRouter();
  const { runTask } = useExclusiveTask();
  const { progress, phase, skipAnimation } = useUnwrapAnimation();
  const isRevealed = phase === 'revealed';
  const ensureTapeKept = useKeepTape(payload, incomingTape);
  const [isKept, setIsKept] = useState(false);

  function keepAndContinue(onKept: (tapeId: string) => void): Promise<void> {
    return runTask(async () => {
      const tapeId = await ensureTapeKept();
      if (tapeId) {
        setIsKept(true);
        onKept(tapeId);
      }
    });
  }

  /** A tape that interrupted another screen returns to it. Over the Library, the tape opens. */
  function leaveUnwrap(tapeId: string): void {
    if (navigation.getState()?.routes.at(-2)?.name === 'index') {
      router.replace(`/tape/${tapeId}/player`);
    } else {
      closeScreen();
    }
  }

  return (
    <>
      <ScreenScrollView>
        <WrappedCassette payload={payload} progress={progress} phase={phase} />
        {isRevealed ? (
          <Animated.View entering={FadeIn}>
            <TapeContents payload={payload} />
          </Animated.View>
        ) : (
          <Pressable
            role="button"
            className="absolute inset-0 items-center justify-end pb-16"
            onPress={skipAnimation}>
            <AppText variant="caption" color="secondary">
              {t('unwrap.skip')}
            </AppText>
          </Pressable>
        )}
      </ScreenScrollView>
      {isRevealed && (
        <BottomBar>
          <Button
            label={t('playlistExport.title')}
            isDisabled={payload.tracks.length === 0}
            onPress={() => keepAndContinue((tapeId) => openScreen(`/tape/${tapeId}/export`))}
          />
          <Button
            variant="plain"
            label={isKept ? t('common.done') : t('unwrap.keep')}
            onPress={() => keepAndContinue(leaveUnwrap)}
          />
        </BottomBar>
      )}
    </>
  );
}
