import { DEFAULT_SETTINGS, TABLES, type Table } from '@burnout/core/journal';
import { randomInt, randomUUID } from 'node:crypto';

export const PASSWORD = 'a quiet walk by the river';
const ROWS_A_REQUEST = 2000;
const TABLES_WITH_IDS: Table[] = ['tags', 'checkins', 'goals', 'reflections', 'taglogs', 'insights'];

export type Rows = Partial<Record<Table, object[]>>;

export interface Account {
  userId: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  /** Signed in as this account. */
  api: Api;
}

export const newEmail = () => `person-${randomUUID().slice(0, 13)}@example.com`;

/**
 * The shared server trusts loopback as a proxy, and each client claims an address of its own. Otherwise the
 * whole suite would count against one address's sign-in limit.
 */
export const ownAddress = () => ({
  'x-forwarded-for': `127.${randomInt(1, 255)}.${randomInt(256)}.${randomInt(1, 255)}`,
});

let lastStamp = 0;
/** Now, and always later than the one before. */
export const nextStamp = () => new Date((lastStamp = Math.max(Date.now(), lastStamp + 1))).toISOString();

/** The server's HTTP interface, for arranging and checking what a test needs. */
export class Api {
  constructor(
    readonly url: string,
    private readonly headers: Record<string, string> = ownAddress(),
  ) {}

  withToken(accessToken: string) {
    return new Api(this.url, { ...this.headers, authorization: `Bearer ${accessToken}` });
  }

  /** The same client, talking to another server. */
  at(url: string) {
    return new Api(url, this.headers);
  }

  /** Resolves with whatever the server answers. */
  async request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        // A kept connection would outlive a server that the test kills.
        connection: 'close',
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...this.headers,
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** These three resolve with the body, and throw unless the request succeeded. */
  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  async register({ email = newEmail(), password = PASSWORD, onboarded = true } = {}): Promise<Account> {
    const tokens = await this.post('/auth/register', { email, password });
    const api = this.withToken(tokens.accessToken);
    if (onboarded) {
      // Stamped long ago, so that a browser whose clock a test has set back still makes the later edit.
      const updatedAt = '2000-01-01T00:00:00.000Z';
      await api.push({ settings: [{ ...DEFAULT_SETTINGS, onboarded, updatedAt }] });
    }
    return { ...tokens, email, password, api };
  }

  /** Saves any number of rows, with ids and stamps filled in. Throws if the server refuses one. */
  async push(rows: Rows): Promise<void> {
    const updatedAt = nextStamp();
    const all = TABLES.flatMap((table) =>
      (rows[table] ?? []).map((row) => {
        const needsId = TABLES_WITH_IDS.includes(table) && !('deleted' in row);
        return { table, row: { ...(needsId && { id: randomUUID() }), updatedAt, ...row } };
      }),
    );
    let cursor = null;
    for (let from = 0; from < all.length; from += ROWS_A_REQUEST) {
      const changes: Rows = {};
      for (const { table, row } of all.slice(from, from + ROWS_A_REQUEST)) (changes[table] ??= []).push(row);
      const answer = await this.post('/sync', { cursor, changes });
      if (answer.rejected.length) throw new Error(`Rows were refused: ${JSON.stringify(answer.rejected)}`);
      cursor = answer.cursor;
    }
  }

  /** Every live row of one of the signed-in person's tables, in key order. */
  async rows(table: Table) {
    const { userId } = await this.get('/account');
    const rows = [];
    for (let query = ''; ;) {
      const page = await this.get(`/users/${userId}/${table}${query}`);
      rows.push(...page.rows);
      if (!page.next) return rows;
      query = `?after=${encodeURIComponent(page.next)}`;
    }
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
}
