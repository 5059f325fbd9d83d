/** One account on a server that follows the documented rules of `POST /sync`, with a clock of its own. */
export class ModelServer {
  time = Date.parse('2026-03-10T08:00:00Z');
  requests = [];
  /** The first release's rows, as `{table, row}`. */
  readable = [];
  /** Gives a reason to refuse a record, or nothing. */
  refuse = (_key) => undefined;
  /** `steps` has a unique mark for each step of the counter, which is how a cursor from lost history is known. */
  private journals = new Map();
  private marks = 0;

  constructor(private pageRecords = 1000) {}

  now = () => this.time;
  advance = (ms) => void (this.time += ms);

  journal(id) {
    if (!this.journals.has(id)) this.journals.set(id, { records: new Map(), steps: [0] });
    return this.journals.get(id);
  }

  sync = async (request) => {
    const { journal, cursor, limit, records: pushed } = JSON.parse(JSON.stringify(request));
    this.requests.push({ cursor, keys: pushed.map(({ key }) => key) });
    const { records, steps } = this.journal(journal);
    const [reached, head, mark] = cursor === null ? [0, 0, 0] : cursor.split('.').map(Number);
    const reset = steps[head] !== mark;

    const [conflicts, rejected] = [[], []];
    for (const [index, { key, base, sealed }] of pushed.entries()) {
      const reason = this.refuse(key);
      if (reason) rejected.push({ index, reason });
      else if (reset || base !== (records.get(key)?.version ?? null)) conflicts.push(key);
      else records.set(key, { key, sealed, version: steps.push(++this.marks) - 1 });
    }

    const waiting = [...records.values()].filter(({ version }) => version > (reset ? 0 : reached));
    const page = waiting.sort((a, b) => a.version - b.version).slice(0, Math.min(limit, this.pageRecords));
    const more = waiting.length > page.length;
    const last = steps.length - 1;
    return {
      cursor: [more ? page.at(-1).version : last, last, steps[last]].join('.'),
      more,
      reset,
      conflicts,
      rejected,
      records: [...new Set([...conflicts.flatMap((key) => records.get(key) ?? []), ...page])],
      serverTime: new Date(this.time).toISOString(),
    };
  };

  readableRows = async (after = '0') => {
    const end = Number(after) + this.pageRecords;
    return {
      rows: this.readable.slice(Number(after), end),
      next: end < this.readable.length ? `${end}` : null,
    };
  };

  eraseReadableRows = async () => void (this.readable = []);

  /** Returns what restores it. */
  backUp() {
    const copy = (journals) =>
      new Map(
        [...journals].map(([id, { records, steps }]) => [
          id,
          { records: new Map(records), steps: [...steps] },
        ]),
      );
    const [journals, readable] = [copy(this.journals), this.readable];
    return () => {
      this.journals = copy(journals);
      this.readable = readable;
    };
  }
}
