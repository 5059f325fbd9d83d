import type { CheckInKind } from '../../calendar';
import { foldName, type RatingKey } from '../../journal';
import { dateReader } from './dates';
import { Diary } from './diary';
import { MOOD_RATINGS } from './moods';
import { isMissing, numberIn, ratingIn } from './numbers';
import { BadCell, quoted, type Reading, type ReadOptions } from './reading';
import { columnsOf, notesFor, refuseIfCutOff, refuseIfSlipped, takeRows, textIn, type Table } from './table';

const COLUMNS = [
  'date',
  'date formatted',
  'time of day',
  'category',
  'rating/amount',
  'detail',
  'notes',
] as const;

const PARTS_OF_DAY = new Map<string, CheckInKind>([
  ['pre', 'morning'],
  ['am', 'morning'],
  ['mid', 'morning'],
  ['pm', 'evening'],
  ['all day', 'evening'],
]);
const RATED = new Map<string, RatingKey>([
  ['energy', 'energy'],
  ['sleep quality', 'sleep'],
]);
/** The categories whose `detail` holds names: the older exports' factors, and the groups of the newer ones. */
const FACTORS =
  /factors?$|^(lifestyle|active|activity|activities|social|work|creative|weather|behaviou?ral patterns)$/;
/** A factor with a level, as in `Caffeine - None`, that says that it did not happen. */
const ABSENT = / [-–—] none$/i;

function moodIn(text: string, column: number): number | null {
  if (isMissing(text)) return null;
  const value = numberIn(text);
  if (Number.isInteger(value) && value >= 1 && value <= 10) return Math.ceil(value / 2);
  throw new BadCell(column, `${quoted(text)} is not a whole number from 1 to 10`);
}

/** A spreadsheet that has opened the file saves `7:15` as a time of day. */
function minutesIn(text: string, column: number): number | null {
  if (isMissing(text)) return null;
  const [, hours, minutes] = /^([01]?\d|2[0-3]):([0-5]\d)(?::00)?(?:\s?am)?$/i.exec(text) ?? [];
  if (!hours) throw new BadCell(column, `${quoted(text)} is not a length of sleep, such as 7:15`);
  return Number(hours) * 60 + Number(minutes);
}

/** One row for each observation, oldest first. */
export function readBearable(table: Table, options: ReadOptions): Reading {
  const at = columnsOf(table, COLUMNS);
  refuseIfCutOff(table);
  const diary = new Diary('bearable', options);
  const note = notesFor(table, diary.reading);
  const columns = { date: at.date >= 0 ? at.date : at['date formatted'], time: at['time of day'] };
  const dates = table.rows.map((row) => ({ line: row.line, text: textIn(row, columns.date) }));
  const dateIn = dateReader(dates, columns.date, options);

  takeRows(table, diary.reading, (row) => {
    refuseIfSlipped(table, row);
    const category = foldName(textIn(row, at.category).slice(0, 100)).replace(/\s+/g, ' ');
    const rated = RATED.get(category);
    if (!rated && category !== 'mood' && category !== 'sleep' && !FACTORS.test(category)) {
      if (!category) throw new BadCell(at.category, 'the category is missing');
      // Not in quotes, so that each category is counted on its own.
      return { unread: `${quoted(textIn(row, at.category)).slice(1, -1)} rows are not imported` };
    }
    const date = dateIn(textIn(row, columns.date));
    const time = textIn(row, columns.time);
    const kind = PARTS_OF_DAY.get(foldName(time).replace(/\s+/g, ' '));
    const moment = kind ? diary.momentIn(date, kind, columns) : diary.momentAt(date, time, columns);
    const amount = [textIn(row, at['rating/amount']), at['rating/amount']] as const;

    const observe = () => {
      if (rated) return diary.rate(date, rated, ratingIn(...amount));
      if (category === 'mood')
        return diary.rate(moment.localDate, MOOD_RATINGS[moment.kind], moodIn(...amount));
      if (category === 'sleep') return diary.measure(date, 'sleepMinutes', minutesIn(...amount));
      const names = diary.tags.namesIn(textIn(row, at.detail)).filter((name) => !ABSENT.test(name));
      return diary.tag(moment, names, note(row.line, at.detail));
    };
    return [
      observe(),
      diary.write(moment, textIn(row, at.notes), row.line, note(row.line, at.notes)),
    ].includes(true);
  });
  return diary.finish();
}
