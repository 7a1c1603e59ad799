import { screen } from '@testing-library/react-native';

import { renderOpenTape } from '@/tests/support/renderApp';
import { findCatalogTracks } from '@/tests/support/streamingHarness';
import { getCreatedPlaylists } from '@/tests/support/testDevice';
import { pressButton } from '@/tests/support/userActions';

it.each([
  { source: 'spotify', target: 'appleMusic', targetName: 'Apple Music', exclusiveTitle: 'Riptide' },
  { source: 'appleMusic', target: 'spotify', targetName: 'Spotify', exclusiveTitle: 'Purple Rain' },
])(
  'exports a received $source tape to $target and shows the count',
  async ({ source, target, targetName, exclusiveTitle }) => {
    const tracks = await findCatalogTracks(source, ['Dreams', exclusiveTitle, 'Landslide']);
    const device = await renderOpenTape(
      { origin: 'received', tracks },
      { connectedServices: [target] }
    );

    await pressButton('Make playlist');
    await pressButton(targetName);
    await pressButton('Skip 1 missing song');
    await pressButton('Create playlist');

    expect(screen.getByText(/2 of 3 songs found/)).toBeOnTheScreen();
    expect(getCreatedPlaylists(device)).toEqual([
      { service: target, name: 'Late Night Drive', titles: ['Dreams', 'Landslide'] },
    ]);
  }
);
