import type { Contents } from './contents';
import type { ReplicaState } from './replica-state';
import { idOf, recordOf, type Address, type Row } from './rows';

/** Changes that are written together or not at all. It reads its own writes. */
export class Transaction {
  private readonly opened = new Map<string, Map<string, Row>>();
  private readonly changed = new Set<string>();

  constructor(
    /** As it was when the transaction began. */
    readonly contents: Contents,
    public state: ReplicaState,
  ) {}

  get(address: Address): Row | undefined {
    return this.open(recordOf(address)).get(idOf(address));
  }

  set(row: Row): void {
    const name = recordOf(row);
    this.open(name).set(idOf(row), row);
    this.changed.add(name);
  }

  update(fields: Partial<ReplicaState>): void {
    const names = Object.keys(fields) as (keyof ReplicaState)[];
    if (names.some((name) => fields[name] !== this.state[name])) this.state = { ...this.state, ...fields };
  }

  changedRecords(): Map<string, Row[]> {
    return new Map([...this.changed].map((name) => [name, [...this.open(name).values()]]));
  }

  private open(name: string): Map<string, Row> {
    let rows = this.opened.get(name);
    if (!rows) {
      rows = new Map(this.contents.rowsIn(name).map((row) => [idOf(row), row]));
      this.opened.set(name, rows);
    }
    return rows;
  }
}
