import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { MIXTAPE_FILE_TYPE } from '@/constants/fileTypes';

import { shareService } from './shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.useFakeTimers();

const HOUR_MS = 60 * 60 * 1000;

/** Returns the file that the share sheet received. */
async function shareFile(overrides = {}) {
  const defaults = { name: 'Mix.mixtape', type: MIXTAPE_FILE_TYPE, content: { text: '{}' } };
  await shareService.shareFile({ ...defaults, ...overrides });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('shareFile', () => {
  it('writes text to a file with the given name', async () => {
    const file = await shareFile({ name: 'Été & 夜 🎧.mixtape', content: { text: 'Für dich' } });

    expect([file.name, await file.text()]).toEqual(['Été & 夜 🎧.mixtape', 'Für dich']);
  });

  it('moves a temporary file to the given name', async () => {
    const source = new File(Paths.cache, 'temporary.pdf');
    source.write('%PDF');

    const file = await shareFile({ name: 'Mix.pdf', content: { uri: source.uri } });

    expect([file.name, await file.text()]).toEqual(['Mix.pdf', '%PDF']);
    expect(source.exists).toBe(false);
  });

  it('escapes brackets, which Android rejects in a file URI', async () => {
    const file = await shareFile({ name: 'Mix [2027].mixtape' });

    expect(file.uri).toMatch(/\/Mix%20%5B2027%5D\.mixtape$/);
  });

  it('passes the UTI and the MIME type', async () => {
    const file = await shareFile();

    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      UTI: MIXTAPE_FILE_TYPE.uti,
      mimeType: MIXTAPE_FILE_TYPE.mimeType,
    });
  });

  it('keeps a recent copy intact when another file has the same name', async () => {
    const firstFile = await shareFile({ content: { text: 'first' } });
    jest.advanceTimersByTime(HOUR_MS);

    await shareFile({ content: { text: 'second' } });

    expect(await firstFile.text()).toBe('first');
  });

  it('deletes copies older than a day', async () => {
    const firstFile = await shareFile();
    jest.advanceTimersByTime(25 * HOUR_MS);

    await shareFile();

    expect(firstFile.exists).toBe(false);
  });
});

describe('shareText', () => {
  it('opens the share sheet with the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await shareService.shareText('A tape for you');

    expect(share).toHaveBeenCalledWith({ message: 'A tape for you' });
  });
});

describe('captureView', () => {
  it.each(['/cache/view.png', 'file:///cache/view.png'])(
    'returns %s as a URI',
    async (location) => {
      captureRef.mockResolvedValue(location);

      expect(await shareService.captureView({ current: {} })).toBe('file:///cache/view.png');
    }
  );
});
