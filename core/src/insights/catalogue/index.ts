import { AFTER_WORK } from './after-work';
import { AT_REST } from './at-rest';
import { AT_WORK } from './at-work';
import type { Suggestion } from './suggestion';
import { THE_JOB } from './the-job';

export { MOMENT_NAMES, WORK_NAMES, type Suggestion } from './suggestion';
export * from './themes';

export const SUGGESTIONS: readonly Suggestion[] = [...AT_WORK, ...THE_JOB, ...AFTER_WORK, ...AT_REST];
