import { execFileSync } from 'node:child_process';

// These functions read a PDF with poppler-utils. Lengths are in millimeters.

const MM_PER_POINT = 25.4 / 72;
const PIXELS_PER_MM = 10;

function runPoppler(command, args) {
  return execFileSync(command, args, { maxBuffer: 64 * 1024 * 1024 });
}

export function readPdfInfo(pdfPath) {
  const info = runPoppler('pdfinfo', [pdfPath]).toString();
  const [, widthPt, heightPt] = /Page size:\s+([\d.]+) x ([\d.]+)/.exec(info);
  return {
    pageCount: Number(/Pages:\s+(\d+)/.exec(info)[1]),
    pageSize: [widthPt * MM_PER_POINT, heightPt * MM_PER_POINT],
  };
}

export function readPdfText(pdfPath) {
  return runPoppler('pdftotext', ['-raw', pdfPath, '-']).toString();
}

export function readEmbeddedFontNames(pdfPath) {
  const table = runPoppler('pdffonts', [pdfPath]).toString();
  return [...table.matchAll(/^[A-Z]{6}\+(\S+)/gm)].map(([, name]) => name).sort();
}

export function readPdfWords(pdfPath) {
  const markup = runPoppler('pdftotext', ['-bbox', pdfPath, '-']).toString();
  const words = markup.matchAll(
    /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g
  );
  return [...words].map((match) => {
    const [left, top, right, bottom] = match.slice(1, 5).map((value) => value * MM_PER_POINT);
    return { text: match[5], left, top, right, bottom };
  });
}

/** Returns the center of each run of dark pixels. */
function findStrokeCenters(grayLevels) {
  const pattern = grayLevels.map((grayLevel) => (grayLevel < 160 ? '#' : ' ')).join('');
  return [...pattern.matchAll(/#+/g)].map((run) => (run.index + run[0].length / 2) / PIXELS_PER_MM);
}

/** Renders the first page in gray levels, from 0 for black to 255 for white. */
export function rasterizePdf(pdfPath) {
  const image = runPoppler('pdftoppm', ['-gray', '-r', `${25.4 * PIXELS_PER_MM}`, pdfPath]);
  const [header, width, height] = /^P5\s(\d+) (\d+)\s255\s/.exec(image.toString('latin1', 0, 32));
  const convertToPixels = (length) => Math.round(length * PIXELS_PER_MM);
  const getPixel = (column, row) => image[header.length + row * width + column];
  return {
    getGrayLevel: (x, y) => getPixel(convertToPixels(x), convertToPixels(y)),
    findStrokesInRow: (y) =>
      findStrokeCenters(
        Array.from({ length: width }, (_, column) => getPixel(column, convertToPixels(y)))
      ),
    findStrokesInColumn: (x) =>
      findStrokeCenters(
        Array.from({ length: height }, (_, row) => getPixel(convertToPixels(x), row))
      ),
  };
}
