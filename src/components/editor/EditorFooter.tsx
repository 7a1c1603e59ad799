import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceAttribution } from '@/src/components/streaming/ServiceAttribution';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useEditTape } from '@/src/hooks/useEditTape';
import { STREAMING_SERVICES, TARGET_LENGTHS, type Tape, type TargetLength } from '@/src/tape/types';

const LENGTH_OPTIONS = ['none', ...TARGET_LENGTHS] as const;

type Props = { tape: Tape; onBalance: () => void };

export function EditorFooter({ tape, onBalance }: Props): ReactNode {
  const { t } = useTranslation();
  const editTape = useEditTape(tape.id);
  const artworkServices = STREAMING_SERVICES.filter((service) =>
    tape.tracks.some((track) => track.service === service && track.artworkUrl)
  );

  function setTargetLength(option: TargetLength | 'none'): void {
    editTape((current) => ({ ...current, targetLength: option === 'none' ? undefined : option }));
  }

  return (
    <View className="gap-4 pt-1.5">
      <View className="px-4">
        {tape.tracks.length > 0 && (
          <AppText variant="footnote" color="secondary">
            {t('editor.track.gestures')}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-x-5">
          {artworkServices.map((service) => (
            <ServiceAttribution key={service} service={service} />
          ))}
        </View>
      </View>
      <Section title={t('editor.length.title')} footer={t('editor.length.footer')}>
        <SegmentedControl
          values={LENGTH_OPTIONS}
          selectedValue={tape.targetLength ?? 'none'}
          getLabel={(option) => (option === 'none' ? t('editor.length.none') : option)}
          onChange={setTargetLength}
        />
      </Section>
      <Button
        variant="secondary"
        icon="balance"
        label={t('editor.length.balance')}
        isDisabled={tape.tracks.length < 2}
        onPress={onBalance}
      />
    </View>
  );
}
