import { PRINT_FONT_FAMILY } from '@/constants/labelFonts';
import { sumDurationsMs } from '@/src/tape/sides';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

import type { CardStyle } from '../cardStyle';
import { addHeading, type Row, type Section } from './flow';
import type { Format } from './formats';
import { createHeadingRow } from './heading';
import { wrapTrack, type MeasuredTrack, type TrackLine } from './trackLines';
import { measureLineEm } from '../text/graphemes';
import {
  createBoldSpan,
  createRegularSpan,
  createTextRun,
  getCenteredBaseline,
} from '../text/textRuns';
import type { TextSpan } from '../types';

export type MeasuredSide = { heading: string; tracks: MeasuredTrack[] };

const NUMBER_WIDTH_EM = 1.02;
const COLUMN_GAP_EM = 0.6;

function createLineSpans({ title, artist }: TrackLine, style: CardStyle): TextSpan[] {
  const spans = [createBoldSpan(title, style.ink), createRegularSpan(artist, style.secondaryInk)];
  return spans.filter((span) => span.text);
}

function createTrackRow(
  track: MeasuredTrack,
  width: number,
  format: Format,
  style: CardStyle
): Row {
  const { fontSize, lineHeightEm, trackGapEm } = format;
  const numberSpan = createBoldSpan(String(track.number).padStart(2, '0'), style.accentInk);
  const durationSpan = createRegularSpan(formatDurationMs(track.durationMs), style.secondaryInk);
  const durationWidthEm = measureLineEm(durationSpan.text, PRINT_FONT_FAMILY) + COLUMN_GAP_EM;
  const x = (NUMBER_WIDTH_EM + COLUMN_GAP_EM) * fontSize;
  const maxWidth = width - x - durationWidthEm * fontSize;
  const lines = wrapTrack(track, maxWidth / fontSize, format);
  const lineHeight = lineHeightEm * fontSize;
  const y = getCenteredBaseline(lineHeight / 2, fontSize);
  return {
    height: Math.max(lines.length, 1) * lineHeight + trackGapEm * fontSize,
    draw: () => ({
      shapes: [],
      textRuns: [
        createTextRun([numberSpan], { x: 0, y, fontSize }),
        ...lines.map((line, index) =>
          createTextRun(createLineSpans(line, style), {
            x,
            y: y + index * lineHeight,
            fontSize,
            maxWidth,
          })
        ),
        createTextRun([durationSpan], { x: width, y, fontSize, align: 'right' }),
      ],
    }),
  };
}

export function createTrackSection(side: MeasuredSide, format: Format, style: CardStyle): Section {
  const { tracks } = side;
  const heading = { title: side.heading, detail: formatDurationMs(sumDurationsMs(tracks)) };
  const section: Section = {
    itemCount: tracks.length,
    readRow(index, width) {
      const track = tracks[index];
      if (!track) {
        throw new RangeError(`index ${index} is outside 0..${tracks.length - 1}`);
      }
      return { row: createTrackRow(track, width, format, style), nextIndex: index + 1 };
    },
  };
  return addHeading(section, (width) => createHeadingRow(heading, width, format, style));
}
