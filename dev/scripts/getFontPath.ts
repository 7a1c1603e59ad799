import path from 'node:path';

import type { FontFamily } from '@/src/theme/fontAssets';

const FONTS_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');

/** Maps `BebasNeue_400Regular` to `bebas-neue/400Regular/BebasNeue_400Regular.ttf`. */
export function getFontPath(fontFamily: FontFamily): string {
  const [name = '', weight = ''] = fontFamily.split('_');
  const packageName = name.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase();
  return path.join(FONTS_DIRECTORY, packageName, weight, `${fontFamily}.ttf`);
}
