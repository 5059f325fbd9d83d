import { mergeRulesOf, type JournalRecord } from './record';
import { isDeleted, reduced, rowOf, type Edit } from './row';
import type { Transaction } from './transaction';

const isUntouchedImport = ({ origin, says }: Edit) => origin === 'imported' && says === 'present';

/** How many entries of each import an undo could still take out, by the import's id. */
export function importedCounts(records: Iterable<JournalRecord>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { rows } of records) {
    for (const row of Object.values(rows)) {
      if (isDeleted(row)) continue;
      for (const { id } of row.filter(isUntouchedImport)) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/**
 * Takes out what an import added and nobody has edited since. It leaves no deletion behind, so the same file
 * can be imported again.
 */
export function undoImport(transaction: Transaction, importId: string): void {
  const isUntouched = (edit: Edit) => edit.id === importId && isUntouchedImport(edit);
  for (const [record, { rows }] of transaction.records) {
    for (const [name, row] of Object.entries(rows)) {
      if (!row.some(isUntouched)) continue;
      const edits = row.map((edit) => (isUntouched(edit) ? reduced(edit, undefined, undefined) : edit));
      transaction.setRow({ record, row: name }, rowOf(edits, mergeRulesOf(name)));
    }
  }
}
