import { splitWords } from './words';

const ARTIST_SEPARATOR =
  /,(?! jr\b)|[&;、×()（）]|\s(?:and|with|feat\.?|featuring|ft\.?|vs\.?|[xye+/]|et|und)\s/i;
const CREDIT_LABEL = /^(duet )?\w+[.:]?/i;
const DETERMINERS = ['the', 'his', 'her'];
const ENSEMBLE_WORD = /^(band|group|trio|quartet|quintet|sextet|orchestra|ensemble)$/;

/** An ensemble named after a person, such as "The Otto Marsh Quartet", counts as that person. */
function normalizeName(name: string): string[] {
  const words = splitWords(name).filter((word) => !DETERMINERS.includes(word));
  return words.length > 2 && ENSEMBLE_WORD.test(words.at(-1) ?? '') ? words.slice(0, -1) : words;
}

/** Returns the words of each name in a credit. A band name with a separator is split too. */
export function splitArtists(credit: string): string[][] {
  const names = credit
    .split(ARTIST_SEPARATOR)
    .map(normalizeName)
    .filter((words) => words.length > 0);
  return names.length > 0 ? names : [splitWords(credit)];
}

/** Returns the names in a title's credit, such as "feat. Kilo Rae". */
export function splitGuests(credit: string): string[][] {
  return splitArtists(credit.replace(CREDIT_LABEL, ''));
}
