import { addDays, DAY_KIND_NAMES, daysBetween, shortDate, type LocalDate } from '../../calendar';
import {
  BAND_EDGES,
  geometryOf,
  MARGIN,
  markAt,
  SHADE_OPACITY,
  shadeOver,
  ticksOf,
  xOf,
  yOf,
  type Geometry,
} from '../../charts';
import { BANDS, type Band } from '../../journal';
import { BAND_DETAILS } from '../../scoring';
import type { Summary } from './summary';

const WIDTH = 602;
/** The room for words around the shaded area. */
const AROUND = { left: 28, right: 60, top: 4, bottom: 22 };
const TICK_WIDTH = 49;
/** A narrower shaded stretch is named by its initial. */
const NAMED_FROM_WIDTH = 18;
const INK = '#26281C';
/** Pale enough for a grey printer. Each band also has its name beside it. */
export const WASHES: Record<Band, string> = {
  low: '#E9F0E1',
  watch: '#F8F1D6',
  elevated: '#F6E5D5',
  high: '#EDE0E5',
};

const word = (text: string | number, x: number, y: number, anchor = 'middle') =>
  `<text x="${x}" y="${y}" dy="4" text-anchor="${anchor}">${text}</text>`;

function scale(geometry: Geometry): string[] {
  const bands = BANDS.map((band, rank) => {
    const [bottom, top] = [yOf(geometry, BAND_EDGES[rank]!), yOf(geometry, BAND_EDGES[rank + 1]!)];
    return (
      `<rect y="${top}" width="${WIDTH}" height="${bottom - top}" fill="${WASHES[band]}" stroke="#fff"/>` +
      word(BAND_DETAILS[band].name, WIDTH + 6, (top + bottom) / 2, 'start')
    );
  });
  return [...bands, ...BAND_EDGES.map((edge) => word(edge, -6, yOf(geometry, edge), 'end'))];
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
  /** Added to the least height, where the page has room. */
  taller?: number;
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
  taller = 0,
}: Line): string {
  const geometry = geometryOf(WIDTH, 114 + taller, length);
  const base = yOf(geometry, 0);
  const placeOf = (date: LocalDate) => daysBetween(first, date) / daysApart;
  const points = scores.map(({ localDate, value }) => {
    const place = placeOf(localDate);
    return { place, x: xOf(geometry, place), y: yOf(geometry, value) };
  });
  const line = points.map(
    ({ place, x, y }, at) => `${points[at - 1]?.place === place - 1 ? 'L' : 'M'}${x} ${y}`,
  );
  const spells = shaded.map((spell) => {
    const [from, to] = [placeOf(spell.first), placeOf(spell.last)];
    const named = geometry.step * (to - from + 1) >= NAMED_FROM_WIDTH;
    return (
      `<path d="${shadeOver(geometry, from, to)}" fill="${INK}" opacity="${SHADE_OPACITY}"/>` +
      word(named ? spell.name : spell.name[0]!, xOf(geometry, (from + to) / 2), MARGIN - 7)
    );
  });
  const spoken = scores.map(({ localDate, value }) => `${shortDate(localDate)}: ${value}`).join(', ');
  const { left, right, top, bottom } = AROUND;
  return [
    `<svg viewBox="${-left} ${-top} ${left + WIDTH + right} ${top + base + bottom}" role="img" aria-label="${label}. ${spoken || 'No scores.'}">`,
    ...scale(geometry),
    ...spells,
    ...ticksOf(geometry, TICK_WIDTH).map(({ index }) =>
      word(shortDate(addDays(first, index * daysApart)), xOf(geometry, index), base + 12),
    ),
    `<path d="${line.join('')}" fill="none" stroke="${INK}" stroke-width="1.5" stroke-linejoin="round"/>`,
    ...points.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${length > 30 ? 1.8 : 2.6}" fill="${INK}"/>`),
    ...marks.map((date) => `<path d="${markAt(xOf(geometry, placeOf(date)), base, 10)}" fill="#4A5A1E"/>`),
    '</svg>',
  ].join('\n');
}
