import { getDesign, LIGHT_LABEL, type Design } from '@/constants/designs';
import { getLabelFont, type LabelFont } from '@/constants/labelFonts';
import { findContrastingColor, getForegroundColor, mixColors, WHITE } from '@/src/artwork/color';
import { createRange } from '@/src/artwork/paths';

import type { JCardTape } from './types';

export type CardStyle = {
  design: Design;
  font: LabelFont;
  isInkSaving: boolean;
  /** The background of all text except the text on the stripe. */
  paper: string;
  ink: string;
  secondaryInk: string;
  /** The stripe color, moved toward `ink` until it is legible on `paper`. */
  accentInk: string;
  /** The stripe color, moved toward `ink` until a line in it is visible on `paper`. */
  accentRule: string;
  rule: string;
  stripe: string;
  stripeInk: string;
};

const RULE_CONTRAST_RATIO = 1.6;
const MIX_STEP_COUNT = 20;

export function createCardStyle(tape: JCardTape, isInkSaving: boolean): CardStyle {
  const design = getDesign(tape.designId);
  const { paper, ink } = isInkSaving ? { ...LIGHT_LABEL, paper: WHITE } : design.label;
  const stripe = tape.stripeColor;
  const accentCandidates = createRange(MIX_STEP_COUNT).map((step) =>
    mixColors(stripe, ink, step / MIX_STEP_COUNT)
  );
  const accentRule = findContrastingColor(accentCandidates, paper, RULE_CONTRAST_RATIO) ?? ink;
  return {
    design,
    font: getLabelFont(tape.fontId),
    isInkSaving,
    paper,
    ink,
    secondaryInk: mixColors(ink, paper, 0.2),
    accentInk: findContrastingColor(accentCandidates, paper) ?? ink,
    accentRule,
    rule: mixColors(ink, paper, 0.65),
    // An ink-saving stripe is only an outline.
    stripe: isInkSaving ? accentRule : stripe,
    stripeInk: getForegroundColor(isInkSaving ? paper : stripe, { paper, ink }),
  };
}
