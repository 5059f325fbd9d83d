import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import * as common from '@zxcvbn-ts/language-common';
import * as english from '@zxcvbn-ts/language-en';

const zxcvbn = new ZxcvbnFactory({
  dictionary: { ...common.dictionary, ...english.dictionary },
  graphs: common.adjacencyGraphs,
  translations: {
    ...english.translations,
    warnings: {
      ...english.translations.warnings,
      userInputs: 'Your address or the name of this app is easy to guess.',
    },
  },
  // Judging takes time that grows faster than the length.
  maxLength: 64,
});

const SEPARATORS = /[\s._@+-]+/g;
const squeezed = (text: string) => text.toLowerCase().replace(SEPARATORS, '');

/** Why a password is too easy to guess, or null. `replaced` is one that the server has seen. */
export function weaknessOf(password: string, email: string, replaced?: string): string | null {
  const known = [email, ...email.split(SEPARATORS), 'burnout', 'score', 'tracker'];
  if (replaced) known.push(replaced, squeezed(replaced));
  // Scores of 4 and 3 mean over 10^10 and 10^8 guesses. Spaces alone would lift "i love you baby" past the first.
  const weak = [
    { result: zxcvbn.check(password, known), least: 4 },
    { result: zxcvbn.check(password.replace(SEPARATORS, ''), known), least: 3 },
  ].find(({ result, least }) => result.score < least)?.result;
  const reused = replaced && squeezed(password).includes(squeezed(replaced));
  if (reused) return 'This is too like your old password.';
  return weak ? (weak.feedback.warning ?? 'This password is too easy to guess.') : null;
}
