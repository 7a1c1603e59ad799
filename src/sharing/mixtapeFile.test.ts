import * as fc from 'fast-check';

import { anyTapeArbitrary, assertProperty } from '@/tests/support/arbitraries';
import { buildTape } from '@/tests/support/builders';
import { readFixture, readJsonFixture } from '@/tests/support/fixtures';

import { MAX_MIXTAPE_FILE_BYTES, parseMixtapeFile, serializeMixtapeFile } from './mixtapeFile';
import { buildSharePayload } from './sharePayload';

const PAYLOAD = readJsonFixture('ten-tracks.mixtape');
const FILE_TEXT = JSON.stringify(PAYLOAD, null, 2);

function parseText(text) {
  return parseMixtapeFile(Buffer.from(text));
}

function buildFileText(overrides) {
  return JSON.stringify({ ...PAYLOAD, ...overrides });
}

function overrideFirstTrack(overrides) {
  return { tracks: PAYLOAD.tracks.with(0, { ...PAYLOAD.tracks[0], ...overrides }) };
}

describe('parseMixtapeFile', () => {
  it.each([
    ['a byte order mark', `\uFEFF${FILE_TEXT}`],
    ['CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(PAYLOAD, null, '\t')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(PAYLOAD).reverse()))],
    ['an unknown key', buildFileText({ sentFrom: 'elsewhere' })],
    [
      'a URL on a track',
      buildFileText(overrideFirstTrack({ artworkUrl: 'https://example.com/a' })),
    ],
    [
      'null optional fields',
      buildFileText(overrideFirstTrack({ album: null, explicit: null, note: null })),
    ],
    ['a lower-case colour', buildFileText({ stripeColor: '#ff5a36' })],
    ['tracks in reverse order', buildFileText({ tracks: PAYLOAD.tracks.toReversed() })],
    [
      'gaps in the positions',
      buildFileText({
        tracks: PAYLOAD.tracks.map((track) => ({ ...track, position: track.position * 10 })),
      }),
    ],
    [
      'exactly 256 KB',
      FILE_TEXT + ' '.repeat(MAX_MIXTAPE_FILE_BYTES - Buffer.byteLength(FILE_TEXT)),
    ],
  ])('reads a file with %s as the clean file', (_name, text) => {
    expect(parseText(text).value).toEqual(PAYLOAD);
  });

  it.each([
    ['an unknown design', { designId: 'constructor' }],
    ['an unknown font', { fontId: '__proto__' }],
    ['a title of 40 emoji', { title: '🎸'.repeat(40) }],
  ])('keeps %s', (_name, overrides) => {
    expect(parseText(buildFileText(overrides)).value).toMatchObject(overrides);
  });

  it('replaces a lone surrogate with U+FFFD', () => {
    expect(parseText(buildFileText({ title: 'a\uD83Cb' })).value.title).toBe('a\uFFFDb');
  });

  it.each([
    ['an empty title', { title: '' }],
    ['a title of 41 code points', { title: 'a'.repeat(41) }],
    ['a To line of 41', { toLine: 'a'.repeat(41) }],
    ['a From line of 41', { fromLine: 'a'.repeat(41) }],
    ['liner notes of 1,001', { linerNotes: 'a'.repeat(1001) }],
    ['a design ID of 101', { designId: 'a'.repeat(101) }],
    ['markup as the colour', { stripeColor: '#FF5A36"/><script>' }],
    ['version 0', { version: 0 }],
    ['no watermark field', { watermark: undefined }],
    ['a repeated position', overrideFirstTrack({ position: 1 })],
    ['a negative position', overrideFirstTrack({ position: -1 })],
    ['an unknown side', overrideFirstTrack({ side: 'C' })],
    ['an unknown service', overrideFirstTrack({ service: 'tidal' })],
    ['a track title of 301', overrideFirstTrack({ title: 'a'.repeat(301) })],
    ['a song note of 141', overrideFirstTrack({ note: 'a'.repeat(141) })],
    ['an empty track ID', overrideFirstTrack({ serviceTrackId: '' })],
    ['a fractional duration', overrideFirstTrack({ durationMs: 1.5 })],
    ['a duration above 24 hours', overrideFirstTrack({ durationMs: 86_400_001 })],
  ])('returns damaged for %s', (_name, overrides) => {
    expect(parseText(buildFileText(overrides)).error).toEqual({ code: 'damaged' });
  });

  it.each([
    ['tooManySongs', '13 tracks on a side', readFixture('thirteen-on-side-a.mixtape')],
    ['newerVersion', 'version 2 with other fields', '{"format":"mixtape","version":2}'],
    ['tooLarge', 'more than 256 KB', FILE_TEXT + ' '.repeat(MAX_MIXTAPE_FILE_BYTES)],
    ['damaged', 'an empty file', ''],
    ['damaged', 'a file that is cut short', FILE_TEXT.slice(0, 300)],
    [
      'damaged',
      'a file that is cut inside a character',
      Buffer.from('{"title":"🎸').subarray(0, -1),
    ],
    [
      'damaged',
      'Latin-1 text',
      Buffer.from(buildFileText({ title: 'Café', tracks: [] }), 'latin1'),
    ],
    ['notATape', 'a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['notATape', 'rich text', '{\\rtf1 Hello}'],
    ['notATape', 'another JSON object', '{"name":"dearside"}'],
    ['notATape', 'JSON null', 'null'],
  ])('returns %s for %s', (code, _name, content) => {
    expect(parseText(content).error).toEqual({ code });
  });
});

describe('serializeMixtapeFile', () => {
  it('round-trips any valid tape', () => {
    assertProperty(
      fc.property(anyTapeArbitrary, fc.boolean(), (tape, watermark) => {
        const payload = buildSharePayload(tape, watermark);

        expect(parseText(serializeMixtapeFile(payload)).value).toEqual(payload);
      })
    );
  });

  it('writes no URL, local ID or date', () => {
    const tape = buildTape({ tracks: [{ artworkUrl: 'https://example.com/cover.jpg' }] });

    const text = serializeMixtapeFile(buildSharePayload(tape, false));

    expect(text).not.toMatch(
      new RegExp(`https:|${tape.id}|${tape.tracks[0].id}|${tape.createdAt}`)
    );
  });
});
