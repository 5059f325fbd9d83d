import { AFTER_WORK } from './after-work';
import { AT_REST } from './at-rest';
import { AT_WORK } from './at-work';
import type { Suggestion } from './suggestion';

export { MOMENT_NAMES, WORK_NAMES, type Suggestion } from './suggestion';

export const SUGGESTIONS: readonly Suggestion[] = [...AT_WORK, ...AFTER_WORK, ...AT_REST];
