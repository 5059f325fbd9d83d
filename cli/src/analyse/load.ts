import { steadySchedule, type ClockTime, type LocalDate } from '@burnout/core/calendar';
import { entryCount, foldName, type Entries, type Rating } from '@burnout/core/journal';
import {
  chosenEntries,
  MAX_FILE_BYTES,
  placeMoods,
  quoted,
  readFile,
  refuseIfTooLarge,
  sumUp,
  UnreadableFile,
  type DateOrder,
  type Reading,
  type ScaleUse,
} from '@burnout/core/transfer';
import { createReadStream } from 'node:fs';
import { readFile as readWhole, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';
import { checkLastDate } from './last-date';

export interface LoadOptions {
  moods?: ReadonlyMap<string, Rating>;
  scales?: ReadonlyMap<string, ScaleUse>;
  dateOrder?: DateOrder;
  dayStart?: ClockTime;
  /** The date to score as of, in place of the file's last. */
  today?: LocalDate;
}

/** Entries come only with no errors: a score from part of a file would look right and be wrong. */
export type Loaded = { entries: Entries; notes: string[] } | { errors: string[] };

export function explain(error: unknown): string {
  if (error instanceof UnreadableFile) {
    const hint = ' Add --date-order day-first or --date-order month-first.';
    return error.message + (error.code === 'ambiguousDates' ? hint : '');
  }
  const [, cause] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
  if (!cause) throw error;
  return `This file cannot be opened: ${cause}.`;
}

export async function bytesOf(path: string): Promise<Uint8Array> {
  const file = await stat(path);
  refuseIfTooLarge(file.size);
  // A pipe has no size, so its read stops one byte past the limit.
  return file.isFile() ? readWhole(path) : buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
}

/** A misspelt name would otherwise be ignored with no sign. */
function unusedNames(given: Iterable<string>, inFile: readonly { name: string }[], noun: string): string[] {
  const names = new Set(inFile.map(({ name }) => foldName(name)));
  const unused = names.size > 0 ? [...given].filter((name) => !names.has(foldName(name))) : [];
  return unused.map((name) => `no ${noun} is named ${quoted(name)}`);
}

/** What stops a file from being used, given the options, and what is worth knowing about it. */
export function remarksOn(reading: Reading, { moods: placed = new Map(), scales = new Map() }: LoadOptions) {
  const errors: string[] = [];
  const moods = placeMoods(reading.moods, placed);
  const unplaced = moods.filter(({ rating }) => rating === null);
  if (unplaced.length > 0) {
    const names = unplaced.map(({ name, count }) => `${quoted(name)} (${entryCount(count)})`);
    errors.push(
      `These moods have no rating: ${names.join(', ')}. Place each from 1 (worst) to 5 (best), as in --moods "solid=4,okay=3".`,
    );
  }
  const used = new Set([...scales.keys()].map(foldName));
  const notes = [
    ...sumUp(reading.notes),
    ...reading.scales
      .filter(({ name }) => !used.has(foldName(name)))
      .map(({ name }) => `the scale ${quoted(name)} is left out; --scales takes it as a rating`),
    ...unusedNames(scales.keys(), reading.scales, 'scale'),
    ...unusedNames(placed.keys(), moods, 'mood'),
  ];
  return { errors, notes };
}

function loadedFrom(reading: Reading, options: LoadOptions): Loaded {
  const remarks = remarksOn(reading, options);
  const errors = [...sumUp(reading.problems), ...remarks.errors];
  if (errors.length > 0) return { errors };
  const { moods = new Map(), scales = new Map() } = options;
  return { entries: chosenEntries(reading, { moods, scales }), notes: remarks.notes };
}

export async function load(path: string, options: LoadOptions): Promise<Loaded> {
  try {
    const bytes = await bytesOf(path);
    const { dateOrder } = options;
    const schedule = steadySchedule(options.dayStart);
    const upTo = async (today?: LocalDate) =>
      loadedFrom(await readFile(bytes, { dateOrder, schedule, today }), options);
    const loaded = await upTo();
    if ('errors' in loaded || options.today) return loaded;
    const { latest, note } = checkLastDate(loaded.entries);
    // Read again with the limit, which names each line past it.
    if (latest) return await upTo(latest);
    return note ? { ...loaded, notes: [...loaded.notes, note] } : loaded;
  } catch (error) {
    return { errors: [explain(error)] };
  }
}
