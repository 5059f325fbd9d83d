import { DAY_KINDS, type DayKind } from '../../calendar';
import { foldName } from '../../journal';
import { isMissing } from './numbers';
import { BadCell, quoted } from './reading';

/** What else people call each kind. */
const ALSO_CALLED: Record<DayKind, string[]> = {
  work: ['working', 'work day', 'workday', 'day', 'days', 'day shift'],
  night: ['nights', 'night shift'],
  off: ['day off', 'rest', 'rest day'],
  leave: ['annual leave', 'holiday', 'vacation', 'pto'],
  sick: ['ill', 'off sick', 'sick day', 'sick leave'],
};

export function dayKindIn(text: string, column: number): DayKind | null {
  if (isMissing(text)) return null;
  const word = foldName(text).replace(/[\s_-]+/g, ' ');
  const kind = DAY_KINDS.find((name) => name === word || ALSO_CALLED[name].includes(word));
  if (!kind) throw new BadCell(column, `${quoted(text)} is not work, night, off, leave or sick`);
  return kind;
}
