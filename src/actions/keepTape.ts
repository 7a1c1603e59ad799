import { serializeMixtapeFile } from '@/src/sharing/mixtapeFile';
import { buildSharePayload, type SharePayload } from '@/src/sharing/sharePayload';
import type { AppRuntime } from '@/src/stores/appRuntime';
import { createTape } from '@/src/tape/createTape';
import type { Tape } from '@/src/tape/types';
import { mapResult, type Result } from '@/src/utils/result';

function serializeContent(tape: Tape): string {
  return serializeMixtapeFile(buildSharePayload(tape, false));
}

function findIdenticalTape(storedTapes: Iterable<Tape>, tape: Tape): Tape | undefined {
  const content = serializeContent(tape);
  return [...storedTapes]
    .filter((stored) => stored.origin === 'received' && stored.title === tape.title)
    .find((stored) => serializeContent(stored) === content);
}

/**
 * Stores `payload` as a received tape and returns its ID once it is written. An identical received
 * tape is reused, and recovered if it is in Recently Deleted.
 */
export async function keepTape(
  { tapeStore, sessionStore, services }: AppRuntime,
  payload: SharePayload
): Promise<Result<string, { code: 'writeFailed' }>> {
  const { tapes, saveTape, flushWrites } = tapeStore.getState();
  const receivedTape: Tape = {
    ...createTape(payload, new Date(), services.createUuid),
    origin: 'received',
    watermark: payload.watermark,
  };
  const keptTape = findIdenticalTape(tapes.values(), receivedTape) ?? receivedTape;
  saveTape({ ...keptTape, deletedAt: undefined });
  sessionStore.getState().setLibraryTab('received');
  return mapResult(await flushWrites(), () => keptTape.id);
}
