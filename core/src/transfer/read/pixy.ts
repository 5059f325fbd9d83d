import * as v from 'valibot';
import { clockTimeOf, isLocalDate, wallClockAt, type LocalDate } from '../../calendar';
import { cleanText } from '../../journal';
import { plainName, type Note } from './collect';
import { Diary, type Moment } from './diary';
import { refuseIfTooManyValues } from './json';
import { FILE_LIMITS, refuseOver } from './limits';
import { MOOD_RATINGS } from './moods';
import { BadCell, quoted, UnreadableFile, type Reading, type ReadOptions } from './reading';

const RATINGS = new Map(
  Object.entries({
    extremely_good: 5,
    very_good: 5,
    good: 4,
    neutral: 3,
    bad: 2,
    very_bad: 1,
    extremely_bad: 1,
  }),
);

const tags = v.nullish(v.array(v.unknown()), []);
const TAG = v.object({ id: v.string(), title: v.nullish(v.string()) });
/** Of the settings only the tags are taken, since they also hold the person's passcode. */
const FILE = v.object({
  items: v.custom<object>((items) => typeof items === 'object' && items !== null),
  tags,
  settings: v.nullish(v.object({ tags })),
});
const ITEM = v.object({
  date: v.string(),
  dateTime: v.nullish(v.string()),
  rating: v.string(),
  sleep: v.nullish(v.object({ quality: v.nullish(v.string()) })),
  message: v.nullish(v.string(), ''),
  tags: v.nullish(v.array(TAG), []),
});

function fileIn(text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, and so could quote the passcode.
    throw new UnreadableFile('cutOff', 'This JSON file is cut off or damaged. Export it again.');
  }
  const file = v.safeParse(FILE, json, { abortEarly: true });
  if (file.success) return file.output;
  throw new UnreadableFile(
    'unknownFormat',
    'This JSON file is not a Pixy export, which has “items” and “tags”. If it is from this app, choose the whole ZIP instead.',
  );
}

function ratingNamed(name: string): number {
  const rating = RATINGS.get(name.trim().toLowerCase());
  if (!rating) throw new BadCell(undefined, `${quoted(name)} is not one of Pixy’s ratings, such as “good”`);
  return rating;
}

/**
 * A time with an offset is read as the person's local time. One in UTC is read in the device's zone, and stays on
 * `date`.
 */
function momentOf(diary: Diary, date: LocalDate, dateTime: string | null | undefined): Moment {
  if (!dateTime) return diary.momentIn(date, 'evening');
  const instant = new Date(
    dateTime.replace(/[+-]\d\d:?\d\d$/, (offset) => (/[1-9]/.test(offset) ? '' : offset)),
  );
  if (!/^\d{4}-\d\d-\d\d[T ]\d/.test(dateTime) || Number.isNaN(instant.getTime())) {
    throw new BadCell(undefined, `${quoted(dateTime)} is not a date and time, such as 2026-03-04T21:10:00Z`);
  }
  const clock = wallClockAt(instant);
  // Midnight to the millisecond is a date that was given no time.
  const isMidnight = clock.minutes === 0 && instant.getTime() % 60_000 === 0;
  if (isMidnight || clock.date > date) return diary.momentIn(date, 'evening');
  return clock.date < date
    ? diary.momentIn(date, 'morning')
    : diary.momentAt(date, clockTimeOf(clock.minutes));
}

export function readPixy(bytes: Uint8Array, text: string, options: ReadOptions): Reading {
  refuseIfTooManyValues(bytes);
  const file = fileIn(text);
  // Older files key their items by date, and keep their tags among the settings.
  const items: unknown[] = Object.values(file.items);
  const listed = [...(file.settings?.tags ?? []), ...file.tags];
  refuseOver(items.length, FILE_LIMITS.lines, 'entries');
  refuseOver(listed.length, FILE_LIMITS.tags, 'different tags');
  if (items.length === 0) throw new UnreadableFile('empty', 'This Pixy export has no entries.');
  const nameOf = (title?: string | null) => plainName(title?.slice(0, 200) ?? '');
  const names = new Map(listed.filter((tag) => v.is(TAG, tag)).map(({ id, title }) => [id, nameOf(title)]));
  const diary = new Diary('pixy', options);
  const { reading } = diary;
  let logs = 0;

  function take(item: unknown, line: number, note: Note) {
    const parsed = v.safeParse(ITEM, item, { abortEarly: true });
    if (!parsed.success) {
      throw new BadCell(undefined, `${v.getDotPath(parsed.issues[0]) ?? 'it'} is missing or not valid`);
    }
    const { dateTime, rating, sleep, message, tags } = parsed.output;
    refuseOver((logs += tags.length), FILE_LIMITS.entries, 'logs of boosters and drainers');
    const date = parsed.output.date.trim();
    if (!isLocalDate(date))
      throw new BadCell(undefined, `${quoted(date)} is not a date that exists, such as 2026-03-04`);
    const moment = momentOf(diary, date, dateTime?.trim());
    const [mood, quality] = [ratingNamed(rating), sleep?.quality ? ratingNamed(sleep.quality) : null];
    const logged = tags.map(({ id, title }) => names.get(id) || nameOf(title));
    if (logged.includes('')) note('notes', 'a tag that the file does not name is left out');
    diary.rate(moment.localDate, MOOD_RATINGS[moment.kind], mood);
    diary.rate(date, 'sleep', quality);
    diary.tag(moment, logged.filter(Boolean), note);
    diary.write(moment, cleanText(message), line, note);
  }

  items.forEach((item, index) => {
    const place = { line: index + 1, isEntry: true };
    try {
      take(item, place.line, (list, reason) => reading[list].push({ ...place, reason }));
      reading.taken++;
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      reading.problems.push({ ...place, reason: error.reason });
    }
  });
  return diary.finish();
}
