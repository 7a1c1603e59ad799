import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';

import { BOLD_PRINT_FONT_FAMILY, LABEL_FONTS, PRINT_FONT_FAMILY } from '@/constants/labelFonts';
import { encodeAdvanceWidths } from '@/src/artwork/advanceWidths';
import type { FontFamily } from '@/src/theme/fontAssets';

import { getFontPath } from './getFontPath';

/** Lengths are distances from the baseline, in em. */
type FontMetrics = {
  ascent: number;
  descent: number;
  /** The outline bounds of `ASCII_LETTERS`. */
  letterTop: number;
  letterBottom: number;
  advanceWidths: string;
};

const ASCII_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const OUTPUT_PATH = 'src/artwork/fontMetrics.json';

const FONT_FAMILIES: FontFamily[] = [
  ...LABEL_FONTS.map((font) => font.family),
  PRINT_FONT_FAMILY,
  BOLD_PRINT_FONT_FAMILY,
];

const MEASURED_CHARACTER =
  /[\x20-\x7E\xA0-\xFF\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{P}\p{Sc}]/u;

function openFont(fontFamily: FontFamily): Font {
  const fontPath = getFontPath(fontFamily);
  const font = create(readFileSync(fontPath));
  if ('fonts' in font) {
    throw new Error(`${fontPath} is a font collection; expected a single font.`);
  }
  return font;
}

function readMetrics(font: Font): FontMetrics {
  const convertToEm = (fontUnits: number): number =>
    Number((fontUnits / font.unitsPerEm).toFixed(3));
  const advanceWidths = new Map(
    font.characterSet
      .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
      .filter((codePoint) => MEASURED_CHARACTER.test(String.fromCodePoint(codePoint)))
      .map((codePoint) => [codePoint, convertToEm(font.glyphForCodePoint(codePoint).advanceWidth)])
  );
  const letterBounds = font.layout(ASCII_LETTERS).bbox;
  return {
    ascent: convertToEm(font.ascent),
    descent: convertToEm(-font.descent),
    letterTop: convertToEm(letterBounds.maxY),
    letterBottom: convertToEm(-letterBounds.minY),
    advanceWidths: encodeAdvanceWidths(advanceWidths),
  };
}

const metrics = Object.fromEntries(
  FONT_FAMILIES.map((fontFamily) => [fontFamily, readMetrics(openFont(fontFamily))])
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics, null, 2)}\n`);
