import * as v from 'valibot';
import { CHECK_IN_KINDS, DEFAULT_DAY_START, isClockTime, isLocalDate } from '../calendar';
import { RATINGS, RATINGS_OF, RATING_KEYS } from './ratings';
import { characterCount } from './text';

/** The server's limits, which a test holds against its OpenAPI document. Text is in code points. */
export const LIMITS = {
  goal: 120,
  reflection: 1000,
  tagName: 40,
  insightText: 500,
  minutes: 1440,
  steps: 1_000_000,
  hrvMs: 1000,
} as const;

export const TAG_KINDS = ['booster', 'drainer'] as const;
export const BANDS = ['low', 'watch', 'elevated', 'high'] as const;
export const TRENDS = ['rising', 'steady', 'falling', 'unknown'] as const;
/** In the order that breaks ties. */
export const FACTOR_KEYS = [
  'shortSleep',
  'lowHrv',
  'exercise',
  'energy',
  'sleep',
  'recovery',
  'mood',
  'day',
  'steps',
] as const;

const localDate = v.pipe(v.string(), v.check(isLocalDate, 'is not a date that exists'));
const clockTime = v.pipe(v.string(), v.check(isClockTime, 'is not a time as HH:mm'));
const uuid = v.pipe(v.string(), v.uuid());
const rating = v.nullable(v.picklist(RATINGS));
const upTo = (limit: number) => v.pipe(v.number(), v.minValue(0), v.maxValue(limit));
const wholeUpTo = (limit: number) => v.pipe(upTo(limit), v.integer());
const text = (limit: number) =>
  v.pipe(
    v.string(),
    v.check(
      (value) => value.length <= limit || characterCount(value) <= limit,
      `is longer than ${limit} characters`,
    ),
  );

// The store gives an entry its id and creation time unless it comes with them.
const id = v.optional(uuid);
const createdAt = v.optional(v.pipe(v.string(), v.isoTimestamp()));

/** What each table holds, apart from its sync stamp. */
export const ENTRY_SCHEMAS = {
  tags: v.object({
    id: uuid,
    name: v.pipe(text(LIMITS.tagName), v.nonEmpty()),
    kind: v.picklist(TAG_KINDS),
    archived: v.boolean(),
  }),
  checkins: v.pipe(
    v.object({
      id,
      localDate,
      kind: v.picklist(CHECK_IN_KINDS),
      energy: rating,
      mood: rating,
      sleep: rating,
      day: rating,
      recovery: rating,
      createdAt,
    }),
    v.check((entry) => {
      const given = RATING_KEYS.filter((key) => entry[key] !== null);
      return given.length > 0 && given.every((key) => RATINGS_OF[entry.kind].includes(key));
    }, 'needs at least one rating, and only those of its own kind'),
  ),
  goals: v.object({ id, localDate, text: text(LIMITS.goal), done: v.boolean() }),
  reflections: v.object({ id, localDate, text: text(LIMITS.reflection) }),
  taglogs: v.object({ id, tagId: uuid, localDate }),
  healthdays: v.object({
    localDate,
    sleepMinutes: v.nullable(wholeUpTo(LIMITS.minutes)),
    steps: v.nullable(wholeUpTo(LIMITS.steps)),
    exerciseMinutes: v.nullable(wholeUpTo(LIMITS.minutes)),
    hrvMs: v.nullable(upTo(LIMITS.hrvMs)),
    hrvMethod: v.picklist(['rmssd', 'sdnn']),
  }),
  scores: v.object({
    localDate,
    value: wholeUpTo(100),
    band: v.picklist(BANDS),
    trend: v.picklist(TRENDS),
    factors: v.array(v.object({ key: v.picklist(FACTOR_KEYS), points: v.pipe(v.number(), v.integer()) })),
  }),
  insights: v.object({
    id,
    localDate,
    createdAt,
    pattern: text(LIMITS.insightText),
    suggestion: text(LIMITS.insightText),
    state: v.picklist(['new', 'tried', 'dismissed']),
    /** Which pattern this is, whatever its numbers: a dismissal silences the topic. */
    topic: v.nullable(text(100)),
    suggestionId: v.nullable(text(100)),
    evidence: v.nullable(v.picklist(['early', 'confirmed'])),
    dismissedOn: v.nullable(localDate),
  }),
  settings: v.object({
    timezone: v.nullable(text(64)),
    dayStart: clockTime,
    morningReminder: v.nullable(clockTime),
    eveningReminder: v.nullable(clockTime),
    healthLinked: v.boolean(),
    onboarded: v.boolean(),
    country: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  }),
};

export type Table = keyof typeof ENTRY_SCHEMAS;
export type Entry<T extends Table> = v.InferOutput<(typeof ENTRY_SCHEMAS)[T]>;

export type CheckIn = Entry<'checkins'>;
export type Goal = Entry<'goals'>;
export type Reflection = Entry<'reflections'>;
export type Tag = Entry<'tags'>;
export type TagKind = Tag['kind'];
export type TagLog = Entry<'taglogs'>;
export type HealthDay = Entry<'healthdays'>;
export type Score = Entry<'scores'>;
export type Band = Score['band'];
export type Trend = Score['trend'];
export type Factor = Score['factors'][number];
export type FactorKey = Factor['key'];
export type Insight = Entry<'insights'>;
export type Settings = Entry<'settings'>;

export const DEFAULT_SETTINGS: Settings = {
  timezone: null,
  dayStart: DEFAULT_DAY_START,
  morningReminder: null,
  eveningReminder: null,
  healthLinked: false,
  onboarded: false,
  country: null,
};
