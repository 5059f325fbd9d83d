import { BAND_DETAILS, bandOf } from '@burnout/core/scoring';

/** One day or week of a chart. Points are evenly spaced, oldest first. */
export interface ChartPoint {
  /** Its full name, unique in the chart: `Wednesday 4 March`. */
  name: string;
  /** Its name under the axis: `4 Mar`. */
  tick: string;
  /** From 0 to 100. Null is a gap, which no line crosses. */
  value: number | null;
  /** What the value stands for, where it is a height and not a score: `4, fine`. */
  reading?: string;
  /** It gets a mark on the axis. Its note says why. */
  marked?: boolean;
  /** It lies in leave or sickness, and its note says which. */
  shaded?: boolean;
  /** The value is an earlier one, held over. */
  carried?: boolean;
  /** Why it is carried or missing, or anything else that its reader should know. */
  note?: string;
}

/** Named heights, from 0 to 100, for a chart that is not of scores and so has no bands. */
export type Levels = readonly { at: number; name: string }[];

/** `42, Watch` */
export function valueWords(value: number): string {
  return `${value}, ${BAND_DETAILS[bandOf(value)].name}`;
}

/** All that a point says, for a screen reader. */
export function spokenPoint({ name, value, reading, note }: ChartPoint): string {
  const said = [value === null ? undefined : (reading ?? valueWords(value)), note].filter(Boolean);
  return `${name}: ${said.join('. ') || 'no value'}`;
}

export const CARRIED_STROKE = { thickness: 1.5, strokeDashArray: [2, 3] };

export interface Stretch {
  startIndex: number;
  endIndex: number;
  kind: 'carried' | 'missing';
}

/** The parts of the line that are not drawn solid. */
export function brokenStretches(points: readonly ChartPoint[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (let at = 1; at < points.length; at++) {
    const missing = points[at]!.value === null || points[at - 1]!.value === null;
    if (!missing && !points[at]!.carried) continue;
    const kind = missing ? 'missing' : 'carried';
    const last = stretches[stretches.length - 1];
    if (last?.kind === kind && last.endIndex === at - 1) last.endIndex = at;
    else stretches.push({ startIndex: at - 1, endIndex: at, kind });
  }
  return stretches;
}
