import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LABEL_FONTS } from '@/constants/labelFonts';
import { launchChromium } from '@/dev/scripts/launchChromium';
import { printJCard } from '@/dev/scripts/printJCard';
import { parseMixtapeFile } from '@/src/sharing/mixtapeFile';
import { buildTape } from '@/tests/support/builders';
import { buildJCardLayout, buildMaximumTape } from '@/tests/support/jCard';

import {
  rasterizePdf,
  readEmbeddedFontNames,
  readPdfInfo,
  readPdfText,
  readPdfWords,
} from './inspectPdf';

const PAGE_SIZES = { a4: [297, 210], letter: [279.4, 215.9] };
const EMOJI = /\p{Extended_Pictographic}/u;
const FOOTER_TEXT = /^Print at 100% · (A4|US Letter) Score .+ ones\. This ruler is 50 mm$/;

let browser;
let page;
let outputDirectory;

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'j-card-'));
  browser = await launchChromium();
  page = await browser.newPage({ offline: true });
});

afterAll(async () => {
  await browser?.close();
  rmSync(outputDirectory, { recursive: true });
});

function readFixture(name) {
  return parseMixtapeFile(readFileSync(`tests/fixtures/${name}.mixtape`)).value;
}

/** Prints `tape` and locates the card on the PDF's page by its crop and fold marks alone. */
async function printTape(tape, options) {
  const pdfPath = path.join(outputDirectory, 'card.pdf');
  await printJCard(page, await buildJCardLayout(tape, options), pdfPath);
  const raster = rasterizePdf(pdfPath);
  const findFirstStrokes = (findStrokes) =>
    findStrokes([...Array(150).keys()].find((position) => findStrokes(position).length > 0) + 1);
  const [top, bottom] = findFirstStrokes(raster.findStrokesInColumn);
  const edges = raster.findStrokesInRow(top - 4.5);
  return { pdfPath, raster, top, bottom, edges, ...readPdfInfo(pdfPath) };
}

/** Returns the box of each whole line, as the browser that printed the last card has shaped it. */
function readLineBoxes(pageWidth) {
  return page.evaluate(`[...document.querySelectorAll('text')].map((element) => {
    const scale = ${pageWidth} / document.querySelector('svg').clientWidth;
    const box = element.getBoundingClientRect();
    const edges = ['left', 'top', 'right', 'bottom'].map((edge) => [edge, box[edge] * scale]);
    return { text: element.textContent, ...Object.fromEntries(edges) };
  })`);
}

function getTextOutsidePanels(boxes, { top, bottom, edges }) {
  const isInsidePanel = (box) =>
    box.top >= top &&
    box.bottom <= bottom &&
    edges.some((edge, index) => box.left >= edge && box.right <= edges[index + 1]);
  return boxes
    .filter((box) => !isInsidePanel(box))
    .map((box) => box.text)
    .join(' ');
}

/** `closeTo` with 0 digits accepts a difference below 0.5. */
function matchWithinHalfMm(lengths) {
  return lengths.map((length) => expect.closeTo(length, 0));
}

describe.each(['a4', 'letter'])('on %s paper', (paperId) => {
  describe.each([
    ['a 1-track tape', buildTape({ sideACount: 1 }), [25.4, 12.7, 65.1]],
    ['a 10-track tape', readFixture('ten-tracks'), [25.4, 12.7, 65.1, 63.5]],
    ['a full tape', readFixture('full-tape'), [25.4, 12.7, 65.1, 63.5, 61.5]],
  ])('%s', (_, tape, expectedPanelWidths) => {
    let card;

    beforeAll(async () => {
      card = await printTape(tape, { paperId });
    });

    it('prints on one page', () => {
      expect(card.pageCount).toBe(1);
    });

    it('has the size of the paper', () => {
      expect(card.pageSize).toEqual(matchWithinHalfMm(PAGE_SIZES[paperId]));
    });

    it('marks panels of true size', () => {
      const panelWidths = card.edges.slice(1).map((edge, index) => edge - card.edges[index]);

      expect(panelWidths).toEqual(matchWithinHalfMm(expectedPanelWidths));
      expect(card.bottom - card.top).toBeCloseTo(101.6, 0);
    });

    it('has a ruler of 50 mm', () => {
      const ticks = card.raster.findStrokesInRow(card.bottom + 15.4).slice(-51);

      expect(ticks.at(-1) - ticks[0]).toBeCloseTo(50, 0);
    });

    it('bleeds beyond every cut', () => {
      const corners = [card.edges[0] - 2.5, card.edges.at(-1) + 2.5].flatMap((x) =>
        [card.top - 2.5, card.bottom + 2.5].map((y) => card.raster.getGrayLevel(x, y))
      );

      expect(corners).not.toContain(255);
    });

    it('has no word outside a panel except the footer', () => {
      // Poppler guesses the height of bitmap glyphs, so emoji are left to the next test.
      const words = readPdfWords(card.pdfPath).filter(({ text }) => !EMOJI.test(text));

      expect(getTextOutsidePanels(words, card)).toMatch(FOOTER_TEXT);
    });

    it('has no line that crosses a fold', async () => {
      const lineBoxes = await readLineBoxes(card.pageSize[0]);

      expect(getTextOutsidePanels(lineBoxes, card)).toMatch(FOOTER_TEXT);
    });
  });
});

describe('a tape with every field at its maximum length', () => {
  it.each([
    ...LABEL_FONTS.map((font) => [`W in the ${font.id} font`, 'W', font.id]),
    ['Japanese', '夜の駅、', 'marker'],
    ['emoji', '😀', 'script'],
    ['emoji sequences', '👨‍👩‍👧‍👦🇯🇵1️⃣❤️👍🏽', 'pixel'],
    ['Arabic', 'طريق الليل 2024 ', 'marker'],
    ['the widest Arabic letters', 'ص ش ﷽', 'marker'],
    ['Tamil', 'கொண்டோம் ', 'marker'],
    ['line breaks', 'W\n', 'marker'],
  ])('keeps %s inside the panels of one page', async (_, text, fontId) => {
    const card = await printTape(buildMaximumTape(text, { fontId }), { paperId: 'letter' });
    const lineBoxes = await readLineBoxes(card.pageSize[0]);

    expect(card.pageCount).toBe(1);
    expect(getTextOutsidePanels(lineBoxes, card)).toMatch(FOOTER_TEXT);
  });
});

describe('the PDF', () => {
  it('prints markup characters literally in every field', async () => {
    const text = '<b>&</svg>$&';
    const fields = { title: text, toLine: text, fromLine: text, linerNotes: text };

    const card = await printTape(buildTape({ ...fields, tracks: [{ title: text, artist: text }] }));

    // Six fields, and the title again on the spine.
    expect(readPdfText(card.pdfPath).replace(/\s/g, '').split(text).length - 1).toBe(7);
  });

  it('embeds the label font and the body font, and no fallback font', async () => {
    const card = await printTape(readFixture('ten-tracks'));

    expect(readEmbeddedFontNames(card.pdfPath)).toEqual([
      'PermanentMarker-Regular',
      'RobotoCondensed-Bold',
      'RobotoCondensed-Regular',
    ]);
  });

  it('leaves the background of every panel white in the ink-saving style', async () => {
    const card = await printTape(readFixture('full-tape'), { isInkSaving: true });

    const grayLevels = card.edges.map((edge) => card.raster.getGrayLevel(edge + 1, card.top + 1));

    expect(grayLevels).toEqual(Array(6).fill(255));
  });
});
