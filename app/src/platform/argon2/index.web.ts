import type { Argon2id } from '@burnout/core/keys';
import { answerFrom } from '../in-worker.web';

/** A worker keeps the page responsive. */
export const argon2id: Argon2id = (input) =>
  answerFrom(new Worker(new URL('./worker.web.ts', import.meta.url), { type: 'module' }), [input]);
