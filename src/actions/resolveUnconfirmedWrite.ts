import type { PlaylistCheckpoint, StreamingClient, StreamingResult } from '@/src/streaming/types';
import { createSuccess, mapResult } from '@/src/utils/result';
import { sleepMs } from '@/src/utils/sleepMs';

async function findPlaylistId(
  client: StreamingClient,
  serialNumber: string,
  offset = 0
): Promise<StreamingResult<string | undefined>> {
  const page = await client.listPlaylists(offset);
  if (!page.ok) {
    return page;
  }
  const { items, nextOffset } = page.value;
  const playlist = items.find(({ description }) => description?.includes(serialNumber));
  return playlist || nextOffset === null
    ? createSuccess(playlist?.id)
    : findPlaylistId(client, serialNumber, nextOffset);
}

/** Returns the playlist's ID when reads show the unconfirmed write, otherwise `undefined`. */
async function findWrittenPlaylistId(
  client: StreamingClient,
  { serialNumber, playlistId, addedTrackIds }: PlaylistCheckpoint
): Promise<StreamingResult<string | undefined>> {
  if (!playlistId) {
    return findPlaylistId(client, serialNumber);
  }
  // An add request is atomic, so any item after the confirmed ones proves it. IDs are not compared,
  // because a provider can return a song under an equivalent ID.
  const page = await client.listPlaylistItems(playlistId, addedTrackIds.length);
  return mapResult(page, ({ items }) => (items.length > 0 ? playlistId : undefined));
}

/** Reads whether the provider applied `checkpoint.unconfirmedWrite`, and records the answer. */
export async function resolveUnconfirmedWrite(
  client: StreamingClient,
  { unconfirmedWrite, ...checkpoint }: PlaylistCheckpoint
): Promise<StreamingResult<PlaylistCheckpoint>> {
  if (!unconfirmedWrite) {
    return createSuccess(checkpoint);
  }
  const elapsedMs = Math.max(Date.now() - unconfirmedWrite.failedAt, 0);
  const remainingDelayMs = client.capabilities.writeVisibilityDelayMs - elapsedMs;

  let writtenPlaylistId = await findWrittenPlaylistId(client, checkpoint);
  if (writtenPlaylistId.ok && !writtenPlaylistId.value && remainingDelayMs > 0) {
    await sleepMs(remainingDelayMs);
    writtenPlaylistId = await findWrittenPlaylistId(client, checkpoint);
  }

  const addedTrackIds = [...checkpoint.addedTrackIds, ...unconfirmedWrite.trackIds];
  return mapResult(writtenPlaylistId, (playlistId) =>
    playlistId ? { ...checkpoint, playlistId, addedTrackIds } : checkpoint
  );
}
