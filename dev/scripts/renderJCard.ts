import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createJCardLabels } from '@/src/components/jcard/createJCardLabels';
import { createI18n } from '@/src/i18n/createI18n';
import { layoutJCard } from '@/src/jcard/layoutJCard';
import { PAPER_IDS } from '@/src/jcard/paper';
import { parseMixtapeFile } from '@/src/sharing/mixtapeFile';

import { launchChromium } from './launchChromium';
import { printJCard } from './printJCard';

const USAGE =
  'Usage: npm run render:jcard -- <input.mixtape> <output.pdf> <a4|letter> [--ink-saving]';

async function renderJCard(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'ink-saving': { type: 'boolean', default: false } },
  });
  const [inputPath, outputPath, paperArgument] = positionals;
  const paperId = PAPER_IDS.find((id) => id === paperArgument);
  if (!inputPath || !outputPath || !paperId) {
    throw new Error(USAGE);
  }
  const payload = parseMixtapeFile(readFileSync(inputPath));
  if (!payload.ok) {
    throw new Error(`${inputPath} is not a valid tape: ${payload.error.code}`);
  }

  const labels = createJCardLabels((await createI18n()).t);
  const layout = layoutJCard(payload.value, { paperId, isInkSaving: values['ink-saving'] }, labels);
  const browser = await launchChromium();
  try {
    await printJCard(await browser.newPage(), layout, outputPath);
  } finally {
    await browser.close();
  }
}

renderJCard().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
