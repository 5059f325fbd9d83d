import type { ClockTime, LocalDate, Slot } from '../../calendar';
import { shorten, TABLES, type Entries, type Rating } from '../../journal';
import type { Pause } from '../../store';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ReadOptions {
  /** Gives each new tag its id. */
  newId(): string;
  /** Decides which day and check-in a diary's time belongs to. */
  dayStart?: ClockTime;
  /** When given, rows after this date are left out. */
  today?: LocalDate;
  dateOrder?: DateOrder;
  pause: Pause;
}

/** Something to tell the person about one place in the file. Lines and columns count from 1. */
export interface Remark {
  /** The file inside an export. */
  file?: string;
  line: number;
  column?: { number: number; name: string };
  reason: string;
}

/** A diary's name for a mood. It has a rating only if it is one of Daylio's own. */
export interface Mood {
  name: string;
  count: number;
  rating: Rating | null;
}

export interface Reading {
  format: 'export' | 'spreadsheet' | 'daylio';
  /** A diary has no check-ins here: they come from `moodLogs`, once its moods are placed. */
  entries: Entries;
  moods: Mood[];
  moodLogs: (Slot & { mood: string })[];
  /** How many rows gave entries. Every other row is in `problems` or `notes`. */
  taken: number;
  /** Rows left out because they are wrong. */
  problems: Remark[];
  /** Columns that are not read, rows with nothing to take, and the like. */
  notes: Remark[];
  /** Text that is over its limit. */
  shortened: Remark[];
}

export function noEntries(): Entries {
  return Object.fromEntries(TABLES.map((table) => [table, []])) as Record<keyof Entries, never[]>;
}

export function emptyReading(format: Reading['format']): Reading {
  return {
    format,
    entries: noEntries(),
    moods: [],
    moodLogs: [],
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

/** One cell is wrong, so its row is left out. */
export class BadCell extends Error {
  constructor(
    readonly index: number | undefined,
    reason: string,
  ) {
    super(reason);
  }
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes <= MAX_FILE_BYTES) return;
  throw new UnreadableFile('tooLarge', 'This file is over the limit of 50 MB, counting its unpacked size.');
}

/** A cell's text, short enough for a message and with no control characters for a terminal to act on. */
export function quoted(text: string): string {
  const start = shorten(text.slice(0, 100), 40);
  return `“${start.replace(/\p{Cc}/gu, ' ')}${start.length < text.length ? '…' : ''}”`;
}

/** `line 4, column 2 (energy): “7” is not a whole number from 1 to 5` */
export function describeRemark({ file, line, column, reason }: Remark): string {
  const place = [file, `line ${line}`, column && `column ${column.number} (${column.name})`];
  return `${place.filter(Boolean).join(', ')}: ${reason}`;
}
