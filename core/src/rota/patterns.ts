import { countBy } from 'es-toolkit/array';
import { dayNumber, formatDate, addDays, mondayOf, weekdayOf, type LocalDate, type Rota } from '../calendar';
import { counted } from '../journal';

export const WEEK_DAYS = 7;
/** From Monday. */
export const OFFICE_WEEK = 'WWWWWOO';

export const ROTA_PRESETS = [
  { name: '2 days, 2 nights, 4 off', cycle: 'WWNNOOOO' },
  { name: '4 days, 4 off', cycle: 'WWWWOOOO' },
  { name: '4 nights, 4 off', cycle: 'NNNNOOOO' },
  { name: '4 on, 4 off, days then nights', cycle: 'WWWWOOOONNNNOOOO' },
  { name: '2-2-3', cycle: 'WWOOWWWOOWWOOO' },
] as const;

function rotated(cycle: string, days: number): string {
  return cycle.slice(days) + cycle.slice(0, days);
}

/** A usual week, given from Monday, as the cycle of a rota that starts on this date. */
export function weekAsCycle(week: string, first: LocalDate): string {
  return rotated(week, weekdayOf(dayNumber(first)));
}

/** A rota of seven days, from Monday. */
export function cycleAsWeek({ localDate, cycle }: Rota): string {
  return rotated(cycle, -weekdayOf(dayNumber(localDate)));
}

/** `Mon to Fri`, `2 days, 2 nights, 4 off` or `14-day rota: 7 days, 7 off` */
export function rotaName(rota: Rota): string {
  const { localDate, cycle } = rota;
  if (!cycle) return 'No pattern';
  const preset = ROTA_PRESETS.find((other) => other.cycle === cycle);
  if (preset) return preset.name;

  const run = cycle.length === WEEK_DAYS && /^(O*)(W{2,})O*$/.exec(cycleAsWeek(rota));
  if (run) {
    const day = (index: number) => formatDate(addDays(mondayOf(localDate), index), 'shortWeekday');
    return `${day(run[1]!.length)} to ${day(run[1]!.length + run[2]!.length - 1)}`;
  }
  const { W, N, O } = countBy(Array.from(cycle), (letter) => letter);
  const parts = [W && counted(W, 'day'), N && counted(N, 'night'), O && `${O} off`].filter(Boolean);
  return `${cycle.length === WEEK_DAYS ? 'Each week' : `${cycle.length}-day rota`}: ${parts.join(', ')}`;
}
