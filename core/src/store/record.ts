import { isEqual } from 'es-toolkit/predicate';
import { definitionOf } from '../journal';
import { tableIn } from './address';
import { isFields, isRow, mergeRows, type MergeRules, type Row } from './row';

/** By name. This is what is sealed and sent. */
export type Rows = Readonly<Record<string, Row>>;

export const isRows = (value: unknown): value is Rows => isFields(value) && Object.values(value).every(isRow);

/** A day, a group of tags or the like, with what this device knows of the server's copy. */
export interface JournalRecord {
  rows: Rows;
  /** The rows that the account lacks as they are here. */
  unsent: readonly string[];
  /** The server's version that has been merged into this. It counts only during the state's `epoch`. */
  merged?: { epoch: number; version: number };
  /** The server's copy, if it did not open and this device has none to put in its place. */
  unreadable?: { sealed: string; toResend: boolean };
}

export const NO_RECORD: JournalRecord = { rows: {}, unsent: [] };

/** A table that this release does not know merges by the usual rules. */
export function mergeRulesOf(rowName: string): MergeRules {
  const table = tableIn(rowName);
  return table ? definitionOf(table) : {};
}

export function mergeAllRows(mine: Rows, theirs: Rows): Rows {
  if (mine === theirs || Object.keys(mine).length === 0) return theirs;
  const rows = { ...theirs };
  for (const [name, row] of Object.entries(mine))
    rows[name] = theirs[name] ? mergeRows(row, theirs[name], mergeRulesOf(name)) : row;
  return rows;
}

/** The names of the rows that `other` lacks or has differently. */
export function rowsBeyond(rows: Rows, other: Rows): string[] {
  if (rows === other) return [];
  return Object.keys(rows).filter((name) => rows[name] !== other[name] && !isEqual(rows[name], other[name]));
}

/** The server's version to name when sending the record, or null if none is known. */
export const baseOf = ({ merged }: JournalRecord, epoch: number) =>
  merged?.epoch === epoch ? merged.version : null;

/** The rows of which this device may have the only copy. In a new epoch that is all, until the server shows otherwise. */
export function unsentRows(record: JournalRecord, epoch: number): readonly string[] {
  return record.merged && record.merged.epoch !== epoch ? Object.keys(record.rows) : record.unsent;
}

/** Whether the server is known to have the record just as it is here. */
export const isSynced = (record: JournalRecord, epoch: number) =>
  baseOf(record, epoch) !== null && record.unsent.length === 0 && !record.unreadable;

export function needsSending(record: JournalRecord, epoch: number): boolean {
  if (record.unsent.length > 0) return true;
  if (baseOf(record, epoch) === null) return Object.keys(record.rows).length > 0;
  return record.unreadable?.toResend === true;
}
