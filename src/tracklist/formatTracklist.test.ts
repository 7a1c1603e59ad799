import * as fc from 'fast-check';

import { formatTracklist } from './formatTracklist';
import { parseTracklist } from './parseTracklist';

const sideHeadings = { A: 'Side A', B: 'Side B' };
const watermark = 'Made with Dearside';

describe('formatTracklist', () => {
  it('numbers each side from 1 and ends with the watermark', () => {
    const tracks = [
      { side: 'A', artist: 'Ada Vale', title: 'Paper Moons' },
      { side: 'A', artist: 'Ada Vale', title: 'Tide' },
      { side: 'B', artist: 'Kilo Rae', title: 'Overtime' },
    ];

    const text = formatTracklist({ title: 'Drive', tracks }, { sideHeadings, watermark });

    expect(text.split('\n\n')).toEqual([
      'Drive',
      'Side A\n1. Ada Vale – Paper Moons\n2. Ada Vale – Tide',
      'Side B\n1. Kilo Rae – Overtime',
      'Made with Dearside',
    ]);
  });

  it('prints the heading of an empty side', () => {
    const text = formatTracklist({ title: 'Drive', tracks: [] }, { sideHeadings });

    expect(text).toBe('Drive\n\nSide A\n\nSide B');
  });

  it('replaces line breaks in a field with spaces', () => {
    const tracks = [{ side: 'A', artist: 'Ada\r\nVale', title: 'Paper\u2028Moons' }];

    const text = formatTracklist({ title: 'Night\nDrive', tracks }, { sideHeadings });

    expect(text).toBe('Night Drive\n\nSide A\n1. Ada Vale – Paper Moons\n\nSide B');
  });

  it('pastes back with the same songs on the same sides', () => {
    const ambiguousNames = [
      'Side B',
      '1. Intro',
      '4:44',
      'A1',
      '*Hi*',
      'a - b',
      'Title,Artist',
      watermark,
    ];
    const name = fc.oneof(
      fc.constantFrom(...ambiguousNames, '夜の駅', '🌙'),
      fc.stringMatching(/^[!-~]{1,12}( [!-~]{1,12}){0,2}$/)
    );
    const buildSide = (side) =>
      fc.array(fc.record({ side: fc.constant(side), artist: name, title: name }), {
        maxLength: 12,
      });
    const tracks = fc.tuple(buildSide('A'), buildSide('B')).map((sides) => sides.flat());
    const labelSets = fc.constantFrom({ sideHeadings }, { sideHeadings, watermark });

    fc.assert(
      fc.property(fc.record({ title: name, tracks }), labelSets, (tape, labels) => {
        expect(parseTracklist(formatTracklist(tape, labels))).toEqual(
          tape.tracks.map(({ artist, title, side }) => ({ query: `${artist} ${title}`, side }))
        );
      }),
      { seed: 1963, numRuns: 2000 }
    );
  });
});
