import * as v from 'valibot';
import {
  CHECK_IN_KINDS,
  DAY_KINDS,
  DEFAULT_DAY_START,
  DEFAULT_START_AFTER_NIGHT,
  LONGEST_CYCLE_DAYS,
  type CheckInKind,
} from '../calendar';
import { clockTime, flag, listOf, localDate, orNull, text, timestamp, upTo, uuid, wholeUpTo } from './fields';
import { RATING_KEYS, RATINGS, RATINGS_OF } from './ratings';

/** Lengths of text are in code points. */
export const LIMITS = {
  /** `goal` and `reflection` limit typing. Imported text, or two devices' texts together, can reach `storedText`. */
  goal: 120,
  reflection: 1000,
  storedText: 100_000,
  tagName: 40,
  fileName: 120,
  minutes: 1440,
  steps: 1_000_000,
  hrvMs: 1000,
  experimentDays: 366,
} as const;

export const TAG_KINDS = ['booster', 'drainer'] as const;

/** What a tag is about, which decides its advice. `other` also stands for a question that was skipped. */
export const TAG_THEMES = [
  'workload',
  'hours',
  'meetings',
  'cover',
  'nights',
  'conflict',
  'breaks',
  'sleep',
  'screens',
  'alcohol',
  'movement',
  'outdoors',
  'people',
  'rest',
  'other',
] as const;

export type Fields = Record<string, unknown>;

export interface TableDefinition {
  /** What screens call one entry, and all of them. */
  names: readonly [one: string, all: string];
  /** The fields that identify an entry. Their values hold no slash. */
  key: readonly string[];
  /** A field that is added later needs a default, which earlier entries and exports then take. */
  fields: v.ObjectEntries;
  /**
   * The kind of record that holds it. The server sees which dates have a `day` record, so what must not give
   * a date away belongs in a `list`. A list is a property of the Journal, under its table's name.
   */
  storedIn: 'day' | 'list' | 'tags' | 'settings';
  /** For a table with one entry a day: its property of a Day. */
  dayField?: string;
  /** A rule across fields. */
  check?: { holds(entry: Fields): boolean; message: string };
  /** Each turns an earlier shape into the next as it is read, and leaves a later shape as it is. */
  migrations?: readonly ((fields: Fields) => Fields)[];
  /** A text field in which two concurrent edits are both kept. */
  keepsBoth?: string;
  /** Its fields make sense only together, so an edit sets them all. */
  mergesWhole?: true;
  /** No edit brings a deleted entry back. */
  deletionIsFinal?: true;
}

const rating = orNull(v.picklist(RATINGS));
// Imported entries may have these. For all others, an export derives them.
const id = v.optional(uuid);
const createdAt = v.optional(timestamp);

