import type { Side } from '@/src/tape/types';

// A heading may be decorated, and may end with a runtime, a bracketed note or ": a name".
const SIDE_HEADING =
  /^[^\p{L}\p{N}]*(?:side[ -]?(a|b|1|2|one|two)|([ab])[ -]?(?:side|面))(?![\p{L}\p{N}])(?:\P{L}*|:.*| ?[([][^()[\]]*[)\]]\P{L}*)$/iu;

/** Returns the side that a line such as "Side A", "SIDE 2:" or "B-side (22:10)" starts. */
export function parseSideHeading(line: string): Side | undefined {
  const match = SIDE_HEADING.exec(line);
  if (!match) {
    return undefined;
  }
  return /^(a|1|one)$/i.test(match[1] ?? match[2] ?? '') ? 'A' : 'B';
}
