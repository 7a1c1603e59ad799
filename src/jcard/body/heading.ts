import type { CardStyle } from '../cardStyle';
import type { Row } from './flow';
import type { Format } from './formats';
import { drawRule } from '../shapes';
import { createBoldSpan, createTextRun } from '../text/textRuns';

type Heading = { title: string; detail?: string };

const FONT_SCALE = 1.1;
const BASELINE_EM = 0.85;
const RULE_OFFSET_EM = 1.25;
const HEIGHT_EM = 1.55;

export function createHeadingRow(
  { title, detail }: Heading,
  width: number,
  format: Format,
  style: CardStyle
): Row {
  const placement = { y: format.fontSize * BASELINE_EM, fontSize: format.fontSize * FONT_SCALE };
  return {
    height: format.fontSize * (HEIGHT_EM + format.trackGapEm),
    draw() {
      const titleSpan = createBoldSpan(title.toUpperCase(), style.ink);
      const textRuns = [createTextRun([titleSpan], { ...placement, x: 0 })];
      if (detail) {
        const detailSpan = createBoldSpan(detail, style.ink);
        textRuns.push(createTextRun([detailSpan], { ...placement, x: width, align: 'right' }));
      }
      const ruleStart = { x: 0, y: format.fontSize * RULE_OFFSET_EM };
      return { shapes: [drawRule(ruleStart, width, style.accentRule, 0.35)], textRuns };
    },
  };
}
