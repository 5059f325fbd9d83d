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
  // A score of 4 means over 10^10 guesses. Spaces alone would lift "this is my password" to that.
  const weak = [password, password.replace(/\s/g, '')]
    .map((form) => zxcvbn.check(form, known))
    .find(({ score }) => score < 4);
  const reused = replaced && squeezed(password).includes(squeezed(replaced));
  if (reused) return 'This is too like your old password.';
  return weak ? (weak.feedback.warning ?? 'This password is too easy to guess.') : null;
}
