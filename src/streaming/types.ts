import type { Services } from '@/src/services/services';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';
import type { Result } from '@/src/utils/result';

export type StreamingFailureCode =
  /** No response arrived: the device is offline or the request timed out. */
  | 'offline'
  /** The caller's signal was aborted, or the user closed the sign-in page. Needs no message. */
  | 'cancelled'
  | 'notConnected'
  /** The provider rejected the refresh. The user has to connect again. */
  | 'expired'
  | 'rateLimited'
  | 'forbidden'
  /** The Spotify account is not on the client ID's allowlist. */
  | 'accountNotAllowlisted'
  | 'noSubscription'
  /** The music library permission is off in system settings. */
  | 'permissionDenied'
  | 'authorizationFailed'
  /** Only an app update brings a new Apple Music developer token. */
  | 'developerTokenExpired'
  /** The build has no client ID or developer token for the service. */
  | 'notConfigured'
  /** Apple Music playlists need a user token, which only iOS provides. */
  | 'libraryUnsupported'
  /** Secure storage could not save the tokens on connect, or delete them on disconnect. */
  | 'tokenStorageFailed'
  /** A 5xx, an unexpected status, or a body that fails validation. */
  | 'serverError';

export type StreamingFailure =
  | { code: 'rateLimited'; retryAfterMs: number }
  | { code: Exclude<StreamingFailureCode, 'rateLimited'>; cause?: unknown };

export type StreamingResult<Value> = Result<Value, StreamingFailure>;

/** `nextOffset` is `null` on the last page. Null entries are dropped, so a page can be short. */
export type Page<Item> = { items: Item[]; nextOffset: number | null };

export type Playlist = {
  id: string;
  name: string;
  description?: string;
  trackCount?: number;
  artworkUrl?: string;
};

export type UnselectableReason = 'episode' | 'localFile' | 'unavailable';

export type PlaylistItem =
  | { type: 'track'; track: CatalogTrack }
  | { type: 'unselectable'; title: string; artist: string; reason: UnselectableReason };

export type NewPlaylist = { name: string; description: string; trackIds: readonly string[] };

export type ClientCapabilities = {
  maxIsrcsPerLookup: number;
  /** When false, `createPlaylist` needs empty `trackIds`, and `addPlaylistTracks` fills it. */
  acceptsTracksOnCreate: boolean;
  /** How long a successful write can stay absent from reads. */
  writeVisibilityDelayMs: number;
};

/** Each asynchronous method makes one request, apart from retries. Tracks are playable ones. */
export type StreamingClient = {
  service: StreamingService;
  capabilities: ClientCapabilities;
  searchTracks(
    query: string,
    offset: number,
    signal?: AbortSignal
  ): Promise<StreamingResult<Page<CatalogTrack>>>;
  listPlaylists(offset: number, signal?: AbortSignal): Promise<StreamingResult<Page<Playlist>>>;
  listPlaylistItems(
    playlistId: string,
    offset: number,
    signal?: AbortSignal
  ): Promise<StreamingResult<Page<PlaylistItem>>>;
  /** Takes at most 100 well-formed IDs. An unavailable ID has no entry in the result. */
  getTracksByIds(
    trackIds: readonly string[],
    signal?: AbortSignal
  ): Promise<StreamingResult<Map<string, CatalogTrack>>>;
  /** Takes at most `capabilities.maxIsrcsPerLookup` well-formed ISRCs. */
  getTracksByIsrcs(
    isrcs: readonly string[],
    signal?: AbortSignal
  ): Promise<StreamingResult<Map<string, CatalogTrack[]>>>;
  /** Returns the new playlist's ID. */
  createPlaylist(playlist: NewPlaylist): Promise<StreamingResult<string>>;
  addPlaylistTracks(
    playlistId: string,
    trackIds: readonly string[]
  ): Promise<StreamingResult<void>>;
  /** Returns the URLs for "Open in app", in the order to try them. */
  buildPlaylistUrls(playlistId: string): string[];
};

export type ConnectionState =
  'connected' | 'disconnected' | 'expired' | 'notConfigured' | 'developerTokenExpired';

export type ConnectionStates = Record<StreamingService, ConnectionState>;

export type Connections = {
  /** Returns the same object until a state changes, as `useSyncExternalStore` requires. */
  getStates(): ConnectionStates;
  /** Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Concurrent calls for one service share one sign-in. */
  connect(service: StreamingService): Promise<StreamingResult<void>>;
  disconnect(service: StreamingService): Promise<StreamingResult<void>>;
  /** Whether this device can read and create playlists on `service`, connected or not. */
  hasLibraryAccess(service: StreamingService): boolean;
};

export type StreamingServices = Pick<
  Services,
  | 'config'
  | 'device'
  | 'fetch'
  | 'spotifyAuthorizer'
  | 'appleMusicAuthorizer'
  | 'storage'
  | 'secureStorage'
>;

export type Streaming = {
  clients: Record<StreamingService, StreamingClient>;
  connections: Connections;
};

export type TrackMatch =
  { status: 'matched'; track: CatalogTrack } | { status: 'unmatched'; suggestion?: CatalogTrack };

/**
 * The last parameter of `matchTracks(client, tracks, options)` and
 * `matchTracklist(client, queries, options)`. An index refers to `tracks` or `queries`.
 */
export type MatchOptions = {
  signal?: AbortSignal;
  /** What `onMatch` reported in an earlier run. These are not looked up or reported again. */
  finishedMatches?: ReadonlyMap<number, TrackMatch>;
  /** Called once for each index, in the order of completion. */
  onMatch?: (index: number, match: TrackMatch) => void;
};

/** On success, one match for each track or query, in input order. */
export type MatchResult = StreamingResult<TrackMatch[]>;

/** `tracks` is not empty, and every track belongs to the client's service. */
export type PlaylistContent = {
  name: string;
  description: string;
  tracks: readonly CatalogTrack[];
};

/**
 * The progress of one export, which `createPlaylist(client, content, checkpoint)` takes and returns.
 * The first one comes from `createPlaylistCheckpoint(createUuid)`.
 */
export type PlaylistCheckpoint = {
  /** Appended to the description, to tell this playlist from older ones with the same name. */
  serialNumber: string;
  playlistId?: string;
  addedTrackIds: readonly string[];
  /** A failed write that the provider may have applied. `failedAt` is in epoch milliseconds. */
  unconfirmedWrite?: { trackIds: readonly string[]; failedAt: number };
};

/** `urls` are for "Open in app", in the order to try them. */
export type CreatedPlaylist = { urls: string[] };

export type CreatePlaylistOutcome = {
  result: StreamingResult<CreatedPlaylist>;
  checkpoint: PlaylistCheckpoint;
};

/**
 * Returned by `createPlaylistWriter(client, createUuid)`. It keeps the checkpoint, so every call on
 * one writer, whether a retry or a double tap, ends in the same playlist.
 */
export type PlaylistWriter = (
  content: PlaylistContent
) => Promise<StreamingResult<CreatedPlaylist>>;
