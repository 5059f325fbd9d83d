import { addDays, DAY_KIND_NAMES, daysBetween, shortDate, type LocalDate } from '../../calendar';
import { BANDS, type Band } from '../../journal';
import { BAND_DETAILS } from '../../scoring';
import type { Summary } from './summary';

const SIZE = { width: 690, height: 150 };
const PLOT = { left: 28, right: 630, top: 14, bottom: 128, inset: 8 };
const TICKS = 6;
/** A narrower shaded stretch is named by its initial. */
const NAMED_FROM_WIDTH = 18;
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
  shaded?: { first: LocalDate; last: LocalDate; name: string }[];
}

export function chartOf({ period: { first, scores }, length, away }: Summary): string {
  const shaded = (['leave', 'sick'] as const).flatMap((kind) =>
    away[kind].spells.map((spell) => ({ ...spell, name: DAY_KIND_NAMES[kind] })),
  );
  return lineChart({ label: 'Score by day', first, length, daysApart: 1, scores, shaded });
}

/** Scores over the bands, as SVG. The line breaks at a place with no score. */
export function lineChart({
  label,
  first,
  length,
  daysApart,
  scores,
  marks = [],
  shaded = [],
}: Line): string {
  const placeOf = (date: LocalDate) => daysBetween(first, date) / daysApart;
  const step = (PLOT.right - PLOT.left - 2 * PLOT.inset) / (length - 1);
  const x = (day: number) => (PLOT.left + PLOT.inset + day * step).toFixed(1);
  const points = scores.map(({ localDate, value }) => ({ day: placeOf(localDate), value }));
  const line = points.map(
    ({ day, value }, at) => `${points[at - 1]?.day === day - 1 ? 'L' : 'M'}${x(day)} ${y(value)}`,
  );
  const levels = [...BANDS.map((band) => BAND_DETAILS[band].from), 100];
  const ticks = Array.from({ length: TICKS }, (_, tick) => Math.round((tick * (length - 1)) / (TICKS - 1)));
  const spells = shaded.map(({ first: from, last: to, name }) => {
    const left = Number(x(placeOf(from))) - step / 2;
    const width = step * (placeOf(to) - placeOf(from) + 1);
    return (
      `<rect x="${left}" y="${PLOT.top}" width="${width}" height="${PLOT.bottom - PLOT.top}" fill="#26281C" opacity=".12"/>` +
      `<text x="${left + width / 2}" y="${PLOT.top - 3}" text-anchor="middle">${width < NAMED_FROM_WIDTH ? name[0] : name}</text>`
    );
  });
  const spoken = scores.map(({ localDate, value }) => `${shortDate(localDate)}: ${value}`).join(', ');
  return [
    `<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${label}. ${spoken || 'No scores.'}">`,
    ...bands(),
    ...spells,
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
