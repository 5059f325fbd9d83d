import { KEY_FIELDS, TABLES } from '../../journal';

const HOUR = 3_600_000;
const stampOf = (row) => Date.parse(row.updatedAt);

function beats(row, stored) {
  if (stampOf(row) !== stampOf(stored)) return stampOf(row) > stampOf(stored);
  if (Boolean(row.deleted) !== Boolean(stored.deleted)) return Boolean(row.deleted);
  return JSON.stringify(row) > JSON.stringify(stored);
}

/** One account on a server that follows the documented rules of `POST /sync`, with a clock of its own. */
export class ModelServer {
  time = Date.parse('2026-03-10T08:00:00Z');
  requests = [];
  /** Gives a reason to refuse a row, or nothing. */
  refuse = (_table, _row) => undefined;
  private stored = new Map();
  /** One unique mark for each step of the counter, which is how a cursor from lost history is known. */
  private steps = [0];
  private marks = 0;

  constructor(private pageRows = 2000) {}

  now = () => this.time;
  advance = (ms) => void (this.time += ms);

  transport = async (request) => {
    const { cursor, changes, limit = Infinity } = JSON.parse(JSON.stringify(request));
    this.requests.push({ cursor, changes });
    const [reached, head, mark] = cursor === null ? [0, 0, 0] : cursor.split('.').map(Number);
    if (mark === undefined) throw Object.assign(new Error('Bad cursor'), { field: 'cursor' });
    const reset = this.steps[head] !== mark;

    const rejected = [];
    for (const table of TABLES)
      for (const [index, row] of (changes[table] ?? []).entries()) {
        const orphan = table === 'taglogs' && !this.stored.has(`tags/${row.tagId}`);
        const reason = orphan ? 'tagId: is not one of your tags' : this.refuse(table, row);
        if (reason) rejected.push({ table, index, reason });
        else this.put(table, row);
      }

    const waiting = [...this.stored.values()].filter(({ step }) => step > (reset ? 0 : reached));
    const page = waiting.sort((a, b) => a.step - b.step).slice(0, Math.min(limit, this.pageRows));
    const more = waiting.length > page.length;
    const last = this.steps.length - 1;
    const pulled = {};
    for (const { table, row } of page) (pulled[table] ??= []).push(row);
    return {
      cursor: [more ? page.at(-1).step : last, last, this.steps[last]].join('.'),
      more,
      reset,
      rejected,
      changes: pulled,
      serverTime: new Date(this.time).toISOString(),
    };
  };

  put(table, pushed) {
    const id = [table, ...KEY_FIELDS[table].map((field) => pushed[field])].join('/');
    const stored = this.stored.get(id)?.row;
    const restamp = () => new Date(Math.max(this.time, stored ? stampOf(stored) + 1 : 0)).toISOString();
    const row = stampOf(pushed) > this.time + HOUR ? { ...pushed, updatedAt: restamp() } : pushed;
    this.stored.set(id, {
      table,
      row: !stored || beats(row, stored) ? row : stored,
      step: this.steps.length,
    });
    this.steps.push(++this.marks);
  }

  rows = (table) =>
    [...this.stored.values()]
      .filter((each) => each.table === table && !each.row.deleted)
      .map(({ row }) => row);

  /** Every row pushed to a table, repeats included. */
  pushed = (table) => this.requests.flatMap(({ changes }) => changes[table] ?? []);

  /** Returns what restores it. */
  backUp() {
    const [stored, steps] = [new Map(this.stored), [...this.steps]];
    return () => {
      this.stored = new Map(stored);
      this.steps = [...steps];
    };
  }
}
