import { randomUUID } from 'node:crypto';

import { STREAMING_SERVICES } from '@/src/tape/types';
import {
  createConnectedHarness,
  loadFullTapeTracks,
  resolveWithTimers,
} from '@/tests/support/streamingHarness';

import { createPlaylistWriter } from './createPlaylist';

const CREATE_ROUTE = /^POST .*\/playlists$/;
const ADD_ROUTE = /^POST .*\/items$/;
const WRITE_FAULTS = [
  'timeout',
  'lostResponse',
  'stalledBody',
  'serverError',
  'serverErrorAfterWrite',
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createExportHarness(service) {
  const harness = await createConnectedHarness(service);
  const tracks = await loadFullTapeTracks(service);
  const content = { name: 'Late Night Drive', description: 'Made with Dearside', tracks };
  const writer = createPlaylistWriter(harness.client, randomUUID);
  return {
    ...harness,
    content,
    writePlaylist: (overrides) => resolveWithTimers(writer({ ...content, ...overrides })),
    expectedTitles: tracks.map(({ title }) => title),
    getTitlesByPlaylist: () =>
      harness.fake.createdPlaylists.map(({ entries }) => entries.map(({ title }) => title)),
  };
}

describe.each(STREAMING_SERVICES)('createPlaylistWriter on %s', (service) => {
  it('creates a private playlist with the name and the tracks in order', async () => {
    const { fake, writePlaylist, getTitlesByPlaylist, expectedTitles } =
      await createExportHarness(service);

    await writePlaylist();

    expect(getTitlesByPlaylist()).toEqual([expectedTitles]);
    expect(fake.createdPlaylists[0]).toMatchObject({
      name: 'Late Night Drive',
      description: expect.stringMatching(/^Made with Dearside #[0-9A-F]{6}$/),
      isPublic: false,
    });
  });

  it('keeps the serial number in a long description with line breaks', async () => {
    const { fake, writePlaylist } = await createExportHarness(service);

    await writePlaylist({ name: 'Line 1\nLine 2', description: '🎵\n'.repeat(300) });

    expect(fake.createdPlaylists[0].description).toMatch(/#[0-9A-F]{6}$/);
  });

  it('creates one playlist for a double tap', async () => {
    const { writePlaylist, getTitlesByPlaylist, expectedTitles } =
      await createExportHarness(service);

    await Promise.all([writePlaylist(), writePlaylist()]);

    expect(getTitlesByPlaylist()).toEqual([expectedTitles]);
  });

  it('sends no request when called again after success', async () => {
    const { fake, writePlaylist } = await createExportHarness(service);
    const expectedResult = await writePlaylist();
    fake.clearRequests();

    expect(await writePlaylist()).toEqual(expectedResult);
    expect(fake.requests).toEqual([]);
  });

  it('adds only the occurrences that the playlist lacks', async () => {
    const { content, writePlaylist, getTitlesByPlaylist } = await createExportHarness(service);
    const [firstTrack, secondTrack] = content.tracks;
    await writePlaylist({ tracks: [firstTrack] });

    await writePlaylist({ tracks: [firstTrack, secondTrack, firstTrack] });

    expect(getTitlesByPlaylist()).toEqual([
      [firstTrack.title, secondTrack.title, firstTrack.title],
    ]);
  });

  it('creates nothing without tracks', async () => {
    const { client, content, fake } = await createExportHarness(service);

    const write = createPlaylistWriter(client, randomUUID)({ ...content, tracks: [] });

    await expect(write).rejects.toThrow('content.tracks is empty');
    expect(fake.requests).toEqual([]);
  });

  it('does not reuse an older playlist with the same name and tracks', async () => {
    const { client, content, fake, writePlaylist, getTitlesByPlaylist, expectedTitles } =
      await createExportHarness(service);
    await createPlaylistWriter(client, randomUUID)(content);
    fake.enableFault('timeout', { count: 1 });
    await writePlaylist();

    await writePlaylist();

    expect(getTitlesByPlaylist()).toEqual([expectedTitles, expectedTitles]);
  });

  it('finds a playlist with a lost response beyond the first page', async () => {
    const { client, fake, writePlaylist } = await createExportHarness(service);
    const otherPlaylist = { name: 'Other', description: '', trackIds: [] };
    await Promise.all(Array.from({ length: 120 }, () => client.createPlaylist(otherPlaylist)));
    fake.enableFault('lostResponse', { count: 1 });
    await writePlaylist();

    expect((await writePlaylist()).ok).toBe(true);
    expect(fake.createdPlaylists).toHaveLength(121);
  });
});

describe.each([
  ['appleMusic', 'create', CREATE_ROUTE],
  ['spotify', 'create', CREATE_ROUTE],
  ['spotify', 'add', ADD_ROUTE],
])('a failed %s %s request', (service, _operation, route) => {
  it.each(WRITE_FAULTS)('is not repeated automatically after the %s fault', async (faultType) => {
    const { fake, getRoutes, writePlaylist } = await createExportHarness(service);
    fake.enableFault(faultType, { route, count: 1 });

    const result = await writePlaylist();

    expect(result.ok).toBe(false);
    expect(getRoutes().filter((sentRoute) => route.test(sentRoute))).toHaveLength(1);
  });

  it.each([...WRITE_FAULTS, 'forbidden', 'rateLimited'])(
    'gives one complete playlist on a retry after the %s fault',
    async (faultType) => {
      const { fake, writePlaylist, getTitlesByPlaylist, expectedTitles } =
        await createExportHarness(service);
      fake.enableFault(faultType, { route });
      await writePlaylist();
      fake.disableFault(faultType);

      expect((await writePlaylist()).ok).toBe(true);
      expect(getTitlesByPlaylist()).toEqual([expectedTitles]);
    }
  );

  it('stays unconfirmed through a retry without a network connection', async () => {
    const { fake, network, writePlaylist, getTitlesByPlaylist, expectedTitles } =
      await createExportHarness(service);
    fake.enableFault('lostResponse', { route, count: 1 });
    await writePlaylist();
    network.setOnline(false);
    await writePlaylist();
    network.setOnline(true);

    await writePlaylist();

    expect(getTitlesByPlaylist()).toEqual([expectedTitles]);
  });
});

describe('differences between the services', () => {
  it.each([
    ['appleMusic', 1],
    ['spotify', 2],
  ])('writes to %s with a request count of %i', async (service, expectedRequestCount) => {
    const { fake, writePlaylist } = await createExportHarness(service);

    await writePlaylist();

    expect(fake.requests).toHaveLength(expectedRequestCount);
  });

  it.each([
    ['appleMusic', (id) => ['music://', `https://music.apple.com/library/playlist/${id}`]],
    ['spotify', (id) => [`spotify:playlist:${id}`, `https://open.spotify.com/playlist/${id}`]],
  ])('returns the app URL of %s before its web URL', async (service, buildExpectedUrls) => {
    const { fake, writePlaylist } = await createExportHarness(service);

    const result = await writePlaylist();

    expect(result.value.urls).toEqual(buildExpectedUrls(fake.createdPlaylists[0].id));
  });

  it('waits for a delayed Apple Music write before it creates another playlist', async () => {
    const { fake, writePlaylist, getTitlesByPlaylist, expectedTitles } =
      await createExportHarness('appleMusic');
    fake.enableFault('delayedWrite');
    fake.enableFault('serverErrorAfterWrite', { count: 1 });
    await writePlaylist();

    expect((await writePlaylist()).ok).toBe(true);
    expect(getTitlesByPlaylist()).toEqual([expectedTitles]);
  });
});
