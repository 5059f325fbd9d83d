import type { ClockTime } from '@burnout/core/calendar';
import { counted, foldName, type Entries, type Rating } from '@burnout/core/journal';
import {
  describeRemark,
  entriesOf,
  MAX_FILE_BYTES,
  placeMoods,
  quoted,
  readFile,
  refuseIfTooLarge,
  UnreadableFile,
  type DateOrder,
} from '@burnout/core/transfer';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';

export interface LoadOptions {
  moods?: Map<string, Rating>;
  dateOrder?: DateOrder;
  dayStart?: ClockTime;
}

/** Entries come only with no errors: a score from part of a file would look right and be wrong. */
export type Loaded = { entries: Entries; notes: string[] } | { errors: string[] };

function explain(error: unknown): string {
  if (error instanceof UnreadableFile) {
    const hint = ' Add --date-order day-first or --date-order month-first.';
    return error.message + (error.code === 'ambiguousDates' ? hint : '');
  }
  const [, cause] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
  if (!cause) throw error;
  return `This file cannot be opened: ${cause}.`;
}

export async function load(
  path: string,
  { moods: placed = new Map(), dateOrder, dayStart }: LoadOptions,
): Promise<Loaded> {
  try {
    refuseIfTooLarge((await stat(path)).size);
    // A pipe has no size, so the read stops one byte past the limit.
    const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
    const reading = await readFile(bytes, { newId: randomUUID, pause: async () => {}, dateOrder, dayStart });
    const errors = reading.problems.map(describeRemark);
    const moods = placeMoods(reading.moods, placed);
    const unplaced = moods.filter(({ rating }) => rating === null);
    if (unplaced.length > 0) {
      const names = unplaced.map(
        ({ name, count }) => `${quoted(name)} (${counted(count, 'entry', 'entries')})`,
      );
      errors.push(
        `These moods have no rating: ${names.join(', ')}. Place each from 1 (worst) to 5 (best), as in --moods "solid=4,okay=3".`,
      );
    }
    if (errors.length > 0) return { errors };
    // A misspelt name would otherwise leave that mood at Daylio's default, with no sign.
    const inFile = new Set(moods.map(({ name }) => foldName(name)));
    const unused =
      reading.format === 'daylio' ? [...placed.keys()].filter((name) => !inFile.has(foldName(name))) : [];
    const notes = [
      ...reading.notes.map(describeRemark),
      ...unused.map((name) => `no mood is named ${quoted(name)}`),
    ];
    return { entries: entriesOf(reading, moods), notes };
  } catch (error) {
    return { errors: [explain(error)] };
  }
}
