// Each package's index requires all of its weights, so import the single weights.
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PermanentMarker_400Regular } from '@expo-google-fonts/permanent-marker/400Regular';
import { RobotoCondensed_400Regular } from '@expo-google-fonts/roboto-condensed/400Regular';
import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { SpecialElite_400Regular } from '@expo-google-fonts/special-elite/400Regular';
import { VT323_400Regular } from '@expo-google-fonts/vt323/400Regular';

/** Bundled font files by `fontFamily`. After a change, run `npm run generate:font-metrics`. */
export const FONT_ASSETS = {
  BebasNeue_400Regular,
  Caveat_700Bold,
  Pacifico_400Regular,
  PermanentMarker_400Regular,
  RobotoCondensed_400Regular,
  RobotoCondensed_700Bold,
  SpecialElite_400Regular,
  VT323_400Regular,
};

export type FontFamily = keyof typeof FONT_ASSETS;
