import { Note } from './states';

export const BOTH_TEXTS_KEPT = 'Written in two places, so both are kept. Edit it to tidy up.';

/** Goes with a goal or reflection that is `conflicted`. */
export function BothTextsKept() {
  return <Note text={BOTH_TEXTS_KEPT} />;
}
