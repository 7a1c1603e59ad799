import type {
  CreatePlaylistOutcome,
  PlaylistCheckpoint,
  PlaylistContent,
  PlaylistWriter,
  StreamingClient,
  StreamingFailure,
} from '@/src/streaming/types';
import type { CreateUuid } from '@/src/tape/types';
import { createSingleFlight } from '@/src/utils/createSingleFlight';
import { createFailure, createSuccess } from '@/src/utils/result';
import { truncateText } from '@/src/utils/text';

import { resolveUnconfirmedWrite } from './resolveUnconfirmedWrite';

const SERIAL_NUMBER_DIGITS = 6;
/** Keeps the serial number within Spotify's 300 characters, even after surrogate pairs. */
const MAX_DESCRIPTION_LENGTH = 140;

function createPlaylistCheckpoint(createUuid: CreateUuid): PlaylistCheckpoint {
  const digits = createUuid().slice(-SERIAL_NUMBER_DIGITS).toUpperCase();
  return { serialNumber: `#${digits}`, addedTrackIds: [] };
}

/** Subtracts one occurrence for each added ID, because a tape can hold a song twice. */
function getMissingTrackIds(content: PlaylistContent, checkpoint: PlaylistCheckpoint): string[] {
  const missingTrackIds = content.tracks.map((track) => track.serviceTrackId);
  for (const trackId of checkpoint.addedTrackIds) {
    const index = missingTrackIds.indexOf(trackId);
    if (index !== -1) {
      missingTrackIds.splice(index, 1);
    }
  }
  return missingTrackIds;
}

function buildWriteFailure(
  failure: StreamingFailure,
  checkpoint: PlaylistCheckpoint,
  trackIds: readonly string[]
): CreatePlaylistOutcome {
  const mayBeApplied = failure.code === 'offline' || failure.code === 'serverError';
  const unconfirmedWrite = mayBeApplied ? { trackIds, failedAt: Date.now() } : undefined;
  return { result: createFailure(failure), checkpoint: { ...checkpoint, unconfirmedWrite } };
}

async function addMissingTracks(
  client: StreamingClient,
  content: PlaylistContent,
  checkpoint: PlaylistCheckpoint & { playlistId: string }
): Promise<CreatePlaylistOutcome> {
  const trackIds = getMissingTrackIds(content, checkpoint);
  if (trackIds.length > 0) {
    const added = await client.addPlaylistTracks(checkpoint.playlistId, trackIds);
    if (!added.ok) {
      return buildWriteFailure(added.error, checkpoint, trackIds);
    }
  }
  return {
    result: createSuccess({ urls: client.buildPlaylistUrls(checkpoint.playlistId) }),
    checkpoint: { ...checkpoint, addedTrackIds: [...checkpoint.addedTrackIds, ...trackIds] },
  };
}

async function writeNewPlaylist(
  client: StreamingClient,
  content: PlaylistContent,
  checkpoint: PlaylistCheckpoint
): Promise<CreatePlaylistOutcome> {
  const { serialNumber } = checkpoint;
  const description = `${truncateText(content.description, MAX_DESCRIPTION_LENGTH)} ${serialNumber}`;
  const trackIds = client.capabilities.acceptsTracksOnCreate
    ? getMissingTrackIds(content, checkpoint)
    : [];
  const created = await client.createPlaylist({ name: content.name, description, trackIds });
  if (!created.ok) {
    return buildWriteFailure(created.error, checkpoint, trackIds);
  }
  const playlistId = created.value;
  return addMissingTracks(client, content, { serialNumber, playlistId, addedTrackIds: trackIds });
}

/**
 * Creates a playlist with `content`, continuing from `checkpoint`. Called again with the returned
 * checkpoint, it reuses the playlist and adds only the tracks that the playlist lacks.
 */
async function createPlaylist(
  client: StreamingClient,
  content: PlaylistContent,
  checkpoint: PlaylistCheckpoint
): Promise<CreatePlaylistOutcome> {
  if (content.tracks.length === 0) {
    throw new Error('content.tracks is empty');
  }
  const resolved = await resolveUnconfirmedWrite(client, checkpoint);
  if (!resolved.ok) {
    return { result: resolved, checkpoint };
  }
  const { playlistId } = resolved.value;
  return playlistId
    ? addMissingTracks(client, content, { ...resolved.value, playlistId })
    : writeNewPlaylist(client, content, resolved.value);
}

export function createPlaylistWriter(
  client: StreamingClient,
  createUuid: CreateUuid
): PlaylistWriter {
  let checkpoint = createPlaylistCheckpoint(createUuid);
  return createSingleFlight(async (content) => {
    const outcome = await createPlaylist(client, content, checkpoint);
    checkpoint = outcome.checkpoint;
    return outcome.result;
  });
}
