import { mapValues } from 'es-toolkit/object';
import * as v from 'valibot';
import { TABLE_DEFINITIONS, type Fields, type TableDefinition } from './tables';

type Definitions = typeof TABLE_DEFINITIONS;
export type Table = keyof Definitions;
type EntryByTable = { [T in Table]: OutputOf<Definitions[T]['fields']> };
type OutputOf<Shape> = Shape extends v.ObjectEntries
  ? v.InferOutput<v.ObjectSchema<Shape, undefined>>
  : never;
export type Entry<T extends Table> = EntryByTable[T];
/** The fields that identify an entry. */
export type Key<T extends Table> = Pick<Entry<T>, Definitions[T]['key'][number] & keyof Entry<T>>;
/** The tables whose definitions have the given shape. */
export type TableWith<Shape> = { [T in Table]: Definitions[T] extends Shape ? T : never }[Table];

/** Set while the text is that of two devices, one after the other. Editing it clears this. */
export interface Conflicted {
  conflicted?: true;
}

export type CheckIn = Entry<'checkins'>;
export type Goal = Entry<'goals'> & Conflicted;
export type Reflection = Entry<'reflections'> & Conflicted;
export type Tag = Entry<'tags'>;
export type TagKind = Tag['kind'];
export type TagTheme = NonNullable<Tag['theme']>;
export type TagLog = Entry<'taglogs'>;
export type HealthDay = Entry<'healthdays'>;
export type Insight = Entry<'insights'>;
export type Experiment = Entry<'experiments'>;
export type Settings = Entry<'settings'>;

export const TABLES = Object.keys(TABLE_DEFINITIONS) as Table[];

export const isTable = (name: string): name is Table => Object.hasOwn(TABLE_DEFINITIONS, name);
export const definitionOf = (table: Table): TableDefinition => TABLE_DEFINITIONS[table];

function schemaOf({ check }: TableDefinition, fields: v.ObjectEntries): v.GenericSchema<unknown, Fields> {
  return check ? v.pipe(v.object(fields), v.check(check.holds, check.message)) : v.object(fields);
}

const hasDefault = (field: v.GenericSchema) => field.type === 'optional' || field.type === 'nullish';
const orDefault = (field: v.GenericSchema) =>
  hasDefault(field) ? v.fallback(field, v.getDefault(field)) : field;

const READERS = mapValues(TABLE_DEFINITIONS, (definition: TableDefinition) => ({
  strict: schemaOf(definition, definition.fields),
  lenient: schemaOf(definition, mapValues(definition.fields, orDefault)),
  defaults: mapValues(definition.fields, (field): unknown => v.getDefault(field)),
}));

function migrated(table: Table, fields: unknown): unknown {
  const { migrations } = definitionOf(table);
  if (!migrations || typeof fields !== 'object' || fields === null) return fields;
  return migrations.reduce((earlier, migrate) => migrate(earlier), fields as Fields);
}

/** Checks what is about to be saved or has come from a file. Absent fields take their defaults; unknown ones go. */
export function parseEntry<T extends Table>(table: T, fields: unknown) {
  return v.safeParse(READERS[table].strict as v.GenericSchema<unknown, Entry<T>>, migrated(table, fields), {
    abortEarly: true,
  });
}

/** Reads stored fields, which a later release may have written: a value that is not known reads as the default. */
export function readEntry(table: Table, fields: Fields): Fields | undefined {
  const parsed = v.safeParse(READERS[table].lenient, migrated(table, fields));
  return parsed.success ? parsed.output : undefined;
}

/** What each field is until it is set. */
export const defaultsOf = (table: Table): Fields => READERS[table].defaults;

export const DEFAULT_SETTINGS = defaultsOf('settings') as Settings;
