import { meanBy } from 'es-toolkit/math';
import { between, DAY_KINDS, kindOf, type DayKind, type DayKinds, type LocalDate } from '../calendar';
import { round, type History } from '../scoring';

export interface KindStrain {
  kind: DayKind;
  /** Those with a check-in. */
  days: number;
  mean: number;
}

/** The mean of each kind's own strains, since a score is mostly the days before. Unknown days are left out. */
export function strainByKind(
  kinds: DayKinds,
  { rated }: History,
  { first, last }: { first: LocalDate; last: LocalDate },
): KindStrain[] {
  const known = between(rated, first, last).map(({ localDate, strain }) => ({
    strain,
    kind: kindOf(kinds, localDate),
  }));
  return DAY_KINDS.flatMap((kind) => {
    const days = known.filter((day) => day.kind === kind);
    return days.length > 0
      ? { kind, days: days.length, mean: round(meanBy(days, ({ strain }) => strain)) }
      : [];
  });
}
