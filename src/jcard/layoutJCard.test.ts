import { buildTape } from '@/tests/support/builders';
import {
  buildJCardLayout,
  buildMaximumTape,
  getPanelLines,
  getPanelRuns,
  getRunText,
} from '@/tests/support/jCard';

function buildNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`).join('\n');
}

async function getPrintedLines(tape) {
  return (await buildJCardLayout(tape)).textRuns.map(getRunText);
}

describe('layoutJCard', () => {
  it.each([
    [0, { sideACount: 1, linerNotes: 'For you.' }],
    [1, { sideACount: 5, sideBCount: 5, linerNotes: 'For you.' }],
    [1, { sideACount: 12, sideBCount: 12 }],
    [2, { sideACount: 12, sideBCount: 12, linerNotes: 'For you. '.repeat(100) }],
  ])('adds %i fold-outs when the content needs that many', async (expectedCount, content) => {
    const layout = await buildJCardLayout(buildTape(content));

    expect(layout.panels).toHaveLength(3 + expectedCount);
  });

  it('prints the title, To and From on the front in the label font', async () => {
    const details = { title: 'Ours', toLine: 'Sam', fromLine: 'Alex', fontId: 'pixel' };

    const layout = await buildJCardLayout(buildTape({ sideACount: 1, ...details }));

    const labelRuns = getPanelRuns(layout, 'front').filter(
      (run) => run.spans[0].fontFamily === 'VT323_400Regular'
    );
    expect(labelRuns.map(getRunText)).toEqual(['Ours', 'Sam', 'Alex']);
  });

  it('prints the title on the spine', async () => {
    const layout = await buildJCardLayout(buildTape({ sideACount: 1, title: 'Ours' }));

    expect(getPanelLines(layout, 'spine')).toContain('Ours');
  });

  it('omits the caption of an empty To line', async () => {
    const lines = await getPrintedLines(buildTape({ sideACount: 1, toLine: ' ', fromLine: 'Al' }));

    expect(lines).toContain('FROM');
    expect(lines).not.toContain('TO');
  });

  it('lists both sides with durations and runtimes, and without song notes', async () => {
    const tracks = [
      { side: 'A', title: 'One', artist: 'Ada', durationMs: 61_000, note: 'Our song' },
      { side: 'A', title: 'Two', artist: 'Bo', durationMs: 120_000 },
      { side: 'B', title: 'Three', artist: 'Cy', durationMs: 5_000 },
    ];

    const layout = await buildJCardLayout(buildTape({ tracks }));

    expect(getPanelLines(layout, 'flap').join('|')).toBe(
      'SIDE A|3:01|01|One · Ada|1:01|02|Two · Bo|2:00|SIDE B|0:05|01|Three · Cy|0:05'
    );
  });

  it('wraps a long track instead of shortening it', async () => {
    const track = { title: 'The Long Way Round (2011 Remaster)', artist: 'The Otto Marsh Quartet' };
    const tracks = ['A', 'B'].flatMap((side) => Array(12).fill({ ...track, side }));

    const lines = await getPrintedLines(
      buildTape({ tracks, linerNotes: 'Notes go. '.repeat(100) })
    );

    expect(lines.join('')).not.toContain('…');
  });

  it('shortens a very long track with an ellipsis and keeps its artist', async () => {
    const tracks = [{ title: 'Andante '.repeat(37), artist: 'Ilse Brandt' }];

    const lines = await getPrintedLines(buildTape({ tracks }));

    expect(lines).toEqual(expect.arrayContaining([expect.stringMatching(/…$/), 'Ilse Brandt']));
  });

  it('continues liner notes on the flap when the fold-outs are full', async () => {
    const tape = buildTape({ sideACount: 12, sideBCount: 12, linerNotes: buildNumberedLines(48) });

    const layout = await buildJCardLayout(tape);

    expect(getPanelLines(layout, 'firstFoldOut')).toContain('Line 1');
    expect(getPanelLines(layout, 'secondFoldOut')).toContain('Line 30');
    expect(getPanelLines(layout, 'flap')).toContain('Line 48');
  });

  it('prints line breaks as slashes when the flap is full too', async () => {
    const tape = buildTape({ sideACount: 12, sideBCount: 12, linerNotes: buildNumberedLines(60) });

    const lines = await getPrintedLines(tape);

    expect(lines.join(' ')).toContain(tape.linerNotes.replaceAll('\n', ' / '));
  });

  it.each(['W', '夜', '😀'])('prints all 1,000 characters of notes made of %s', async (text) => {
    const tape = buildMaximumTape('x', { linerNotes: text.repeat(1000) });

    const lines = await getPrintedLines(tape);

    expect(lines.join('')).toContain(tape.linerNotes);
  });

  it('aligns each paragraph of the liner notes by its own direction', async () => {
    const layout = await buildJCardLayout(buildTape({ sideACount: 1, linerNotes: 'Hi\nمرحبا!' }));

    const noteRuns = getPanelRuns(layout, 'flap').slice(-2);

    expect(noteRuns.map((run) => run.align)).toEqual(['left', 'right']);
  });

  it('draws an unknown design and font as the defaults', async () => {
    const tape = buildTape({ sideACount: 1 });

    const layout = await buildJCardLayout({ ...tape, designId: 'constructor', fontId: 'toString' });

    expect(layout).toEqual(await buildJCardLayout(tape));
  });

  it.each(['a4', 'letter'])('keeps the widest card 10 mm inside %s paper', async (paperId) => {
    const { page, drawing } = await buildJCardLayout(buildMaximumTape('W'), { paperId });

    const { x, y, height } = drawing.bounds;
    const margins = [x - page.x, y - page.y, page.y + page.height - (y + height)];
    expect(Math.min(...margins)).toBeGreaterThan(10);
  });
});
