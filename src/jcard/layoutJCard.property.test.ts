import * as fc from 'fast-check';

import { LABEL_FONTS } from '@/constants/labelFonts';
import { MAX_DURATION_MS, MAX_LENGTHS, MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { truncateText } from '@/src/utils/text';
import { buildJCardLayout, getPanelRuns, getRunText } from '@/tests/support/jCard';

const RUN_OPTIONS = { seed: 1979, numRuns: 120 };
const FOOTER_RUN_COUNT = 3;
const FRAGMENTS = [
  ...['W', 'word ', ' ', '\n', '\r\n', '\t', '\u0000', '-', '(', 'é', 'e\u0301', '<b>&'],
  ...['夜', '。', '한', 'ليل ', 'שיר', 'கொ', '😀', '👨‍👩‍👧‍👦', '🇯🇵', '1️⃣', 'W'.repeat(18)],
];

/** Half of the values are `maximum`, where the layout is under the most pressure. */
function generateCount(maximum) {
  return fc.oneof(fc.constant(maximum), fc.nat(maximum));
}

function generateText(maxLength) {
  return fc
    .tuple(fc.array(fc.constantFrom(...FRAGMENTS), { minLength: 1 }), generateCount(maxLength))
    .map(([fragments, length]) => truncateText(fragments.join('').repeat(length), length));
}

function generateSide(side) {
  const track = fc.record({
    side: fc.constant(side),
    title: generateText(MAX_LENGTHS.trackText),
    artist: generateText(MAX_LENGTHS.trackText),
    durationMs: generateCount(MAX_DURATION_MS),
  });
  return generateCount(MAX_TRACKS_PER_SIDE).chain((trackCount) =>
    fc.array(track, { minLength: trackCount, maxLength: trackCount })
  );
}

const tapeArbitrary = fc.record({
  title: generateText(MAX_LENGTHS.title),
  toLine: generateText(MAX_LENGTHS.toLine),
  fromLine: generateText(MAX_LENGTHS.fromLine),
  linerNotes: generateText(MAX_LENGTHS.linerNotes),
  designId: fc.constant('classic-black'),
  fontId: fc.constantFrom(...LABEL_FONTS.map((font) => font.id)),
  stripeColor: fc.constant('#FF5A36'),
  tracks: fc.tuple(generateSide('A'), generateSide('B')).map((sides) => sides.flat()),
});

function assertForEveryTape(assertLayout) {
  const property = fc.asyncProperty(tapeArbitrary, async (tape) =>
    assertLayout(await buildJCardLayout(tape), tape)
  );
  return fc.assert(property, RUN_OPTIONS);
}

/** Removes what wrapping may add or drop. */
function removeSeparators(text) {
  return text.replace(/[\s/\0]/g, '');
}

/** Returns the box from a run's baseline to about the height of its lower-case letters. */
function getRunBox({ x, y, width, fontSize, align, isRotated }) {
  const start = -width * { left: 0, center: 0.5, right: 1 }[align];
  const height = 0.6 * fontSize;
  return isRotated
    ? { left: x, right: x + height, top: y + start, bottom: y + start + width }
    : { left: x + start, right: x + start + width, top: y - height, bottom: y };
}

function getMargin({ left, right, top, bottom }, { x, y, width, height }) {
  return Math.min(left - x, x + width - right, top - y, y + height - bottom);
}

function areOverlapping(first, second) {
  return (
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom)
  );
}

describe('layoutJCard, for any valid tape', () => {
  it('prints the whole liner notes in order', () =>
    assertForEveryTape((layout, tape) => {
      const lines = layout.textRuns.slice(0, -FOOTER_RUN_COUNT).map(getRunText);
      const printedNotes = lines.slice(lines.indexOf('LINER NOTES') + 1).join('');

      expect(removeSeparators(printedNotes)).toContain(removeSeparators(tape.linerNotes));
    }));

  it('prints the whole title, To and From', () =>
    assertForEveryTape((layout, { title, toLine, fromLine }) => {
      const frontText = getPanelRuns(layout, 'front').map(getRunText).join('');

      expect(removeSeparators(frontText.replace(/TO|FROM|STEREO.*/g, ''))).toBe(
        removeSeparators(title + toLine + fromLine)
      );
    }));

  it('sets no type below 6 pt', () =>
    assertForEveryTape((layout) => {
      const fontSizes = layout.textRuns.map((run) => run.fontSize);

      expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual((6 * 25.4) / 72);
    }));

  it('keeps every line at least 1 mm inside its panel', () =>
    assertForEveryTape((layout) => {
      const margins = layout.panels.flatMap((panel) =>
        getPanelRuns(layout, panel.id).map((run) => getMargin(getRunBox(run), panel))
      );

      expect(margins).toHaveLength(layout.textRuns.length - FOOTER_RUN_COUNT);
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(1);
    }));

  it('prints no line over another', () =>
    assertForEveryTape((layout) => {
      const boxes = layout.textRuns.map(getRunBox);
      const overlappingBoxes = boxes.filter((box) =>
        boxes.some((otherBox) => otherBox !== box && areOverlapping(box, otherBox))
      );

      expect(overlappingBoxes).toEqual([]);
    }));
});
