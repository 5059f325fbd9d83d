import { addDays, daysBetween, shortDate, type LocalDate } from '../../calendar';
import { BANDS, type Band } from '../../journal';
import { BAND_DETAILS } from '../../scoring';
import type { Summary } from './summary';

const SIZE = { width: 690, height: 160 };
const PLOT = { left: 28, right: 630, top: 8, bottom: 138, inset: 8 };
const TICKS = 6;
/** Pale enough for a grey printer. Each band also has its name beside it. */
export const WASHES: Record<Band, string> = {
  low: '#E9F0E1',
  watch: '#F8F1D6',
  elevated: '#F6E5D5',
  high: '#EDE0E5',
};

const y = (value: number) => (PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / 100).toFixed(1);

function bands(): string[] {
  return BANDS.map((band) => {
    const { from, to, name } = BAND_DETAILS[band];
    const top = Math.min(100, to + 1);
    const height = (Number(y(from)) - Number(y(top))).toFixed(1);
    return (
      `<rect x="${PLOT.left}" y="${y(top)}" width="${PLOT.right - PLOT.left}" height="${height}" fill="${WASHES[band]}" stroke="#fff"/>` +
      `<text x="${PLOT.right + 6}" y="${y((from + top) / 2)}" dy="4">${name}</text>`
    );
  });
}

interface Line {
  label: string;
  first: LocalDate;
  /** How many places the axis has, and the days from one to the next. */
  length: number;
  daysApart: number;
  scores: readonly { localDate: LocalDate; value: number }[];
  /** Dates to mark on the axis. */
  marks?: LocalDate[];
}

export function chartOf({ period: { first, scores }, length }: Summary): string {
  return lineChart({ label: 'Score by day', first, length, daysApart: 1, scores });
}

/** Scores over the bands, as SVG. The line breaks at a place with no score. */
export function lineChart({ label, first, length, daysApart, scores, marks = [] }: Line): string {
  const placeOf = (date: LocalDate) => daysBetween(first, date) / daysApart;
  const step = (PLOT.right - PLOT.left - 2 * PLOT.inset) / (length - 1);
  const x = (day: number) => (PLOT.left + PLOT.inset + day * step).toFixed(1);
  const points = scores.map(({ localDate, value }) => ({ day: placeOf(localDate), value }));
  const line = points.map(
    ({ day, value }, at) => `${points[at - 1]?.day === day - 1 ? 'L' : 'M'}${x(day)} ${y(value)}`,
  );
  const levels = [...BANDS.map((band) => BAND_DETAILS[band].from), 100];
  const ticks = Array.from({ length: TICKS }, (_, tick) => Math.round((tick * (length - 1)) / (TICKS - 1)));
  const spoken = scores.map(({ localDate, value }) => `${shortDate(localDate)}: ${value}`).join(', ');
  return [
    `<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${label}. ${spoken || 'No scores.'}">`,
    ...bands(),
    ...levels.map(
      (level) => `<text x="${PLOT.left - 6}" y="${y(level)}" dy="4" text-anchor="end">${level}</text>`,
    ),
    ...ticks.map(
      (day) =>
        `<text x="${x(day)}" y="${PLOT.bottom + 16}" text-anchor="middle">${shortDate(addDays(first, day * daysApart))}</text>`,
    ),
    `<path d="${line.join('')}" fill="none" stroke="#26281C" stroke-width="1.5" stroke-linejoin="round"/>`,
    ...points.map(
      ({ day, value }) =>
        `<circle cx="${x(day)}" cy="${y(value)}" r="${length > 30 ? 1.8 : 2.6}" fill="#26281C"/>`,
    ),
    ...marks.map((date) => `<path d="M${x(placeOf(date))} ${PLOT.bottom - 10}l5 10h-10z" fill="#4A5A1E"/>`),
    '</svg>',
  ].join('\n');
}
