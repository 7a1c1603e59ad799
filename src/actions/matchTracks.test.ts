import { STREAMING_SERVICES } from '@/src/tape/types';
import { buildCatalogTrack } from '@/tests/support/builders';
import { readJsonFixture } from '@/tests/support/fixtures';
import {
  createConnectedHarness,
  loadFullTapeTracks,
  resolveWithTimers,
  searchCatalog,
} from '@/tests/support/streamingHarness';

import { matchTracks } from './matchTracks';

afterEach(() => jest.useRealTimers());

function getMatchedIsrcs(result) {
  return result.value.map((match) => match.track?.isrc);
}

function getIsrcs(tracks) {
  return tracks.map((track) => track.isrc);
}

function removeIsrc(track) {
  return { ...track, isrc: undefined };
}

describe.each([
  { source: 'spotify', target: 'appleMusic', isrcRequestCount: 1, exclusiveSong: 'Riptide' },
  { source: 'appleMusic', target: 'spotify', isrcRequestCount: 24, exclusiveSong: 'Purple Rain' },
])('matchTracks from $source to $target', ({ source, target, isrcRequestCount, exclusiveSong }) => {
  it(`matches 24 tracks by ISRC, in order, with a request count of ${isrcRequestCount}`, async () => {
    const tracks = await loadFullTapeTracks(source);
    const { client, fake } = await createConnectedHarness(target);

    const result = await matchTracks(client, tracks);

    expect(getMatchedIsrcs(result)).toEqual(getIsrcs(tracks));
    expect(fake.requests).toHaveLength(isrcRequestCount);
  });

  it('matches 24 tracks by text search with at most 6 concurrent requests', async () => {
    const tracks = await loadFullTapeTracks(source);
    const { client, fake } = await createConnectedHarness(target);

    const result = await matchTracks(client, tracks.map(removeIsrc));

    expect(getMatchedIsrcs(result)).toEqual(getIsrcs(tracks));
    expect(fake.getMaxConcurrentRequests()).toBe(6);
  });

  it.each([
    ['an unknown', 'ZZDSD9999999', 2],
    ['a malformed', 'a,b OR c', 1],
  ])('searches by text for a track with %s ISRC', async (_label, isrc, expectedRequestCount) => {
    const [track] = await searchCatalog(source, 'teardrop');
    const { client, fake } = await createConnectedHarness(target);

    const result = await matchTracks(client, [{ ...track, isrc }]);

    expect(getMatchedIsrcs(result)).toEqual([track.isrc]);
    expect(fake.requests).toHaveLength(expectedRequestCount);
  });

  it('looks up a repeated ISRC once', async () => {
    const [track] = await searchCatalog(source, 'teardrop');
    const { client, fake } = await createConnectedHarness(target);

    const result = await matchTracks(client, [track, track]);

    expect(getMatchedIsrcs(result)).toEqual([track.isrc, track.isrc]);
    expect(fake.requests).toHaveLength(1);
  });

  it('offers a karaoke version only as a suggestion', async () => {
    const [track] = await searchCatalog(source, exclusiveSong);
    const { client } = await createConnectedHarness(target);

    const result = await matchTracks(client, [track]);

    expect(result.value).toMatchObject([
      { status: 'unmatched', suggestion: { artist: 'Singalong Studio' } },
    ]);
  });

  it.each([
    ['timeout', 'offline'],
    ['serverError', 'serverError'],
    ['invalidBody', 'serverError'],
    ['rateLimited', 'rateLimited'],
  ])('reports no track as unmatched after the %s fault', async (faultType, expectedCode) => {
    jest.useFakeTimers();
    const tracks = await loadFullTapeTracks(source);
    const { client, fake } = await createConnectedHarness(target);
    const onMatch = jest.fn();
    fake.enableFault(faultType);

    const result = await resolveWithTimers(matchTracks(client, tracks, { onMatch }));

    expect(result.error.code).toBe(expectedCode);
    expect(onMatch).not.toHaveBeenCalled();
  });

  it('looks up only the unfinished tracks on a retry after going offline midway', async () => {
    const tracks = await loadFullTapeTracks(source);
    const { client, fake, network } = await createConnectedHarness(target);
    const finishedMatches = new Map();
    const firstResult = await matchTracks(client, tracks.map(removeIsrc), {
      onMatch(index, match) {
        finishedMatches.set(index, match);
        network.setOnline(false);
      },
    });
    network.setOnline(true);
    fake.clearRequests();

    const result = await matchTracks(client, tracks.map(removeIsrc), { finishedMatches });

    expect(firstResult.error.code).toBe('offline');
    expect(getMatchedIsrcs(result)).toEqual(getIsrcs(tracks));
    expect(fake.requests).toHaveLength(18);
  });

  it('sends no further request after a failure', async () => {
    const tracks = (await loadFullTapeTracks(source)).map(removeIsrc);
    const { client, fake } = await createConnectedHarness(target);
    fake.enableFault('rateLimited', { retryAfterSeconds: 3600 });

    await matchTracks(client, tracks);

    expect(fake.requests).toHaveLength(6);
  });

  it('sends no further request after cancellation', async () => {
    const tracks = (await loadFullTapeTracks(source)).map(removeIsrc);
    const { client, fake } = await createConnectedHarness(target);
    const controller = new AbortController();

    const result = await matchTracks(client, tracks, {
      signal: controller.signal,
      onMatch: () => controller.abort(),
    });

    expect(result.error.code).toBe('cancelled');
    expect(fake.requests).toHaveLength(6);
  });
});

