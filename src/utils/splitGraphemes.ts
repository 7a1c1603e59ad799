/** A line feed, a flag, or a character with its marks, skin tone, tags and the emoji joined to it. */
const GRAPHEMES =
  /\n|\p{Regional_Indicator}{2}|[^](?:[\p{M}\u{E0020}-\u{E007F}]|(?<=\p{Emoji_Modifier_Base})\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic}?){0,7}/gu;

/** Splits `text` into the units that a line break must not divide. Hermes lacks Intl.Segmenter. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEMES) ?? [];
}
