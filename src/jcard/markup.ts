import { escapeMarkup, renderElement, renderLayers } from '@/src/artwork/svg';
import type { FontFamily } from '@/src/theme/fontAssets';

import type { JCardLayout, TextRun, TextSpan } from './types';

export type EmbeddedFont = { fontFamily: FontFamily; base64: string };

/** Text is set at this size and scaled down, so a web view's minimum font size never applies. */
const NOMINAL_FONT_SIZE = 100;
const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };

// WebKit scales absolute CSS units when it prints, so the page's width is the only measure used.
const PAGE_STYLE =
  '@page{margin:0}' +
  'html,body{margin:0;-webkit-print-color-adjust:exact;-webkit-text-size-adjust:none}' +
  'svg{display:block;width:100%}' +
  'text{white-space:pre;text-rendering:geometricPrecision}';

export function listFontFamilies(layout: JCardLayout): FontFamily[] {
  return [...new Set(layout.textRuns.flatMap((run) => run.spans.map((span) => span.fontFamily)))];
}

function renderFontFace({ fontFamily, base64 }: EmbeddedFont): string {
  return `@font-face{font-family:${fontFamily};src:url(data:font/ttf;base64,${base64})}`;
}

function renderSpan({ text, fontFamily, color }: TextSpan): string {
  const attributes = { 'font-family': `${fontFamily},sans-serif`, fill: color };
  return renderElement('tspan', attributes, [escapeMarkup(text)]);
}

function renderTextRun(run: TextRun): string {
  const scale = run.fontSize / NOMINAL_FONT_SIZE;
  const attributes = {
    transform: `translate(${run.x} ${run.y}) rotate(${run.isRotated ? 90 : 0}) scale(${scale})`,
    'font-size': NOMINAL_FONT_SIZE,
    'text-anchor': TEXT_ANCHORS[run.align],
    ...(run.isWidthFixed && { textLength: run.width / scale, lengthAdjust: 'spacingAndGlyphs' }),
  };
  return renderElement('text', attributes, run.spans.map(renderSpan));
}

/** Returns a self-contained HTML document. `fonts` are those that `listFontFamilies` names. */
export function renderJCardHtml(layout: JCardLayout, fonts: readonly EmbeddedFont[]): string {
  const { page, drawing, textRuns } = layout;
  // An image as tall as the page can round up to a second, blank page.
  const height = drawing.bounds.y + drawing.bounds.height - page.y;
  const viewBox = `${page.x} ${page.y} ${page.width} ${height}`;
  const elements = [...renderLayers(drawing.layers), ...textRuns.map(renderTextRun)];
  const image = renderElement('svg', { viewBox }, elements);
  const style = fonts.map(renderFontFace).join('') + PAGE_STYLE;
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${style}</style></head><body>${image}</body></html>`;
}
