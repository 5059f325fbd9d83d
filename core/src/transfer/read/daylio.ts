import { decode } from 'html-entities';
import { DEFAULT_DAY_START, minutesOf, parseClockTime, slotAt } from '../../calendar';
import type { LocalDate, Slot } from '../../calendar';
import { cleanText, foldName, LIMITS, RATING_KEYS } from '../../journal';
import { fitted, namesIn, TagCollector } from './collect';
import { dateReader, outOfRange } from './dates';
import { defaultRatingOf } from './moods';
import { BadCell, emptyReading, quoted, UnreadableFile } from './reading';
import type { Mood, Reading, ReadOptions } from './reading';
import { columnsOf, refuseIfCutOff, notesFor, takeRows, type Row, type Table } from './table';
import { holdsWords } from './whole-columns';

const COLUMNS = [
  'full_date',
  'year',
  'date',
  'time',
  'mood',
  'activities',
  'scales',
  'note_title',
  'note',
] as const;
type Columns = Record<(typeof COLUMNS)[number], number>;

/** Daylio lets people name their own moods, but nobody has this many. */
const MAX_MOODS = 200;

export function isDaylioHeader(keys: string[]): boolean {
  return keys.includes('mood') && (keys.includes('fulldate') || keys.includes('date'));
}

/** A header with `date` and `mood` could be either format: a diary's moods are words. */
export function isDaylio(table: Table): boolean {
  const { keys } = table;
  if (keys.includes('fulldate') && keys.includes('mood')) return true;
  if (RATING_KEYS.some((key) => key !== 'mood' && keys.includes(key))) return false;
  const hasDiaryColumn = ['year', 'weekday', 'time', 'activities'].some((key) => keys.includes(key));
  return hasDiaryColumn && holdsWords(table, keys.indexOf('mood'));
}

/** Only Daylio's own markup goes, so that `<3` and `a <b` stay as they were typed. */
function plainText(html: string): string {
  const text = html
    .replace(/<(?:br ?\/?|\/p|\/li)>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(/<\/?(?:[bipus]|em|strong|strike|ul|ol|font|span)(?: [a-z]+=[^<>]{0,100})?>/gi, '');
  return cleanText(decode(text, { scope: 'strict' }));
}

/** Lines up a row that has a cell too many or too few: around its time, and otherwise at its end. */
function aligned({ cells }: Row, at: Columns, width: number): string[] {
  if (cells.length === width) return cells;
  const row = [...cells];
  const time = row.findIndex((cell) => cell.includes(':') && cell.length < 20 && parseClockTime(cell));
  if (at.time > 1 && time === at.time + 1) row.splice(at.time - 1, 1);
  if (at.time > 1 && time === at.time - 1) row.splice(time, 0, '');
  if (row.length < width && at.scales >= 0) row.splice(at.scales, 0, '');
  const lastCells = row.splice(width - 1).filter(Boolean);
  return [...row, lastCells.join(',')];
}

/** The oldest layout has no full date: only `June 22`, and the year beside it. */
function dateTextOf(cell: (column: keyof Columns) => string): string {
  if (cell('full_date')) return cell('full_date');
  const hasYear = /\d{4}|\d+\D+\d+\D+\d+/.test(cell('date').slice(0, 40));
  return hasYear || !cell('date') ? cell('date') : `${cell('date')} ${cell('year')}`.trim();
}

function slotOf(date: LocalDate, text: string, column: number, options: ReadOptions): Slot {
  if (!text) return { localDate: date, kind: 'evening' };
  const time = text.length < 20 && parseClockTime(text);
  if (!time) throw new BadCell(column, `${quoted(text)} is not a time, such as 21:10 or 9:05 PM`);
  return slotAt({ date, minutes: minutesOf(time) }, options.dayStart ?? DEFAULT_DAY_START);
}

/** Every tag comes out as a booster: its kind can be suggested only once the moods are placed. */
export async function readDaylio(table: Table, options: ReadOptions): Promise<Reading> {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table, 1);
  const reading = emptyReading('daylio');
  const note = notesFor(table, reading);
  const cellsOf = (row: Row) => {
    const cells = aligned(row, at, table.keys.length);
    return (column: keyof Columns) => cleanText(cells[at[column]] ?? '');
  };
  const dateColumn = at.full_date >= 0 ? at.full_date : at.date;
  const dates = table.rows.map((row) => ({ line: row.line, text: dateTextOf(cellsOf(row)) }));
  const dateIn = dateReader(dates, dateColumn, options);
  const tags = new TagCollector(reading, options.newId);
  const moods = new Map<string, Mood>();
  const notes = new Map<LocalDate, { line: number; when: string; text: string }[]>();

  await takeRows(table, reading, options.pause, (row) => {
    const cell = cellsOf(row);
    const date = dateIn(dateTextOf(cell));
    const slot = slotOf(date, cell('time'), at.time, options);
    const reason = outOfRange(slot.localDate, options.today);
    if (reason) throw new BadCell(dateColumn, reason);
    const name = cell('mood');
    const activities = namesIn(cell('activities'));
    const text = [cell('note_title'), cell('note')].map(plainText).filter(Boolean).join('\n');

    if (name) {
      const mood = moods.get(foldName(name)) ?? { name, count: 0, rating: defaultRatingOf(name) };
      moods.set(foldName(name), mood);
      mood.count++;
      reading.moodLogs.push({ ...slot, mood: mood.name });
    }
    for (const activity of activities) {
      tags.log(activity, 'booster', slot.localDate, note(row.line, at.activities));
    }
    if (text) {
      const written = notes.get(slot.localDate) ?? [];
      notes.set(slot.localDate, written);
      written.push({ line: row.line, when: `${date} ${parseClockTime(cell('time')) ?? ''}`, text });
    }
    return Boolean(name || text) || activities.length > 0;
  });

  if (moods.size > MAX_MOODS) {
    throw new UnreadableFile(
      'unknownFormat',
      `The mood column holds over ${MAX_MOODS} different names. Check that the columns match the header.`,
    );
  }
  for (const [localDate, written] of notes) {
    written.sort((a, b) => (a.when === b.when ? b.line - a.line : a.when < b.when ? -1 : 1));
    const whole = [...new Set(written.map(({ text }) => text))].join('\n\n');
    const noted = note(written[0]!.line, at.note);
    const text = fitted(whole, LIMITS.reflection, `the reflection for ${localDate}`, noted);
    reading.entries.reflections.push({ localDate, text });
  }
  reading.moods = [...moods.values()].sort((a, b) => b.count - a.count);
  return reading;
}
