import { CHECK_IN_KINDS, daysBetween, type CheckInKind, type LocalDate } from '../../calendar';
import { experimentFrom, type Assignment } from '../../experiments';
import { LIMITS, NO_RATINGS, RATING_KEYS, RATINGS_OF, TAG_KINDS } from '../../journal';
import type { CheckIn, Entries, HealthDay } from '../../journal';
import { cutToLimit, TagCollector, type Note } from './collect';
import { dateReader, outOfRange } from './dates';
import { dayKindIn } from './day-kind';
import { FILE_LIMITS } from './limits';
import { countIn, isMissing, measureIn, ratingIn, sleepMinutesIn } from './numbers';
import { BadCell, emptyReading, quoted, type Reading, type ReadOptions } from './reading';
import {
  columnsOf,
  isSummary,
  notesFor,
  noteUnreadColumns,
  refuseIfCutOff,
  refuseIfSlipped,
  takeRows,
  textIn,
  type Table,
} from './table';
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
  'day_kind',
  'experiment',
] as const;
type Column = (typeof COLUMNS)[number];

/** A cell's text and its column's index, as the readers of numbers take them. */
type CellOf = (column: Column) => [text: string, index: number];

/** An entry of which a date has at most one, such as its goal. */
interface Part<Value = unknown> {
  name: string;
  /** It can be planned, so its date may be in the future. */
  ahead?: true;
  /** Null if the row has none. Throws a BadCell if it has a wrong one. */
  read(cell: CellOf, localDate: LocalDate): Value | null;
  add(value: Value, entries: Entries, noteOn: (column: Column) => Note): void;
}

const part = <Value>(definition: Part<Value>): Part => definition;

function checkInOf(cell: CellOf, localDate: LocalDate, kind: CheckInKind): CheckIn | null {
  const checkIn: CheckIn = { localDate, kind, ...NO_RATINGS };
  for (const key of RATINGS_OF[kind]) checkIn[key] = ratingIn(...cell(key));
  return RATINGS_OF[kind].some((key) => checkIn[key]) ? checkIn : null;
}

const textOf = (column: Column) => (cell: CellOf, localDate: LocalDate) => {
  const [text] = cell(column);
  return text ? { localDate, text } : null;
};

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

/** A new column is a name in COLUMNS and a part here. */
const PARTS = [
  ...CHECK_IN_KINDS.map((kind) =>
    part({
      name: `${kind} check-in`,
      read: (cell, localDate) => checkInOf(cell, localDate, kind),
      add: (checkIn, { checkins }) => checkins.push(checkIn),
    }),
  ),
  part({ name: 'set of health values', read: healthOf, add: (day, { healthdays }) => healthdays.push(day) }),
  part({
    name: 'reflection',
    read: textOf('reflection'),
    add: ({ localDate, text }, { reflections }, noteOn) =>
      reflections.push({
        localDate,
        text: cutToLimit(text, FILE_LIMITS.text, 'the reflection', noteOn('reflection')),
      }),
  }),
  part({
    name: 'goal',
    read: textOf('goal'),
    add: ({ localDate, text }, { goals }, noteOn) =>
      goals.push({
        localDate,
        text: cutToLimit(text, FILE_LIMITS.text, 'the goal', noteOn('goal')),
        done: false,
      }),
  }),
  part({
    name: 'kind of day',
    ahead: true,
    read(cell, localDate) {
      const kind = dayKindIn(...cell('day_kind'));
      return kind && { localDate, kind };
    },
    add: (mark, { daymarks }) => daymarks.push(mark),
  }),
];

/** The days of the file's one experiment, which is put together once they have all been read. */
const experimentDays = (assigned: Map<LocalDate, Assignment>) =>
  part<[LocalDate, Assignment]>({
    name: 'experiment day',
    ahead: true,
    read(cell, localDate) {
      const [text, index] = cell('experiment');
      if (isMissing(text)) return null;
      const assignment = text.toLowerCase();
      if (assignment !== 'on' && assignment !== 'off')
        throw new BadCell(index, `${quoted(text)} is not on or off`);
      if (
        [...assigned.keys()].some((other) => Math.abs(daysBetween(other, localDate)) >= LIMITS.experimentDays)
      )
        throw new BadCell(index, 'a file holds one experiment, and this day is over a year from its others');
      return [localDate, assignment];
    },
    add: (day) => assigned.set(...day),
  });

/** One row a day. A row with a wrong cell is left out whole, so that it can be imported once mended. */
export function readSpreadsheet(table: Table, options: ReadOptions): Reading {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table);
  if (holdsWeekdays(table, at.day)) at.day = -1;
  for (const key of RATING_KEYS) refuseIfAnotherScale(table, at[key]);
  refuseIfHours(table, at.sleep_minutes);
  const reading = emptyReading('spreadsheet');
  const note = notesFor(table, reading);
  noteUnreadColumns(table, reading, Object.values(at));

  const dates = table.rows.map((row) => ({ line: row.line, text: textIn(row, at.date) }));
  const dateIn = dateReader(dates, at.date, options);
  const tags = new TagCollector(reading);
  const assigned = new Map<LocalDate, Assignment>();
  const parts = [...PARTS, experimentDays(assigned)];
  const seen = new Map<string, { line: number; value: unknown }>();

  takeRows(table, reading, (row) => {
    const cell: CellOf = (column) => [textIn(row, at[column]), at[column]];
    const noteOn = (column: Column) => note(row.line, at[column]);
    refuseIfSlipped(table, row);
    if (isSummary(textIn(row, at.date))) return false;
    const localDate = dateIn(textIn(row, at.date));
    const found = parts.flatMap(({ name, ahead, read, add }) => {
      const value = read(cell, localDate);
      return value === null ? [] : [{ name, ahead, value, add, earlier: seen.get(localDate + name) }];
    });
    const logs = TAG_KINDS.flatMap((kind) =>
      tags.namesIn(textIn(row, at[`${kind}s`])).map((name) => ({ name, kind })),
    );
    if (found.length + logs.length === 0) return false;
    const isPlan = logs.length === 0 && found.every(({ ahead }) => ahead);
    const reason = outOfRange(localDate, isPlan ? undefined : options.today);
    if (reason) throw new BadCell(at.date, reason);

    // A date may come again with its other half, or as an exact copy, but not with a different version.
    for (const { name, value, earlier } of found) {
      if (earlier && JSON.stringify(earlier.value) !== JSON.stringify(value)) {
        throw new BadCell(at.date, `line ${earlier.line} has a different ${name} for the same date`);
      }
    }
    for (const { name, value, add } of found.filter(({ earlier }) => !earlier)) {
      seen.set(localDate + name, { line: row.line, value });
      add(value, reading.entries, noteOn);
    }
    for (const { name, kind } of logs) tags.log(name, kind, localDate, noteOn(`${kind}s`));
    return true;
  });
  const experiment = experimentFrom(assigned);
  if (experiment) reading.entries.experiments.push(experiment);
  return reading;
}
