import { decode } from 'html-entities';
import { parseClockTime } from '../../calendar';
import { cleanText } from '../../journal';
import { dateReader } from './dates';
import { ScaleCollector } from './daylio-scales';
import { Diary } from './diary';
import type { Reading, ReadOptions } from './reading';
import { columnsOf, refuseIfCutOff, notesFor, takeRows, type Row, type Table } from './table';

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

/** Daylio's own names in English, German, French, Italian and Polish. */
const KNOWN_MOODS = {
  5: ['rad', 'super', 'alla grande', 'wspaniale'],
  4: ['good', 'gut', 'bien', 'bene', 'dobrze'],
  3: ['meh', 'ok', 'mouais', 'così così', 'tak sobie'],
  2: ['bad', 'schlecht', 'mauvais', 'male', 'źle'],
  1: ['awful', 'lausig', 'horrible', 'malissimo', 'okropnie'],
};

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

export function readDaylio(table: Table, options: ReadOptions): Reading {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table, 1);
  const diary = new Diary('daylio', options, KNOWN_MOODS);
  const note = notesFor(table, diary.reading);
  const cellsOf = (row: Row) => {
    const cells = aligned(row, at, table.keys.length);
    return (column: keyof Columns) => cleanText(cells[at[column]] ?? '');
  };
  const columns = { date: at.full_date >= 0 ? at.full_date : at.date, time: at.time };
  const dates = table.rows.map((row) => ({ line: row.line, text: dateTextOf(cellsOf(row)) }));
  const dateIn = dateReader(dates, columns.date, options);
  const scales = new ScaleCollector();

  takeRows(table, diary.reading, (row) => {
    const cell = cellsOf(row);
    const moment = diary.momentAt(dateIn(dateTextOf(cell)), cell('time'), columns);
    const text = [cell('note_title'), cell('note')].map(plainText).filter(Boolean).join('\n');
    return [
      diary.feel(moment, [cell('mood')]),
      diary.tag(moment, diary.tags.namesIn(cell('activities')), note(row.line, at.activities)),
      scales.log(cell('scales'), moment.localDate, note(row.line, at.scales)),
      // Daylio lists the newest first.
      diary.write(moment, text, -row.line, note(row.line, at.note)),
    ].includes(true);
  });
  return { ...diary.finish(), scales: scales.finish() };
}
