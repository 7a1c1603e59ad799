import { createJCardLabels } from '@/src/components/jcard/createJCardLabels';
import { createI18n } from '@/src/i18n/createI18n';
import { layoutJCard } from '@/src/jcard/layoutJCard';
import { MAX_LENGTHS, MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { SIDES } from '@/src/tape/types';
import { truncateText } from '@/src/utils/text';

import { buildTape } from './builders';

const DIRECTION_CONTROLS = /[\u200E\u202B\u202C]/g;

export async function buildJCardLayout(tape, options = {}) {
  const labels = createJCardLabels((await createI18n()).t);
  return layoutJCard(tape, { paperId: 'a4', isInkSaving: false, ...options }, labels);
}

/** Builds a tape with 24 tracks in which every text field repeats `text` to its maximum length. */
export function buildMaximumTape(text, overrides = {}) {
  const fillField = (maxLength) => truncateText(text.repeat(maxLength), maxLength);
  const trackText = fillField(MAX_LENGTHS.trackText);
  return buildTape({
    title: fillField(MAX_LENGTHS.title),
    toLine: fillField(MAX_LENGTHS.toLine),
    fromLine: fillField(MAX_LENGTHS.fromLine),
    linerNotes: fillField(MAX_LENGTHS.linerNotes),
    tracks: SIDES.flatMap((side) =>
      Array(MAX_TRACKS_PER_SIDE).fill({ side, title: trackText, artist: trackText })
    ),
    ...overrides,
  });
}

export function getRunText(run) {
  return run.spans.map((span) => span.text.replace(DIRECTION_CONTROLS, '')).join('');
}

export function getPanelRuns(layout, panelId) {
  const { x, y, width, height } = layout.panels.find((panel) => panel.id === panelId);
  return layout.textRuns.filter(
    (run) => run.x > x && run.x < x + width && run.y > y && run.y < y + height
  );
}

export function getPanelLines(layout, panelId) {
  return getPanelRuns(layout, panelId).map(getRunText);
}
