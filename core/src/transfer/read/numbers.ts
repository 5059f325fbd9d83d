import { LIMITS, RATINGS, type Rating } from '../../journal';
import { round } from '../../scoring';
import { BadCell, quoted } from './reading';

const NO_VALUE = /^(|[-–—]|#?n\/?a|nan|null|none)$/i;
const DECIMAL = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Thousands, and then perhaps decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** A column's own unit may follow its number. */
const UNITS = { minutes: /min(ute)?s?$/i, steps: /steps?$/i, hrvMs: /ms$/i };
type Measure = keyof typeof UNITS;

export const MOST_HOURS = 24;

/** An empty cell, or one of the ways that people and programs write one. */
export const isMissing = (text: string) => NO_VALUE.test(text);

/** Also turns the wide digits of East Asian keyboards into plain ones. */
function figureIn(text: string, measure?: Measure): string {
  const plain = text.normalize('NFKC');
  return measure ? plain.replace(UNITS[measure], '').trim() : plain;
}

function decimalOf(figure: string): number {
  return DECIMAL.test(figure) ? Number(figure.replace(',', '.')) : NaN;
}

function groupedOf(figure: string): number {
  const parts = GROUPED.exec(figure);
  return parts ? Number(`${parts[1]!.replace(/\D/g, '')}.${parts[3] ?? 0}`) : NaN;
}

/** NaN unless the cell holds a plain number. */
export const numberIn = (text: string) => decimalOf(figureIn(text));

export function ratingIn(text: string, column: number): Rating | null {
  if (isMissing(text)) return null;
  const value = numberIn(text);
  const rating = RATINGS.find((stop) => stop === value);
  if (!rating) throw new BadCell(column, `${quoted(text)} is not a whole number from 1 to 5`);
  return rating;
}

export function measureIn(text: string, column: number, measure: Measure): number | null {
  if (isMissing(text)) return null;
  const value = decimalOf(figureIn(text, measure));
  if (value <= LIMITS[measure]) return value;
  throw new BadCell(column, `${quoted(text)} is not a number from 0 to ${LIMITS[measure]}`);
}

/** Steps and minutes are whole, so `7.210` and `7,210` are thousands wherever that many are possible. */
export function countIn(text: string, column: number, measure: Measure): number | null {
  const grouped = groupedOf(figureIn(text, measure));
  const value = grouped <= LIMITS[measure] ? grouped : measureIn(text, column, measure);
  return value === null ? null : round(value);
}

/** `7.5` would otherwise become a night of eight minutes. */
export function sleepMinutesIn(text: string, column: number): number | null {
  const minutes = countIn(text, column, 'minutes');
  if (minutes === null || minutes > MOST_HOURS || Number.isInteger(decimalOf(figureIn(text, 'minutes'))))
    return minutes;
  throw new BadCell(column, `${quoted(text)} looks like hours, and this column takes minutes`);
}
