import { definitionOf } from '../journal';
import { keyIn } from './address';
import { reduced, rowOf, type Edit } from './row';
import type { Transaction } from './transaction';

/**
 * Takes out what an import added and nobody has edited since. It leaves no deletion behind, so the same file
 * can be imported again.
 */
export function undoImport(transaction: Transaction, importId: string): void {
  const isUntouched = ({ id, origin, says }: Edit) =>
    id === importId && origin === 'imported' && says === 'present';
  for (const [record, { rows }] of transaction.records) {
    for (const [name, row] of Object.entries(rows)) {
      if (!row.some(isUntouched)) continue;
      const table = keyIn(name)?.table;
      const edits = row.map((edit) => (isUntouched(edit) ? reduced(edit, undefined, undefined) : edit));
      transaction.setRow({ record, row: name }, rowOf(edits, table ? definitionOf(table) : {}));
    }
  }
}
