import * as v from 'valibot';

/** Accepts #RRGGBB in either case and outputs upper case. Colours go into SVG markup unescaped. */
export const hexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i), v.toUpperCase());
