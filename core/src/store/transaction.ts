import type { Address } from './address';
import { mergeAllRows, NO_RECORD, rowsBeyond, type JournalRecord, type Rows } from './record';
import type { ReplicaState } from './replica-state';
import type { Row } from './row';

/** Changes to records and to the state that are written together. It reads its own writes. */
export class Transaction {
  readonly changed = new Map<string, JournalRecord>();
  /** A record is copied for the first row that is set in it. The next go straight into that copy. */
  private readonly copies = new Map<string, { rows: Record<string, Row>; unsent: string[] }>();

  constructor(
    /** As they were when the transaction began. */
    readonly records: ReadonlyMap<string, JournalRecord>,
    public state: ReplicaState,
  ) {}

  record(key: string): JournalRecord {
    return this.changed.get(key) ?? this.records.get(key) ?? NO_RECORD;
  }

  setRecord(key: string, record: JournalRecord): void {
    this.copies.delete(key);
    this.changed.set(key, record);
  }

  row({ record, row }: Omit<Address, 'table'>): Row {
    return this.record(record).rows[row] ?? [];
  }

  /** The row and its "not yet sent" mark are one write. */
  setRow(address: Omit<Address, 'table'>, row: Row): void {
    const { rows, unsent } = this.copyOf(address.record);
    if (!rows[address.row] || !unsent.includes(address.row)) unsent.push(address.row);
    rows[address.row] = row;
  }

  /** Takes in rows that the present journal on the server may not have. */
  merge(key: string, incoming: Rows): void {
    const before = this.record(key).rows;
    const rows = mergeAllRows(before, incoming);
    for (const row of rowsBeyond(rows, before)) this.setRow({ record: key, row }, rows[row]!);
  }

  update(fields: Partial<ReplicaState>): void {
    const names = Object.keys(fields) as (keyof ReplicaState)[];
    if (names.some((name) => fields[name] !== this.state[name])) this.state = { ...this.state, ...fields };
  }

  private copyOf(key: string) {
    const known = this.copies.get(key);
    if (known) return known;
    const { rows, unsent, merged } = this.record(key);
    // With no prototype it starts as a hash table, and the engine makes no class for each new set of row names.
    const copy = {
      rows: Object.assign(Object.create(null) as Record<string, Row>, rows),
      unsent: [...unsent],
      merged,
    };
    this.changed.set(key, copy);
    this.copies.set(key, copy);
    return copy;
  }
}
