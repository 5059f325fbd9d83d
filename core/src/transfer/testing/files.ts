import { addDays } from '../../calendar';
import { entriesOf, readFile } from '..';

export { noEntries } from '../../journal';

export const read = (content, options = {}) =>
  readFile(typeof content === 'string' ? Buffer.from(content) : content, {
    ...options,
  });

/** Entries with each tag's id replaced by its name. */
export function named(entries) {
  const names = new Map(entries.tags.map((tag) => [tag.id, tag.name]));
  return {
    ...entries,
    tags: entries.tags.map(({ name, kind }) => ({ name, kind })),
    taglogs: entries.taglogs.map(({ localDate, tagId }) => `${localDate} ${names.get(tagId)}`),
  };
}

export const entriesIn = async (content, options = {}) => entriesOf(await read(content, options));

export const PROFILE = {
  userId: '7d0c1c3e-52a4-4a0b-9d0e-0a8a1f6f4b11',
  email: 'person@example.com',
  createdAt: null,
  role: 'member',
  organisation: null,
};

/** A made-up spreadsheet of `days` days that end on `last`, with 50 tags and long reflections. */
export function longSpreadsheet(days, last) {
  const rows = Array.from({ length: days }, (_, day) => {
    const rating = (step) => 1 + ((day * step + Math.floor(day / 9)) % 5);
    const date = addDays(last, day + 1 - days);
    const reflection = `"Day ${day}: ${'a long day, then a walk. '.repeat(39).trim()}"`;
    const tags = [`Lift ${day % 25} | Lift ${(day * 7 + 3) % 25}`, `Drag ${(day * 3) % 25}`];
    return [date, ...[1, 2, 3, 4, 6].map(rating), ...tags, reflection, 330 + (day % 150)].join(',');
  });
  return ['date,energy,mood,sleep,day,recovery,boosters,drainers,reflection,sleep_minutes', ...rows, ''].join(
    '\n',
  );
}

/** A made-up Daylio diary, newest first, in which each of `activities` names comes round in turn. */
export function longDiary(days, last, activities) {
  const moods = ['rad', 'good', 'solid', 'bad', 'good', 'meh', 'solid'];
  const rows = Array.from({ length: days }, (_, age) => {
    const names = [0, 1, 2, 3].map((nth) => `activity ${(age * 4 + nth) % activities}`);
    return `${addDays(last, -age)},,,9:05 PM,${moods[age % moods.length]},${names.join(' | ')},,`;
  });
  return ['full_date,date,weekday,time,mood,activities,note_title,note', ...rows].join('\n');
}
