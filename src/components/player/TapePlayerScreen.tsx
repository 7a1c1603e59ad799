import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { LinerNotes } from '@/src/components/tape/LinerNotes';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { WatermarkBand } from '@/src/components/tape/WatermarkBand';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { usePinnedCassetteWidth } from '@/src/hooks/useContentWidth';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useTapeActions } from '@/src/hooks/useTapeActions';
import { getOppositeSide, getSideProgress, getSideTracks } from '@/src/tape/sides';
import { SIDES, type Side, type Tape } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

import { PlayerMenu } from './PlayerMenu';
import { PlayerTrackRow } from './PlayerTrackRow';

export function TapePlayerScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const { requestNewTape } = useTapeActions();
  const cassetteWidth = usePinnedCassetteWidth();
  const [side, setSide] = useState<Side>('A');
  const [selectedPosition, setSelectedPosition] = useState(0);
  const tracks = getSideTracks(tape, side);
  const isReceived = tape.origin === 'received';

  function flipToSide(targetSide: Side): void {
    triggerHaptic('light');
    setSide(targetSide);
    setSelectedPosition(0);
  }

  return (
    <Screen variant="grouped">
      <ScreenHeader
        title={isReceived ? tape.title : t('editor.preview')}
        trailing={<PlayerMenu tape={tape} />}
      />
      <Pressable
        role="button"
        aria-label={t('player.flip', { side: getOppositeSide(side) })}
        className="z-10 self-center pb-2 pt-1"
        onPress={() => flipToSide(getOppositeSide(side))}>
        <TapeCassette
          canFlip
          tape={tape}
          width={cassetteWidth}
          side={side}
          progress={getSideProgress(tape, side, selectedPosition)}
        />
      </Pressable>
      <ScreenScrollView>
        {tape.watermark === true && <WatermarkBand />}
        <LinerNotes tape={tape} />
        <SegmentedControl
          values={SIDES}
          selectedValue={side}
          getLabel={(option) => t('common.side', { side: option })}
          onChange={flipToSide}
        />
        <InsetSection>
          {tracks.length === 0 && <InsetRow title={t('player.emptySide')} />}
          {tracks.map((track) => (
            <PlayerTrackRow
              key={track.id}
              track={track}
              isSelected={track.position === selectedPosition}
              onSelect={() => setSelectedPosition(track.position)}
            />
          ))}
        </InsetSection>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t('playlistExport.title')}
          isDisabled={tape.tracks.length === 0}
          onPress={() => openScreen(`/tape/${tape.id}/export`)}
        />
        {isReceived && (
          <Button
            variant="plain"
            label={t('player.makeOneBack')}
            onPress={() => requestNewTape({ toLine: tape.fromLine, fromLine: tape.toLine })}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
