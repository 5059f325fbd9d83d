import { memoize } from 'es-toolkit/function';
import { deburr, trim } from 'es-toolkit/string';
import type { Day, Reflection } from '../journal';

/** Drops case, accents and apostrophes, which people curl or leave out. A Greek sigma changes shape at a word's end. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\u0080-\uffff]+/g, (run) => deburr(run.normalize('NFD')).replace(/ς/g, 'σ'))
    .replace(/['‘’ʼ`´]/g, '');
}

const BETWEEN_WORDS = /[\s,;!?¿¡…"“”„«»()[\]–—、。，！？]/;
/** Inside a word, as in 10:30, these are part of it. */
const AROUND_WORDS = ['.', ':', '-'];

/** A query's words without the punctuation around them. Punctuation alone, such as "?!", is searched for as typed. */
export function searchWords(query: string): string[] {
  const folded = fold(query);
  const words = folded
    .split(BETWEEN_WORDS)
    .map((word) => trim(word, AROUND_WORDS))
    .filter(Boolean);
  return [...new Set(words.length > 0 ? words : folded.split(/[\s"“”]+/).filter(Boolean))];
}

// Folding is most of the work, and an unchanged reflection keeps its identity from one search to the next.
const foldedTexts = new WeakMap<Reflection, string>();

function foldedText(reflection: Reflection): string {
  const folded = foldedTexts.get(reflection) ?? fold(reflection.text);
  foldedTexts.set(reflection, folded);
  return folded;
}

/** The reflections that hold every word, newest first. With no words, all of them. */
export function searchReflections(days: readonly Day[], words: readonly string[]): Reflection[] {
  return days
    .flatMap(({ reflection }) =>
      reflection?.text && words.every((word) => foldedText(reflection).includes(word)) ? reflection : [],
    )
    .reverse();
}

export interface SnippetPart {
  text: string;
  match: boolean;
}

/** In characters. */
const SNIPPET = { lead: 40, length: 160 };

const foldCharacter = memoize(fold);

/** Which characters belong to a match. Folding changes lengths, so each folded unit remembers its character. */
function matchedCharacters(characters: readonly string[], words: readonly string[]): boolean[] {
  const matched = Array<boolean>(characters.length).fill(false);
  if (words.length === 0) return matched;
  const owners: number[] = [];
  let folded = '';
  characters.forEach((character, index) => {
    folded += foldCharacter(character);
    while (owners.length < folded.length) owners.push(index);
  });
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      // Up to the next letter, so that an accent typed after its letter stays with it.
      const end = at + word.length;
      matched.fill(true, owners[at], Math.max(owners[end - 1]! + 1, owners[end] ?? characters.length));
    }
  }
  return matched;
}

/** The person's own words around the first match, on one line, cut between words where there are any. */
export function snippetOf(text: string, words: readonly string[]): SnippetPart[] {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const matched = matchedCharacters(characters, words);
  const firstMatch = Math.max(0, matched.indexOf(true));

  let start = Math.max(0, Math.min(firstMatch - SNIPPET.lead, characters.length - SNIPPET.length));
  const spaceAfter = characters.indexOf(' ', start);
  if (start > 0 && spaceAfter >= 0 && spaceAfter < firstMatch) start = spaceAfter + 1;
  let end = Math.min(characters.length, start + SNIPPET.length);
  const spaceBefore = characters.lastIndexOf(' ', end);
  if (end < characters.length && spaceBefore > firstMatch) end = spaceBefore;

  const parts: SnippetPart[] = [];
  const add = (piece: string, match: boolean) => {
    const last = parts[parts.length - 1];
    if (last?.match === match) last.text += piece;
    else parts.push({ text: piece, match });
  };
  if (start > 0) add('…', false);
  for (let at = start; at < end; at++) add(characters[at]!, matched[at]!);
  if (end < characters.length) add('…', false);
  return parts;
}