/** Every table of the journal. Storage, merging, sync and export all follow this. */
export const TABLE_DEFINITIONS = {
  // Tags come first because their logs refer to them.
  tags: {
    names: ['Booster or drainer', 'Boosters and drainers'],
    key: ['id'],
    storedIn: 'tags',
    deletionIsFinal: true,
    fields: {
      id: uuid,
      name: v.pipe(text(LIMITS.tagName), v.nonEmpty()),
      kind: v.picklist(TAG_KINDS),
      archived: flag,
      theme: v.optional(v.picklist(TAG_THEMES)),
    },
  },
  checkins: {
    names: ['Check-in', 'Check-ins'],
    key: ['localDate', 'kind'],
    storedIn: 'day',
    fields: {
      id,
      localDate,
      kind: v.picklist(CHECK_IN_KINDS),
      energy: rating,
      mood: rating,
      sleep: rating,
      day: rating,
      recovery: rating,
      createdAt,
    },
    check: {
      holds(entry) {
        const given = RATING_KEYS.filter((key) => entry[key] !== null);
        return given.length > 0 && given.every((key) => RATINGS_OF[entry.kind as CheckInKind].includes(key));
      },
      message: 'needs at least one rating, and only those of its own kind',
    },
  },
  goals: {
    names: ['Goal', 'Goals'],
    key: ['localDate'],
    storedIn: 'day',
    dayField: 'goal',
    keepsBoth: 'text',
    fields: { id, localDate, text: text(LIMITS.storedText), done: flag },
  },
  reflections: {
    names: ['Reflection', 'Reflections'],
    key: ['localDate'],
    storedIn: 'day',
    dayField: 'reflection',
    keepsBoth: 'text',
    fields: { id, localDate, text: text(LIMITS.storedText) },
  },
  taglogs: {
    names: ['Booster or drainer', 'Booster and drainer logs'],
    key: ['localDate', 'tagId'],
    storedIn: 'day',
    fields: { id, tagId: uuid, localDate },
  },
  healthdays: {
    names: ['Health summary', 'Days of health data'],
    key: ['localDate'],
    storedIn: 'day',
    dayField: 'health',
    mergesWhole: true,
    fields: {
      localDate,
      sleepMinutes: orNull(wholeUpTo(LIMITS.minutes)),
      steps: orNull(wholeUpTo(LIMITS.steps)),
      exerciseMinutes: orNull(wholeUpTo(LIMITS.minutes)),
      hrvMs: orNull(upTo(LIMITS.hrvMs)),
      hrvMethod: v.optional(v.picklist(['rmssd', 'sdnn']), 'rmssd'),
    },
  },
  insights: {
    names: ['Insight', 'Insights'],
    key: ['localDate'],
    storedIn: 'day',
    dayField: 'insight',
    mergesWhole: true,
    fields: {
      id,
      localDate,
      createdAt,
      state: v.picklist(['new', 'tried', 'dismissed']),
      /** Its rule and subject, as `lowSleep` or `drainer:<tag id>`. It is worded when it is shown. */
      topic: orNull(text(100)),
      suggestionId: orNull(text(100)),
      answeredOn: orNull(localDate),
    },
    migrations: [({ dismissedOn, ...fields }) => ({ answeredOn: dismissedOn, ...fields })],
  },
  rotas: {
    names: ['Rota', 'Rotas'],
    key: ['localDate'],
    storedIn: 'list',
    fields: { localDate, cycle: v.pipe(v.string(), v.regex(/^[WNO]*$/), v.maxLength(LONGEST_CYCLE_DAYS)) },
  },
  daymarks: {
    names: ['Kind of day', 'Marked days'],
    key: ['localDate'],
    storedIn: 'list',
    fields: { localDate, kind: v.picklist(DAY_KINDS) },
  },
  reviews: {
    names: ['Weekly focus', 'Weekly focuses'],
    key: ['localDate'],
    storedIn: 'list',
    /** The Monday of the week that was reviewed, and the focus chosen for the week after. */
    fields: { localDate, focus: v.pipe(text(LIMITS.goal), v.nonEmpty()) },
  },
  experiments: {
    names: ['Experiment', 'Experiments'],
    key: ['localDate'],
    storedIn: 'list',
    mergesWhole: true,
    fields: {
      localDate,
      action: v.pipe(text(LIMITS.goal), v.nonEmpty()),
      /** A mark for each day from `localDate`: 1 for "do it", 0 for "as usual" and - for neither. */
      plan: v.pipe(v.string(), v.regex(/^[10-]+$/), v.maxLength(LIMITS.experimentDays)),
      workdaysOnly: flag,
      stoppedOn: orNull(localDate),
      /** What the person made of the result. */
      answer: orNull(v.picklist(['kept', 'closed'])),
    },
  },
  experimentdays: {
    names: ['Experiment answer', 'Experiment answers'],
    key: ['localDate'],
    storedIn: 'day',
    dayField: 'experiment',
    fields: { localDate, done: v.boolean() },
  },
  imports: {
    names: ['Import', 'Imports'],
    key: ['id'],
    storedIn: 'list',
    fields: {
      /** Every entry that it added is stored under this id. */
      id: uuid,
      fileName: text(LIMITS.fileName),
      format: v.string(),
      importedAt: timestamp,
      importedOn: localDate,
      /** The last date in the file. */
      lastDate: orNull(localDate),
      count: v.number(),
      finished: flag,
      /** The settings that it changed. */
      settings: listOf(v.object({ key: v.string(), before: v.unknown(), after: v.unknown() })),
      // The rest is for the next import of a newer file.
      /** From a tag's id in the file to that of the journal's tag of the same name. */
      joinedTags: v.optional(v.record(uuid, uuid), {}),
      leftOutTags: listOf(uuid),
      moods: listOf(v.object({ name: v.string(), rating: v.picklist(RATINGS) })),
      scales: listOf(v.object({ name: v.string(), key: v.picklist(RATING_KEYS), reversed: v.boolean() })),
    },
  },
  settings: {
    names: ['Settings', 'Settings'],
    key: [],
    storedIn: 'settings',
    fields: {
      timezone: orNull(text(64)),
      dayStart: v.optional(clockTime, DEFAULT_DAY_START),
      morningReminder: orNull(clockTime),
      eveningReminder: orNull(clockTime),
      startAfterNight: v.optional(clockTime, DEFAULT_START_AFTER_NIGHT),
      /** The times of the two reminders that come after a night shift. Until set, they follow the late start. */
      bedReminderAfterNight: orNull(clockTime),
      wakeReminderAfterNight: orNull(clockTime),
      remindWhenAway: flag,
      healthLinked: flag,
      onboarded: flag,
      country: orNull(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
    },
  },
} as const satisfies Record<string, TableDefinition>;
