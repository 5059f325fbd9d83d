import type { Entries, Rating, Settings } from '../journal';
import { earlierImports, type TagChoices } from './plan';
import { entriesOf, placeMoods, type ScaleUses } from './read/moods';
import type { Reading } from './read/reading';

/** What the person decides in the preview. */
export interface Choices {
  /** By the mood's name. */
  moods: ReadonlyMap<string, Rating>;
  scales: ScaleUses;
  tags: TagChoices;
  settings: Partial<Settings>;
}

/** What was decided when the same app's file was last imported, so that a newer export reads as that one did. */
export function earlierChoices({ format }: Reading, existing: Entries): Choices {
  const alike = earlierImports(existing).filter((earlier) => earlier.format === format);
  return {
    moods: new Map(alike.flatMap(({ moods }) => moods.map(({ name, rating }) => [name, rating]))),
    scales: new Map(alike.at(-1)?.scales.map(({ name, ...use }) => [name, use])),
    tags: new Map(alike.flatMap(({ leftOutTags }) => leftOutTags.map((id) => [id, 'leaveOut']))),
    settings: {},
  };
}

export function chosenEntries(
  reading: Reading,
  { moods, scales }: Pick<Choices, 'moods' | 'scales'>,
): Entries {
  return entriesOf(reading, placeMoods(reading.moods, moods), scales);
}
