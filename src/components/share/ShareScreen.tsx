import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  copyInstructions,
  copyTapeLink,
  shareTapeFile,
  shareTapeLink,
  shareTracklistText,
} from '@/src/actions/shareTape';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { COLUMN_STYLE, ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { canExportJCard, canShareLink, shouldAddWatermark } from '@/src/entitlement/freeTier';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { usePremiumGate } from '@/src/hooks/usePremiumGate';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useEntitlement } from '@/src/hooks/useStores';
import { encodeShareLink } from '@/src/sharing/shareLink';
import { buildSharePayload } from '@/src/sharing/sharePayload';
import type { Tape } from '@/src/tape/types';

import { useShareTask } from './useShareTask';

export function ShareScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const entitlement = useEntitlement();
  const runPremiumGate = usePremiumGate();
  const { openScreen } = useScreenRouter();
  const { failure, setFailure, runShare } = useShareTask();
  const isEmpty = tape.tracks.length === 0;
  const linkBadge = canShareLink(entitlement) ? undefined : t('common.premium');

  function sendLink(share: typeof shareTapeLink, successNotice?: string): void {
    // The length is checked first, so that nobody subscribes for a link that cannot be made.
    const link = encodeShareLink(buildSharePayload(tape, false));
    if (link.ok) {
      runPremiumGate(canShareLink, () => runShare(() => share(runtime, tape), successNotice));
    } else {
      setFailure(link.error);
    }
  }

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('common.share')} />
      <View className="gap-2" style={COLUMN_STYLE}>
        {isEmpty && <InlineMessage icon="info" message={t('common.emptyTape')} />}
        {failure && <InlineMessage message={t(`share.failures.${failure.code}`)} />}
      </View>
      <ScreenScrollView>
        <TapeCassette tape={tape} width={200} />
        <InsetSection title={t('share.sendTitle')}>
          <InsetRow
            icon="gift"
            title={t('share.file')}
            subtitle={t('share.fileHint')}
            isDisabled={isEmpty}
            onPress={() => runShare(() => shareTapeFile(runtime, tape))}
          />
          <InsetRow
            icon="info"
            title={t('share.copyInstructions')}
            subtitle={t('share.copyInstructionsHint')}
            isDisabled={isEmpty}
            onPress={() => runShare(() => copyInstructions(runtime), t('share.instructionsCopied'))}
          />
          <InsetRow
            icon="link"
            title={t('share.shareLink')}
            badge={linkBadge}
            isDisabled={isEmpty}
            onPress={() => sendLink(shareTapeLink)}
          />
          <InsetRow
            icon="copy"
            title={t('share.copyLink')}
            badge={linkBadge}
            isDisabled={isEmpty}
            onPress={() => sendLink(copyTapeLink, t('share.linkCopied'))}
          />
        </InsetSection>
        <InsetSection
          title={t('share.exportTitle')}
          footer={shouldAddWatermark(entitlement) ? t('share.watermarkFooter') : undefined}>
          <InsetRow
            icon="playlist"
            title={t('share.playlist')}
            accessory="chevron"
            isDisabled={isEmpty}
            onPress={() => openScreen(`/tape/${tape.id}/export`)}
          />
          <InsetRow
            icon="image"
            title={t('share.image')}
            accessory="chevron"
            isDisabled={isEmpty}
            onPress={() => openScreen(`/tape/${tape.id}/share-image`)}
          />
          <InsetRow
            icon="print"
            title={t('share.jCard')}
            badge={canExportJCard(entitlement) ? undefined : t('common.premium')}
            accessory="chevron"
            isDisabled={isEmpty}
            onPress={() => openScreen(`/tape/${tape.id}/j-card`)}
          />
          <InsetRow
            icon="text"
            title={t('share.text')}
            onPress={() => runShare(() => shareTracklistText(runtime, tape))}
          />
        </InsetSection>
      </ScreenScrollView>
    </Screen>
  );
}
