import { RATINGS, type Rating } from '../../journal';
import { round } from '../../scoring';
import { BadCell, quoted } from './reading';

const NO_VALUE = /^(|[-–—]|#?n\/?a|nan|null|none)$/i;
const DECIMAL = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Thousands, and then perhaps decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}(?:([.,\s'’])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function decimalOf(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function groupedOf(text: string): number {
  const parts = GROUPED.exec(text);
  return parts ? Number(`${parts[1]!.replace(/\D/g, '')}.${parts[3] ?? 0}`) : NaN;
}

export function ratingIn(text: string, column: number): Rating | null {
  if (NO_VALUE.test(text)) return null;
  const value = decimalOf(text);
  const rating = RATINGS.find((stop) => stop === value);
  if (!rating) throw new BadCell(column, `${quoted(text)} is not a whole number from 1 to 5`);
  return rating;
}

export function measureIn(
  text: string,
  column: number,
  limit: number,
  value = decimalOf(text),
): number | null {
  if (NO_VALUE.test(text)) return null;
  if (value <= limit) return value;
  throw new BadCell(column, `${quoted(text)} is not a number from 0 to ${limit}`);
}

/** Steps and minutes are whole, so `7.210` and `7,210` are thousands wherever that many are possible. */
export function countIn(text: string, column: number, limit: number): number | null {
  const grouped = groupedOf(text);
  const value = measureIn(text, column, limit, grouped <= limit ? grouped : decimalOf(text));
  return value === null ? null : round(value);
}

/** `7.5` would otherwise become a night of eight minutes. */
export function sleepMinutesIn(text: string, column: number, limit: number): number | null {
  const minutes = countIn(text, column, limit);
  if (minutes === null || minutes > 24 || Number.isInteger(decimalOf(text))) return minutes;
  throw new BadCell(column, `${quoted(text)} looks like hours, and this column takes minutes`);
}
