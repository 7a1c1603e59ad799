import {
  drawAdaptiveForeground,
  drawAppIcon,
  drawMonochromeMask,
  drawSplashIcon,
} from '@/src/artwork/appIcon';
import { collectGradients, type Drawing, type Gradient, type Paint } from '@/src/artwork/drawing';

import { launchChromium } from './launchChromium';

const ICON_SIZE_PX = 1024;

function serializeGradient({ x1, y1, x2, y2, stops }: Gradient, index: number): string {
  const stopElements = stops.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`
  );
  return `<linearGradient id="gradient${index}" gradientUnits="userSpaceOnUse"
    x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stopElements.join('')}</linearGradient>`;
}

/** Supports what the icons use: opaque fills and strokes. */
function serializeDrawing({ bounds, layers }: Drawing): string {
  const gradients = collectGradients(layers);
  const resolvePaint = (paint: Paint = 'none'): string =>
    typeof paint === 'string' ? paint : `url(#gradient${gradients.indexOf(paint)})`;
  const pathElements = layers
    .flatMap(({ shapes }) => shapes)
    .map(
      ({
        d,
        fill,
        stroke,
        strokeWidth = 0,
        transform = '',
      }) => `<path d="${d}" fill="${resolvePaint(fill)}"
        stroke="${resolvePaint(stroke)}" stroke-width="${strokeWidth}" transform="${transform}"/>`
    );
  return `<svg viewBox="${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}">
    ${gradients.map(serializeGradient).join('')}${pathElements.join('')}</svg>`;
}

function serializeMask(drawing: Drawing): string {
  return `<mask id="mask">${serializeDrawing(drawing)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#mask)"/>`;
}

async function renderIcons(): Promise<void> {
  const markupByPath = {
    'assets/icon.png': serializeDrawing(drawAppIcon()),
    'assets/adaptive-icon-foreground.png': serializeDrawing(drawAdaptiveForeground()),
    'assets/adaptive-icon-monochrome.png': serializeMask(drawMonochromeMask()),
    'assets/splash-icon.png': serializeDrawing(drawSplashIcon()),
  };
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
    for (const [path, markup] of Object.entries(markupByPath)) {
      await page.setContent(
        `<svg style="position: fixed; inset: 0" width="100%" height="100%">${markup}</svg>`
      );
      // Chromium writes no alpha channel for a fully opaque page, as the App Store requires.
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