describe('matchTracks on the same service', () => {
  it.each(STREAMING_SERVICES)('checks 24 %s IDs in one request', async (service) => {
    const tracks = await loadFullTapeTracks(service);
    const { client, fake } = await createConnectedHarness(service);

    const result = await matchTracks(client, tracks);

    expect(result.value.map((match) => match.track)).toEqual(tracks);
    expect(fake.requests).toHaveLength(1);
  });

  it.each([
    ['spotify', '../me'],
    ['spotify', 'x'.repeat(22)],
    ['appleMusic', '1,2'],
    ['appleMusic', '1'],
  ])('continues with the ISRC for the %s ID %j', async (service, serviceTrackId) => {
    const [firstTrack, secondTrack] = await loadFullTapeTracks(service);
    const { client } = await createConnectedHarness(service);

    const result = await matchTracks(client, [{ ...firstTrack, serviceTrackId }, secondTrack]);

    expect(result.value.map((match) => match.track)).toEqual([firstTrack, secondTrack]);
  });

  it('replaces IDs from another Apple Music storefront', async () => {
    const tracks = await loadFullTapeTracks('appleMusic');
    const { client, fake } = await createConnectedHarness('appleMusic', { storefront: 'jp' });

    const result = await matchTracks(client, tracks);

    expect(getMatchedIsrcs(result)).toEqual(getIsrcs(tracks));
    expect(result.value[0].track.serviceTrackId).not.toBe(tracks[0].serviceTrackId);
    expect(fake.requests).toHaveLength(2);
  });
});

describe('matchTracks with songs that the target lacks', () => {
  it("treats Apple's empty search body as unmatched", async () => {
    const { client } = await createConnectedHarness('appleMusic');

    const result = await matchTracks(client, [buildCatalogTrack({ title: 'Unreleased' })]);

    expect(result.value).toEqual([{ status: 'unmatched' }]);
  });

  it('reports each track of ten-tracks.mixtape once, and one of them as unmatched', async () => {
    const { tracks } = readJsonFixture('ten-tracks.mixtape');
    const { client } = await createConnectedHarness('appleMusic');
    const indexesByStatus = { matched: [], unmatched: [] };

    await matchTracks(client, tracks, {
      onMatch: (index, { status }) => indexesByStatus[status].push(index),
    });

    expect(indexesByStatus).toEqual({ matched: [0, 1, 2, 3, 4, 6, 7, 8, 9], unmatched: [5] });
  });
});
