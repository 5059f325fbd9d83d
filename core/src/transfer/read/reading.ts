import type { Schedule, LocalDate, Slot } from '../../calendar';
import { noEntries, shorten, type Entries, type Rating, type RatingKey } from '../../journal';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ReadOptions {
  /** Decides which day and check-in a diary's time belongs to. */
  schedule?: Schedule;
  /** When given, rows after this date are left out. */
  today?: LocalDate;
  dateOrder?: DateOrder;
}

/** Something to tell the person about one place in the file. Lines and columns count from 1. */
export interface Remark {
  /** The file inside an export. */
  file?: string;
  line: number;
  /** `line` counts the entries of a JSON file, which may be all on one line. */
  isEntry?: boolean;
  column?: { number: number; name: string };
  reason: string;
}

/** A diary's name for a mood. It has a rating only if it is a well-known one. */
export interface Mood {
  name: string;
  count: number;
  rating: Rating | null;
}

/** Something that a Daylio diary measures, such as stress. The person may take it as one of the ratings. */
export interface Scale {
  name: string;
  low: number;
  high: number;
  logs: { localDate: LocalDate; value: number }[];
}

export const FORMAT_NAMES = {
  export: 'An export from this app',
  spreadsheet: 'A spreadsheet',
  daylio: 'A Daylio diary',
  bearable: 'A Bearable diary',
  howWeFeel: 'A How We Feel diary',
  pixy: 'A Pixy diary',
};

export interface Reading {
  format: keyof typeof FORMAT_NAMES;
  /** A diary has no check-ins here: `entriesOf` makes them, once its moods are placed. */
  entries: Entries;
  moods: Mood[];
  moodLogs: (Slot & { mood: string })[];
  /** The ratings that a diary gives as numbers, from 1 to 5. */
  ratingLogs: { localDate: LocalDate; key: RatingKey; value: number }[];
  scales: Scale[];
  /** How many rows gave entries. Every other row is in `problems` or `notes`. */
  taken: number;
  /** Rows left out because they are wrong. */
  problems: Remark[];
  /** Columns that are not read, rows with nothing to take, and the like. */
  notes: Remark[];
  /** Text that is over its limit. */
  shortened: Remark[];
}

export function emptyReading(format: Reading['format']): Reading {
  return {
    format,
    entries: noEntries(),
    moods: [],
    moodLogs: [],
    ratingLogs: [],
    scales: [],
    taken: 0,
    problems: [],
    notes: [],
    shortened: [],
  };
}

/** Nothing can be taken from the file. The message names the cause and what to do. */
export class UnreadableFile extends Error {
  constructor(
    readonly code: 'empty' | 'tooLarge' | 'notUtf8' | 'cutOff' | 'unknownFormat' | 'ambiguousDates',
    message: string,
  ) {
    super(message);
  }
}

/** One cell is wrong, so its row is left out. It is no Error, since a stack for each of many rows is slow. */
export class BadCell {
  constructor(
    readonly index: number | undefined,
    readonly reason: string,
  ) {}
}

export const NOTHING_TO_IMPORT = 'this row has nothing to import';

/** A diary is another app's export: its tags come with no kind, and a check-in may sum up several entries. */
export const isDiary = ({ format }: Reading) => format !== 'export' && format !== 'spreadsheet';

/** A cell's text, short enough for a message and with no control characters for a terminal to act on. */
export function quoted(text: string): string {
  const start = shorten(text.slice(0, 100), 40);
  return `“${start.replace(/\p{Cc}/gu, ' ')}${start.length < text.length ? '…' : ''}”`;
}
