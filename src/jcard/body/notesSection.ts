import { PRINT_FONT_FAMILY } from '@/constants/labelFonts';

import type { CardStyle } from '../cardStyle';
import { addHeading, type Row, type Section } from './flow';
import type { Format } from './formats';
import { createHeadingRow } from './heading';
import { embedDirection, isRtlParagraph } from '../text/direction';
import { measureGraphemes, type Grapheme } from '../text/graphemes';
import { takeLine } from '../text/lineBreaking';
import { createRegularSpan, createTextRun, getCenteredBaseline } from '../text/textRuns';

/** `isRtl` is the direction of the paragraph that the grapheme belongs to. */
type NoteGrapheme = Grapheme & { isRtl: boolean };

type MeasuredNotes = { heading: string; graphemes: NoteGrapheme[] };

export function measureNotes(linerNotes: string, joinsLines: boolean): NoteGrapheme[] {
  const text = joinsLines ? linerNotes.replace(/\n+/g, ' / ') : linerNotes;
  return text.split(/(?<=\n)/).flatMap((paragraph) => {
    const isRtl = isRtlParagraph(paragraph);
    return measureGraphemes(paragraph, PRINT_FONT_FAMILY).map((grapheme) => ({
      ...grapheme,
      isRtl,
    }));
  });
}

function createNoteRow(
  { text, isRtl }: { text: string; isRtl: boolean },
  width: number,
  { fontSize, lineHeightEm }: Format,
  style: CardStyle
): Row {
  const height = lineHeightEm * fontSize;
  return {
    height,
    draw() {
      const run = createTextRun([createRegularSpan(embedDirection(text, isRtl), style.ink)], {
        x: isRtl ? width : 0,
        y: getCenteredBaseline(height / 2, fontSize),
        fontSize,
        align: isRtl ? 'right' : 'left',
        maxWidth: width,
      });
      return { shapes: [], textRuns: text ? [run] : [] };
    },
  };
}

export function createNotesSection(
  notes: MeasuredNotes,
  format: Format,
  style: CardStyle
): Section {
  const { heading, graphemes } = notes;
  const section: Section = {
    itemCount: graphemes.length,
    readRow(index, width) {
      const maxWidthEm = width / format.fontSize;
      const { text, nextIndex } = takeLine(graphemes, index, maxWidthEm, format.noteBreakMode);
      const isRtl = graphemes[index]?.isRtl ?? false;
      return { row: createNoteRow({ text, isRtl }, width, format, style), nextIndex };
    },
  };
  return addHeading(section, (width) => createHeadingRow({ title: heading }, width, format, style));
}
