import { FIELD_SEPARATOR } from './lines';
import { parseSideHeading } from './parseSideHeading';

const DELIMITERS = ['\t', '|', ';', ','];
const TITLE_HEADERS = [/^((track|song)[ _]?)?(title|name)$/i, /^song$/i, /^track$/i];
const ARTIST_HEADER = /^(artist([ _]?name)?(s|\(s\))?|band|performer)$/i;
const MULTILINE_CELL = /(?<=^|[\t,;])"[^"\n]+\n[^"]{1,300}"(?=[\t,;]|$)/gm;
const QUOTED_CELL = /^"(.*)"$/;

function joinMultilineCells(lines: readonly string[]): string[] {
  return lines
    .join('\n')
    .replace(MULTILINE_CELL, (cell) => cell.replaceAll('\n', ' '))
    .split('\n');
}

function splitCells(line: string, delimiter: string): string[] {
  const cellPattern = new RegExp(`( ?"(?:[^"]|"")*" ?|[^${delimiter}]*)[${delimiter}]`, 'g');
  return Array.from((line + delimiter).matchAll(cellPattern), ([, cell = '']) =>
    cell.trim().replace(QUOTED_CELL, (_, text: string) => text.replaceAll('""', '"'))
  );
}

/** Returns the indexes of the title and artist columns, or `undefined` if `cells` is no header. */
function findSongColumns(cells: readonly string[]): number[] | undefined {
  const artistIndex = cells.findIndex((cell) => ARTIST_HEADER.test(cell));
  const titleIndex = TITLE_HEADERS.map((header) =>
    cells.findIndex((cell) => header.test(cell))
  ).find((index) => index >= 0);
  if (artistIndex < 0 || titleIndex === undefined) {
    return undefined;
  }
  return [Math.min(titleIndex, artistIndex), Math.max(titleIndex, artistIndex)];
}

function convertHeadedTable(lines: readonly string[], delimiter: string): string[] | undefined {
  const rows = lines.map((line) => splitCells(line, delimiter));
  const headerIndex = rows.findIndex(findSongColumns);
  const header = rows[headerIndex] ?? [];
  const songColumns = findSongColumns(header);
  if (!songColumns) {
    return undefined;
  }
  const sideColumn = header.findIndex((cell) => /^side$/i.test(cell));
  return rows.flatMap((cells, rowIndex) => {
    const rowText = cells.join('');
    if (parseSideHeading(rowText)) {
      return [rowText];
    }
    if (rowIndex < headerIndex || cells.length === 1 || findSongColumns(cells)) {
      return [];
    }
    const songLine = songColumns.map((index) => cells[index]).join('\t');
    const side = parseSideHeading(`Side ${cells[sideColumn]?.slice(-1) ?? ''}`);
    return side ? [`Side ${side}`, songLine] : [songLine];
  });
}

/** Names contain commas too, so a delimiter counts only when the lines have no other separator. */
function isDelimiter(lines: readonly string[], delimiter: string): boolean {
  const rows = lines.filter((line) => line.includes(delimiter));
  const hasOtherSeparator = rows.every((row) =>
    FIELD_SEPARATOR.test(row.replaceAll(delimiter, ''))
  );
  return rows.length > lines.length / 2 && !hasOtherSeparator;
}

/**
 * Converts CSV and Markdown rows to tab-separated lines. Under a header row, only the title and
 * artist columns remain, and a Side column becomes headings. Other text is returned unchanged.
 */
export function convertTable(rawLines: readonly string[]): string[] {
  const lines = joinMultilineCells(rawLines);
  for (const delimiter of DELIMITERS) {
    const songLines = convertHeadedTable(lines, delimiter);
    if (songLines) {
      return songLines;
    }
  }
  const rows = lines.filter((line) => line && !parseSideHeading(line));
  const delimiter = DELIMITERS.find((candidate) => isDelimiter(rows, candidate));
  return delimiter ? lines.map((line) => splitCells(line, delimiter).join('\t')) : lines;
}
