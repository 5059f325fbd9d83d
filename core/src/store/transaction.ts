import type { Address } from './address';
import { mergeAllRows, NO_RECORD, rowsBeyond, type JournalRecord, type Rows } from './record';
import type { ReplicaState } from './replica-state';
import type { Row } from './row';

/** Changes to records and to the state that are written together. It reads its own writes. */
export class Transaction {
  readonly changed = new Map<string, JournalRecord>();

  constructor(
    /** As they were when the transaction began. */
    readonly records: ReadonlyMap<string, JournalRecord>,
    public state: ReplicaState,
  ) {}

  record(key: string): JournalRecord {
    return this.changed.get(key) ?? this.records.get(key) ?? NO_RECORD;
  }

  setRecord(key: string, record: JournalRecord): void {
    this.changed.set(key, record);
  }

  row({ record, row }: Omit<Address, 'table'>): Row {
    return this.record(record).rows[row] ?? [];
  }

  /** The row and its "not yet sent" mark are one write. */
  setRow(address: Omit<Address, 'table'>, row: Row): void {
    const record = this.record(address.record);
    this.setRows(address.record, { ...record.rows, [address.row]: row }, [address.row]);
  }

  /** Takes in rows that the present journal on the server may not have. */
  merge(key: string, incoming: Rows): void {
    const before = this.record(key).rows;
    const rows = mergeAllRows(before, incoming);
    const changed = rowsBeyond(rows, before);
    if (changed.length > 0) this.setRows(key, rows, changed);
  }

  update(fields: Partial<ReplicaState>): void {
    const names = Object.keys(fields) as (keyof ReplicaState)[];
    if (names.some((name) => fields[name] !== this.state[name])) this.state = { ...this.state, ...fields };
  }

  private setRows(key: string, rows: Rows, changed: string[]): void {
    const { unsent, merged } = this.record(key);
    this.setRecord(key, { rows, unsent: [...new Set([...unsent, ...changed])], merged });
  }
}
