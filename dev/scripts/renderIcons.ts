import {
  drawAdaptiveForeground,
  drawAppIcon,
  drawMonochromeMask,
  drawSplashIcon,
} from '@/src/artwork/appIcon';
import type { Drawing } from '@/src/artwork/drawing';
import { renderElement, renderLayers } from '@/src/artwork/svg';

import { launchChromium } from './launchChromium';

const ICON_SIZE_PX = 1024;

function serializeDrawing({ bounds, layers }: Drawing): string {
  const viewBox = `${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`;
  return renderElement('svg', { viewBox }, renderLayers(layers));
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
