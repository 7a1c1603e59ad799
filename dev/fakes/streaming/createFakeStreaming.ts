import type { Services } from '@/src/services/services';

import type { FakeNetwork } from '../fakeNetwork';
import { createFakeAppleMusicApi } from './appleMusic/fakeAppleMusicApi';
import { createFakeAppleMusicAuthorizer } from './appleMusic/fakeAppleMusicAuthorizer';
import { buildFakeDeveloperToken } from './appleMusic/fakeDeveloperToken';
import { createFakeFetch, type FakeFetch } from './fakeFetch';
import { createFaults, type FaultControls } from './faults';
import { createFakeLibrary, type FakeLibrary } from './library';
import { createFakeSpotifyApi } from './spotify/fakeSpotifyApi';
import { createFakeSpotifyAccounts, FAKE_SPOTIFY_CLIENT_ID } from './spotify/spotifyAccounts';

/** Six months, the longest that Apple allows. */
const DEVELOPER_TOKEN_LIFETIME_SECONDS = 15_777_000;

type FakeStreamingOptions = {
  network: FakeNetwork;
  /** The duration of each request. With 0, no timer is used. */
  latencyMs: number;
  /** The storefront of the Apple Music account. */
  storefront?: string;
};

export type FakeStreaming = FaultControls &
  Omit<FakeFetch, 'fetch'> &
  Pick<FakeLibrary, 'createdPlaylists'> & {
    services: Pick<Services, 'fetch' | 'config' | 'spotifyAuthorizer' | 'appleMusicAuthorizer'>;
  };

/** Creates HTTP-level fakes of Spotify and Apple Music, with one account on each. */
export function createFakeStreaming({
  network,
  latencyMs,
  storefront = 'us',
}: FakeStreamingOptions): FakeStreaming {
  const faults = createFaults();
  const library = createFakeLibrary();
  const spotifyAccounts = createFakeSpotifyAccounts(faults);
  const apis = {
    spotify: createFakeSpotifyApi(faults, library, spotifyAccounts),
    appleMusic: createFakeAppleMusicApi(faults, library, storefront),
  };
  const { fetch, ...requestRecords } = createFakeFetch({ apis, faults, network, latencyMs });

  return {
    services: {
      fetch,
      config: {
        spotifyClientId: FAKE_SPOTIFY_CLIENT_ID,
        appleDeveloperToken: buildFakeDeveloperToken(DEVELOPER_TOKEN_LIFETIME_SECONDS),
      },
      spotifyAuthorizer: spotifyAccounts.authorizer,
      appleMusicAuthorizer: createFakeAppleMusicAuthorizer(faults, network),
    },
    createdPlaylists: library.createdPlaylists,
    ...faults.controls,
    ...requestRecords,
  };
}
