import * as v from 'valibot';
import { isClockTime, isLocalDate } from '../calendar';
import { characterCount } from './text';

// The kinds of field that tables are made of.

export const localDate = v.pipe(v.string(), v.check(isLocalDate, 'is not a date that exists'));
export const clockTime = v.pipe(v.string(), v.check(isClockTime, 'is not a time as HH:mm'));
export const uuid = v.pipe(v.string(), v.uuid());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
/** False unless it is set. */
export const flag = v.optional(v.boolean(), false);

/** Null unless it is set. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);
/** Empty unless it is set. */
export const listOf = <Schema extends v.GenericSchema>(schema: Schema) => v.optional(v.array(schema), []);
export const upTo = (limit: number) => v.pipe(v.number(), v.minValue(0), v.maxValue(limit));
export const wholeUpTo = (limit: number) => v.pipe(upTo(limit), v.integer());

/** The limit is in code points. */
export const text = (limit: number) =>
  v.pipe(
    v.string(),
    v.check(
      (value) => value.length <= limit || characterCount(value) <= limit,
      `is longer than ${limit} characters`,
    ),
  );
