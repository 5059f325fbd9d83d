import { foldName } from '../../journal';

const LANGUAGES = 'de fr it pl es pt nl sv da nb fi cs sk hu ro tr ru uk el id'.split(' ');

export const wordsOf = (text: string): string[] => foldName(text).match(/\p{L}+/gu) ?? [];

let english: Map<string, number | null> | undefined;
let others: Map<string, number | null> | undefined;

/**
 * Each month is formatted with a day, which gives the form that dates use (`września`, not `wrzesień`).
 * This needs only `format` in the device's own zone, the part of Intl that Hermes gets right.
 */
function monthsIn(languages: string[]): Map<string, number | null> {
  const months = new Map<string, number | null>();
  for (const language of languages) {
    for (const month of ['long', 'short'] as const) {
      const formatter = new Intl.DateTimeFormat(language, { day: 'numeric', month });
      for (let number = 1; number <= 12; number++) {
        for (const word of wordsOf(formatter.format(new Date(2001, number - 1, 15)))) {
          // A word that goes with several months, such as Spanish `de`, names none.
          months.set(word, months.has(word) && months.get(word) !== number ? null : number);
        }
      }
    }
  }
  return months;
}

/** From 1 to 12, or null if the word names no month. */
export function monthNamed(word: string): number | null {
  english ??= monthsIn(['en']).set('sept', 9);
  return english.get(word) ?? (others ??= monthsIn(LANGUAGES)).get(word) ?? null;
}
