import type { Contents } from './contents';
import { idOf, type Row } from './rows';
import { isWeak } from './stamps';

/** Well inside the server's limits, and small enough to go up a poor line within the timeout. */
const MAX_PAGE_ROWS = 1000;
const MIN_PAGE_ROWS = 8;
/** A page's JSON is held to this many characters for each row that it may have. */
const CHARACTERS_A_ROW = 250;

/** Chooses what to push next, and how much the line can take. */
export class Outbox {
  private pageRows = MAX_PAGE_ROWS;
  /** Refused since the app was opened, and not tried again until it next is. */
  private readonly held = new Set<string>();

  constructor(private readonly contents: Contents) {}

  waiting({ scores }: { scores: boolean }): Row[] {
    return [...this.contents.unsent.values()].filter(
      (row) => (scores || row.table !== 'scores') && !(row.refused !== undefined && this.held.has(idOf(row))),
    );
  }

  /** Tags go before their logs, and what the person entered before the bulk of an import. */
  nextPage(options: { scores: boolean }): Row[] {
    const tags: Row[] = [];
    const entered: Row[] = [];
    const weak: Row[] = [];
    for (const row of this.waiting(options))
      (row.table === 'tags' ? tags : isWeak(row) ? weak : entered).push(row);

    const page: Row[] = [];
    let room = this.pageRows * CHARACTERS_A_ROW;
    for (const row of tags.concat(entered, weak)) {
      if (page.length === this.pageRows || room <= 0) break;
      page.push(row);
      room -= JSON.stringify(row.entry).length;
    }
    return page;
  }

  /** The most rows to ask for: none on a good line, and otherwise room for news beside those just pushed. */
  pullLimit(): number | undefined {
    return this.pageRows < MAX_PAGE_ROWS ? 2 * this.pageRows : undefined;
  }

  delivered(refused: Iterable<Row>): void {
    this.pageRows = Math.min(MAX_PAGE_ROWS, this.pageRows * 2);
    for (const row of refused) this.held.add(idOf(row));
  }

  failed(): void {
    this.pageRows = Math.max(MIN_PAGE_ROWS, Math.floor(this.pageRows / 2));
  }

  retryRefused(): void {
    this.held.clear();
  }
}
