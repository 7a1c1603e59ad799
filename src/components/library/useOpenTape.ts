import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useShowNotice } from '@/src/hooks/useStores';
import {
  buildFileUnwrapPath,
  findLinkUnwrapPath,
  type UnwrapPath,
} from '@/src/sharing/incomingUrl';
import { captureFailure } from '@/src/utils/result';

type OpenTape = { openTapeFile(): Promise<void>; pasteTapeLink(): Promise<void> };

/** The ways to open a tape that a chat or mail app did not hand over. */
export function useOpenTape(openUnwrap: (path: UnwrapPath) => void): OpenTape {
  const { t } = useTranslation();
  const { files, clipboard } = useAppRuntime().services;
  const { runTask } = useExclusiveTask();
  const showNotice = useShowNotice();

  async function openPickedFile(): Promise<void> {
    const fileUri = await captureFailure('pickerFailed', () => files.pickFile());
    if (!fileUri.ok) {
      showNotice(t('library.openTape.pickerFailed'));
    } else if (fileUri.value) {
      openUnwrap(buildFileUnwrapPath(fileUri.value));
    }
  }

  async function openCopiedLink(): Promise<void> {
    const path = findLinkUnwrapPath(await clipboard.readText());
    if (path) {
      openUnwrap(path);
    } else {
      showNotice(t('library.openTape.noLink'));
    }
  }

  return {
    openTapeFile: () => runTask(openPickedFile),
    pasteTapeLink: () => runTask(openCopiedLink),
  };
}
