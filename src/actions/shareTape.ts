import type { RefObject } from 'react';
import type { View } from 'react-native';

import { MIXTAPE_FILE_TYPE, PNG_FILE_TYPE, TEXT_FILE_TYPE } from '@/constants/fileTypes';
import { shouldAddWatermark } from '@/src/entitlement/freeTier';
import type { FileType, OutgoingFile } from '@/src/services/services';
import { serializeMixtapeFile } from '@/src/sharing/mixtapeFile';
import { encodeShareLink } from '@/src/sharing/shareLink';
import { buildSharePayload, type SharePayload } from '@/src/sharing/sharePayload';
import type { AppRuntime } from '@/src/stores/appRuntime';
import type { Tape } from '@/src/tape/types';
import { formatTracklist } from '@/src/tracklist/formatTracklist';
import { buildFileName } from '@/src/utils/buildFileName';
import { captureFailure, type Result, type ThrownFailure } from '@/src/utils/result';

export type ShareFailure = { code: 'linkTooLong' | 'shareFailed' | 'copyFailed' };
export type ShareResult = Result<void, ShareFailure>;

/** The watermark follows the sharer's entitlement at this moment, also for a received tape. */
function buildOutgoingPayload(runtime: AppRuntime, tape: Tape): SharePayload {
  const { entitlement } = runtime.entitlementStore.getState();
  return buildSharePayload(tape, shouldAddWatermark(entitlement));
}

/** Opens the share sheet with a file that is named after the tape. */
export function shareNamedFile(
  { services }: AppRuntime,
  tape: Tape,
  type: FileType,
  content: OutgoingFile['content']
): Promise<Result<void, ThrownFailure<'shareFailed'>>> {
  const name = buildFileName(tape.title, type.extension);
  return captureFailure('shareFailed', () => services.sharing.shareFile({ name, type, content }));
}

function copyText({ services }: AppRuntime, text: string): Promise<ShareResult> {
  return captureFailure('copyFailed', () => services.clipboard.writeText(text));
}

export function shareTapeFile(runtime: AppRuntime, tape: Tape): Promise<ShareResult> {
  const text = serializeMixtapeFile(buildOutgoingPayload(runtime, tape));
  return shareNamedFile(runtime, tape, MIXTAPE_FILE_TYPE, { text });
}

export function shareTracklistText(runtime: AppRuntime, tape: Tape): Promise<ShareResult> {
  const { t } = runtime.i18n;
  const payload = buildOutgoingPayload(runtime, tape);
  const text = formatTracklist(payload, {
    sideHeadings: { A: t('common.side', { side: 'A' }), B: t('common.side', { side: 'B' }) },
    watermark: payload.watermark ? t('common.watermark') : undefined,
  });
  return shareNamedFile(runtime, tape, TEXT_FILE_TYPE, { text });
}

export async function shareTapeImage(
  runtime: AppRuntime,
  tape: Tape,
  imageView: RefObject<View | null>
): Promise<ShareResult> {
  const { sharing } = runtime.services;
  const uri = await captureFailure('shareFailed', () => sharing.captureView(imageView));
  return uri.ok ? shareNamedFile(runtime, tape, PNG_FILE_TYPE, { uri: uri.value }) : uri;
}

export async function shareTapeLink(runtime: AppRuntime, tape: Tape): Promise<ShareResult> {
  const link = encodeShareLink(buildOutgoingPayload(runtime, tape));
  if (!link.ok) {
    return link;
  }
  const message = `${runtime.i18n.t('share.instructions')}\n\n${link.value}`;
  return captureFailure('shareFailed', () => runtime.services.sharing.shareText(message));
}

export async function copyTapeLink(runtime: AppRuntime, tape: Tape): Promise<ShareResult> {
  const link = encodeShareLink(buildOutgoingPayload(runtime, tape));
  return link.ok ? copyText(runtime, link.value) : link;
}

export function copyInstructions(runtime: AppRuntime): Promise<ShareResult> {
  return copyText(runtime, runtime.i18n.t('share.instructions'));
}
