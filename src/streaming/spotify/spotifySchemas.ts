import * as v from 'valibot';

import type { CatalogTrack } from '@/src/tape/types';

import { ARTWORK_SIZE_PX } from '../artwork';
import { createListSchema } from '../http/parseResponse';
import type { Page, Playlist, PlaylistItem, UnselectableReason } from '../types';

const ImagesSchema = v.nullish(
  createListSchema(v.object({ url: v.string(), width: v.nullish(v.number()) })),
  []
);

/** A track, an episode or a local file. */
const ItemSchema = v.object({
  id: v.nullish(v.string()),
  type: v.optional(v.string(), 'track'),
  name: v.string(),
  duration_ms: v.nullish(v.number(), 0),
  explicit: v.nullish(v.boolean()),
  is_local: v.nullish(v.boolean()),
  is_playable: v.nullish(v.boolean()),
  artists: v.nullish(createListSchema(v.object({ name: v.string() })), []),
  album: v.nullish(v.object({ name: v.nullish(v.string()), images: ImagesSchema }), {}),
  show: v.nullish(v.object({ name: v.string() })),
  external_ids: v.nullish(v.object({ isrc: v.nullish(v.string()) })),
});

type Item = v.InferOutput<typeof ItemSchema>;

/** Selects the smallest sufficient image. Spotify lists the widest first. */
function selectArtworkUrl(images: v.InferOutput<typeof ImagesSchema>): string | undefined {
  return (images.findLast(({ width }) => width && width >= ARTWORK_SIZE_PX) ?? images[0])?.url;
}

function formatArtists(item: Item): string {
  return item.show?.name ?? item.artists.map((artist) => artist.name).join(', ');
}

/** Returns `null` unless `item` is a playable catalogue track. A withdrawn one has no name. */
function convertTrack(item: Item): CatalogTrack | null {
  if (item.type !== 'track' || !item.id || !item.name || item.is_playable === false) {
    return null;
  }
  return {
    title: item.name,
    artist: formatArtists(item),
    album: item.album.name || undefined,
    explicit: item.explicit ?? undefined,
    durationMs: item.duration_ms,
    isrc: item.external_ids?.isrc || undefined,
    service: 'spotify',
    serviceTrackId: item.id,
    artworkUrl: selectArtworkUrl(item.album.images),
  };
}

function getUnselectableReason(item: Item): UnselectableReason {
  if (item.type === 'episode') {
    return 'episode';
  }
  return item.is_local ? 'localFile' : 'unavailable';
}

function convertPlaylistItem(item: Item): PlaylistItem {
  const track = convertTrack(item);
  if (track) {
    return { type: 'track', track };
  }
  const reason = getUnselectableReason(item);
  return { type: 'unselectable', title: item.name, artist: formatArtists(item), reason };
}

function createPageSchema<Value>(
  itemSchema: v.GenericSchema<unknown, Value | null>
): v.GenericSchema<unknown, Page<Value>> {
  return v.pipe(
    v.object({
      items: createListSchema(itemSchema),
      offset: v.number(),
      limit: v.number(),
      next: v.nullish(v.string()),
    }),
    v.transform(({ items, offset, limit, next }) => ({
      items,
      nextOffset: next ? offset + limit : null,
    }))
  );
}

const TrackSchema = v.pipe(ItemSchema, v.transform(convertTrack));

export const SearchResponseSchema = v.object({ tracks: createPageSchema(TrackSchema) });

/** Keeps nulls, because an entry's index identifies the requested ID. */
export const TracksResponseSchema = v.object({
  tracks: v.array(v.fallback(v.nullable(TrackSchema), null)),
});

export const PlaylistPageSchema = createPageSchema(
  v.pipe(
    v.object({
      id: v.string(),
      name: v.string(),
      description: v.nullish(v.string()),
      images: ImagesSchema,
      items: v.nullish(v.object({ total: v.number() })),
    }),
    v.transform((playlist): Playlist => ({
      id: playlist.id,
      name: playlist.name,
      description: playlist.description || undefined,
      trackCount: playlist.items?.total,
      artworkUrl: selectArtworkUrl(playlist.images),
    }))
  )
);

export const PlaylistItemPageSchema = createPageSchema(
  v.pipe(
    v.object({ is_local: v.nullish(v.boolean()), item: ItemSchema }),
    v.transform(({ item, is_local }) => convertPlaylistItem({ ...item, is_local }))
  )
);

export const CreatedPlaylistSchema = v.object({ id: v.string() });

export const TokenResponseSchema = v.object({
  access_token: v.string(),
  refresh_token: v.nullish(v.string()),
});
