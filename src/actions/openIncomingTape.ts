import type { FileService } from '@/src/services/services';
import { MAX_MIXTAPE_FILE_BYTES, parseMixtapeFile } from '@/src/sharing/mixtapeFile';
import { decodePayloadParameter } from '@/src/sharing/shareLink';
import type { PayloadFailure, SharePayload } from '@/src/sharing/sharePayload';
import { captureFailure, createFailure, type Result } from '@/src/utils/result';

export type IncomingTape = { fileUri: string } | { payloadParameter: string };

export type OpenTapeResult = Result<SharePayload, PayloadFailure | { code: 'unreadable' }>;

async function readMixtapeFile(files: FileService, fileUri: string): Promise<OpenTapeResult> {
  const bytes = await captureFailure('unreadable', () =>
    files.readFile(fileUri, MAX_MIXTAPE_FILE_BYTES)
  );
  if (!bytes.ok) {
    return bytes;
  }
  return bytes.value ? parseMixtapeFile(bytes.value) : createFailure({ code: 'tooLarge' });
}

/**
 * Deletes the Inbox copy of a tape that was kept, discarded or rejected. Until then the copy stays,
 * because an AirDropped file exists nowhere else.
 */
export async function releaseIncomingTape(
  files: FileService,
  incomingTape: IncomingTape
): Promise<void> {
  if ('fileUri' in incomingTape) {
    await files.deleteInboxFile(incomingTape.fileUri);
  }
}

/** Reads and validates a tape. It saves nothing and makes no network request. */
export async function openIncomingTape(
  files: FileService,
  incomingTape: IncomingTape
): Promise<OpenTapeResult> {
  const result =
    'fileUri' in incomingTape
      ? await readMixtapeFile(files, incomingTape.fileUri)
      : decodePayloadParameter(incomingTape.payloadParameter);
  if (!result.ok) {
    void releaseIncomingTape(files, incomingTape);
  }
  return result;
}
