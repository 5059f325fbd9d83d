import { CHECK_IN_KINDS, type LocalDate } from '../../calendar';
import { cleanText, LIMITS, NO_RATINGS, RATING_KEYS, RATINGS_OF, TAG_KINDS } from '../../journal';
import type { CheckIn, HealthDay } from '../../journal';
import { fitted, namesIn, TagCollector } from './collect';
import { dateReader, outOfRange } from './dates';
import { countIn, isMissing, measureIn, ratingIn, sleepMinutesIn } from './numbers';
import { BadCell, emptyReading, type Reading, type ReadOptions } from './reading';
import { columnsOf, isBlank, refuseIfCutOff, notesFor, takeRows, type Row, type Table } from './table';
import { holdsWeekdays, refuseIfAnotherScale, refuseIfHours } from './whole-columns';

const COLUMNS = [
  'date',
  ...RATING_KEYS,
  'boosters',
  'drainers',
  'reflection',
  'goal',
  'sleep_minutes',
  'steps',
  'exercise_minutes',
  'hrv_ms',
] as const;
type Column = (typeof COLUMNS)[number];

const SUMMARY_ROW = /^(grand total|totals?|sum|averages?|avg|mean):?$/i;

/** A cell's text and its column's index, as the readers of numbers take them. */
type CellOf = (column: Column) => [text: string, index: number];

export function isSpreadsheetHeader(keys: string[]): boolean {
  return keys.includes('date') && RATING_KEYS.some((key) => keys.includes(key));
}

function checkInsOf(cell: CellOf, localDate: LocalDate): CheckIn[] {
  return CHECK_IN_KINDS.flatMap((kind) => {
    const checkIn: CheckIn = { localDate, kind, ...NO_RATINGS };
    for (const key of RATINGS_OF[kind]) checkIn[key] = ratingIn(...cell(key));
    return RATINGS_OF[kind].some((key) => checkIn[key]) ? [checkIn] : [];
  });
}

function healthOf(cell: CellOf, localDate: LocalDate): HealthDay | null {
  // No sleep, steps or HRV at all is an unworn watch. No exercise is a fact.
  const values = {
    sleepMinutes: sleepMinutesIn(...cell('sleep_minutes')) || null,
    steps: countIn(...cell('steps'), 'steps') || null,
    exerciseMinutes: countIn(...cell('exercise_minutes'), 'minutes'),
    hrvMs: measureIn(...cell('hrv_ms'), 'hrvMs') || null,
  };
  const known = Object.values(values).some((value) => value !== null);
  return known ? { localDate, ...values, hrvMethod: 'rmssd' } : null;
}

/** One row a day. A row with a wrong cell is left out whole, so that it can be imported once mended. */
export async function readSpreadsheet(table: Table, options: ReadOptions): Promise<Reading> {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table);
  if (holdsWeekdays(table, at.day)) at.day = -1;
  for (const key of RATING_KEYS) refuseIfAnotherScale(table, at[key]);
  refuseIfHours(table, at.sleep_minutes);
  const reading = emptyReading('spreadsheet');
  const { entries } = reading;
  const note = notesFor(table, reading);
  const used = new Set(Object.values(at));
  table.header.cells.forEach((name, index) => {
    if (!isBlank(name) && !used.has(index))
      note(table.header.line, index)('notes', 'this column is not imported');
  });

  const textIn = (row: Row, column: Column) => cleanText(row.cells[at[column]] ?? '');
  const dates = table.rows.map((row) => ({ line: row.line, text: textIn(row, 'date') }));
  const dateIn = dateReader(dates, at.date, options);
  const tags = new TagCollector(reading, options.newId);
  const seen = new Map<string, { line: number; value: unknown }>();

  await takeRows(table, reading, options.pause, (row) => {
    const { line } = row;
    const cell: CellOf = (column) => [textIn(row, column), at[column]];
    if (!row.cells.slice(table.keys.length).every(isBlank)) {
      throw new BadCell(undefined, 'this row has more cells than the header, so they may have slipped');
    }
    if (SUMMARY_ROW.test(textIn(row, 'date'))) return false;
    const localDate = dateIn(textIn(row, 'date'));
    const checkIns = checkInsOf(cell, localDate);
    const health = healthOf(cell, localDate);
    const texts = { reflection: textIn(row, 'reflection'), goal: textIn(row, 'goal') };
    const logs = TAG_KINDS.flatMap((kind) =>
      namesIn(textIn(row, `${kind}s`))
        .filter((name) => !isMissing(name))
        .map((name) => ({ name, kind })),
    );
    const parts = Object.entries({
      ...Object.fromEntries(checkIns.map((checkIn) => [`${checkIn.kind} check-in`, checkIn])),
      ...texts,
      'set of health values': health,
    }).filter(([, value]) => value);
    if (parts.length + logs.length === 0) return false;
    const reason = outOfRange(localDate, options.today);
    if (reason) throw new BadCell(at.date, reason);

    // A date may come again with its other half, or as an exact copy, but not with a different version.
    for (const [part, value] of parts) {
      const earlier = seen.get(localDate + part);
      if (earlier && JSON.stringify(earlier.value) !== JSON.stringify(value)) {
        throw new BadCell(at.date, `line ${earlier.line} has a different ${part} for the same date`);
      }
    }
    for (const [part, value] of parts) {
      if (!seen.has(localDate + part)) seen.set(localDate + part, { line, value });
    }
    const isNew = (part: string) => seen.get(localDate + part)?.line === line;
    const fit = (column: keyof typeof texts) =>
      fitted(texts[column], LIMITS[column], `the ${column}`, note(line, at[column]));

    entries.checkins.push(...checkIns.filter(({ kind }) => isNew(`${kind} check-in`)));
    if (health && isNew('set of health values')) entries.healthdays.push(health);
    if (isNew('reflection')) entries.reflections.push({ localDate, text: fit('reflection') });
    if (isNew('goal')) entries.goals.push({ localDate, text: fit('goal'), done: false });
    for (const { name, kind } of logs) tags.log(name, kind, localDate, note(line, at[`${kind}s`]));
    return true;
  });
  return reading;
}
