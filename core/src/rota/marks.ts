import { markOn, rotaKindOf, type DayKind, type DayKinds, type LocalDate } from '../calendar';
import type { Change } from '../journal';

/** Gives dates a kind, or with null hands them back to the rota. A kind that the rota gives needs no mark. */
export function markChanges(kinds: DayKinds, dates: readonly LocalDate[], kind: DayKind | null): Change[] {
  return dates.flatMap((localDate): Change[] => {
    const wanted = kind === rotaKindOf(kinds, localDate) ? null : kind;
    if (wanted === markOn(kinds, localDate)) return [];
    return [
      wanted
        ? { table: 'daymarks', put: { localDate, kind: wanted } }
        : { table: 'daymarks', remove: { localDate } },
    ];
  });
}

/** Takes a kind off a date. Where the rota itself gives that kind, the date becomes a working day. */
export function unmarkChanges(kinds: DayKinds, date: LocalDate, kind: DayKind): Change[] {
  return markChanges(kinds, [date], rotaKindOf(kinds, date) === kind ? 'work' : null);
}
