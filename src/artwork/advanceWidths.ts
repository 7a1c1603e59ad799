/** Advance widths in em, by code point. */
export type AdvanceWidths = Map<number, number>;

const RADIX = 36;
const DIGITS_PER_WIDTH = 2;
const UNITS_PER_EM = 400;

/**
 * Writes each run of consecutive code points as `<first code point>:<two digits per width>` in
 * base 36, with spaces between runs. One string compiles to far less bytecode than a table.
 */
export function encodeAdvanceWidths(widths: AdvanceWidths): string {
  return [...widths]
    .sort(([first], [second]) => first - second)
    .map(([codePoint, width]) => {
      const prefix = widths.has(codePoint - 1) ? '' : ` ${codePoint.toString(RADIX)}:`;
      const digits = Math.round(width * UNITS_PER_EM).toString(RADIX);
      return prefix + digits.padStart(DIGITS_PER_WIDTH, '0');
    })
    .join('')
    .trim();
}

export function decodeAdvanceWidths(encodedWidths: string): AdvanceWidths {
  const widths: AdvanceWidths = new Map();
  for (const run of encodedWidths.split(' ')) {
    const [prefix = '', digits = ''] = run.split(':');
    const firstCodePoint = parseInt(prefix, RADIX);
    for (let offset = 0; offset < digits.length; offset += DIGITS_PER_WIDTH) {
      const units = parseInt(digits.slice(offset, offset + DIGITS_PER_WIDTH), RADIX);
      widths.set(firstCodePoint + offset / DIGITS_PER_WIDTH, units / UNITS_PER_EM);
    }
  }
  return widths;
}
