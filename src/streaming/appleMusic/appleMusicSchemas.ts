import * as v from 'valibot';

import type { CatalogTrack } from '@/src/tape/types';

import { ARTWORK_SIZE_PX } from '../artwork';
import { createListSchema } from '../http/parseResponse';
import type { Playlist, PlaylistItem } from '../types';

export type Collection<Item> = { data: Item[]; next?: string | null };

const ArtworkUrlSchema = v.fallback(
  v.optional(
    v.pipe(
      v.object({ url: v.string() }),
      v.transform(({ url }) => url.replace(/\{[wh]\}/g, String(ARTWORK_SIZE_PX)))
    )
  ),
  undefined
);

const SongAttributesSchema = v.object({
  name: v.string(),
  artistName: v.nullish(v.string(), ''),
  albumName: v.nullish(v.string()),
  durationInMillis: v.nullish(v.number(), 0),
  isrc: v.nullish(v.string()),
  contentRating: v.nullish(v.string()),
  artwork: ArtworkUrlSchema,
  /** Present only when the song is playable. */
  playParams: v.nullish(v.object({ catalogId: v.nullish(v.string()) })),
});

/** Returns `null` when the song is not playable. */
function convertSong(
  catalogId: string,
  attributes: v.InferOutput<typeof SongAttributesSchema>
): CatalogTrack | null {
  if (!attributes.playParams) {
    return null;
  }
  return {
    title: attributes.name,
    artist: attributes.artistName,
    album: attributes.albumName || undefined,
    explicit: attributes.contentRating === 'explicit',
    durationMs: attributes.durationInMillis,
    isrc: attributes.isrc || undefined,
    service: 'appleMusic',
    serviceTrackId: catalogId,
    artworkUrl: attributes.artwork,
  };
}

const SongSchema = v.pipe(
  v.object({ id: v.string(), type: v.literal('songs'), attributes: SongAttributesSchema }),
  v.transform(({ id, attributes }) => convertSong(id, attributes))
);

/** A song, an upload or a music video in a library playlist. */
const LibraryItemSchema = v.object({
  type: v.string(),
  attributes: SongAttributesSchema,
  relationships: v.nullish(
    v.object({ catalog: v.nullish(v.object({ data: createListSchema(SongSchema) })) })
  ),
});

function convertLibraryItem({
  type,
  attributes,
  relationships,
}: v.InferOutput<typeof LibraryItemSchema>): PlaylistItem {
  const isPlayableSong = type === 'library-songs' && Boolean(attributes.playParams);
  const catalogId = isPlayableSong ? attributes.playParams?.catalogId : undefined;
  // The catalogue song is preferred because a library song has no ISRC.
  const track =
    relationships?.catalog?.data[0] ?? (catalogId && convertSong(catalogId, attributes));
  if (track) {
    return { type: 'track', track };
  }
  const reason = isPlayableSong ? 'localFile' : 'unavailable';
  return { type: 'unselectable', title: attributes.name, artist: attributes.artistName, reason };
}

function createCollectionSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item | null>
): v.GenericSchema<unknown, Collection<Item>> {
  return v.object({ data: createListSchema(itemSchema), next: v.nullish(v.string()) });
}

export const SongCollectionSchema = createCollectionSchema(SongSchema);

/** A search without results has no `songs` key. */
export const SearchResponseSchema = v.object({
  results: v.object({ songs: v.optional(SongCollectionSchema, { data: [] }) }),
});

export const IsrcResponseSchema = v.object({
  data: createListSchema(SongSchema),
  meta: v.optional(
    v.object({
      filters: v.optional(
        v.object({ isrc: v.record(v.string(), createListSchema(v.object({ id: v.string() }))) })
      ),
    })
  ),
});

export type IsrcResponse = v.InferOutput<typeof IsrcResponseSchema>;

export const PlaylistCollectionSchema = createCollectionSchema(
  v.pipe(
    v.object({
      id: v.string(),
      attributes: v.object({
        name: v.string(),
        description: v.nullish(v.object({ standard: v.nullish(v.string()) })),
        artwork: ArtworkUrlSchema,
      }),
    }),
    v.transform(({ id, attributes }): Playlist => ({
      id,
      name: attributes.name,
      description: attributes.description?.standard || undefined,
      artworkUrl: attributes.artwork,
    }))
  )
);

export const PlaylistItemCollectionSchema = createCollectionSchema(
  v.pipe(LibraryItemSchema, v.transform(convertLibraryItem))
);

/** Reads the ID from a response with one resource: a storefront or a created playlist. */
export const ResourceIdSchema = v.pipe(
  v.object({ data: v.tuple([v.object({ id: v.string() })]) }),
  v.transform(({ data }) => data[0].id)
);

export const ErrorResponseSchema = v.object({ errors: v.array(v.object({ code: v.string() })) });
