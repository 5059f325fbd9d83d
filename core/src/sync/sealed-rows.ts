import * as v from 'valibot';
import type { RecordCipher } from '../keys/record-cipher';
import { isRows, type Rows } from '../store/record';
import { SyncError } from './wire';

/** Of the JSON inside a sealed record. New fields and tables do not change it. */
const CONTENT_VERSION = 1;

const content = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

export function sealRows(cipher: RecordCipher, key: string, rows: Rows): string {
  return cipher.seal(key, JSON.stringify({ version: CONTENT_VERSION, rows }));
}

/** Null if the record is damaged. One that a later release wrote stops the sync, since it must not be written over. */
export function rowsIn(text: string | null): Rows | null {
  const opened = v.safeParse(content, text);
  if (!opened.success) return null;
  if (opened.output.version > CONTENT_VERSION) throw new SyncError('outdated');
  return isRows(opened.output.rows) ? opened.output.rows : null;
}
