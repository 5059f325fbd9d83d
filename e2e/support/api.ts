import { wasmArgon2id } from '@burnout/core/argon2';
import { TABLES, type Change, type Table } from '@burnout/core/journal';
import { byPassword, Keyring, newJournal, passwordKeysOf } from '@burnout/core/keys';
import { scoresOf } from '@burnout/core/scoring';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { Device } from '../../cli/src/device/device';

export const PASSWORD = 'a quiet walk by the river';

export type Rows = Partial<Record<Table, object[]>>;

export interface Account {
  userId: string;
  email: string;
  password: string;
  /** What the API takes in place of the password. */
  signInSecret: string;
  journalKey: Uint8Array;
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

/** The server's HTTP interface, for arranging and checking what a test needs. */
export class Api {
  constructor(
    readonly url: string,
    private readonly headers: Record<string, string> = ownAddress(),
    private readonly journalKey?: Uint8Array,
  ) {}

  withToken(accessToken: string, journalKey = this.journalKey) {
    return new Api(this.url, { ...this.headers, authorization: `Bearer ${accessToken}` }, journalKey);
  }

  /** The same client, talking to another server. */
  at(url: string) {
    return new Api(url, this.headers, this.journalKey);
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

  /** These four resolve with the body, and throw unless the request succeeded. */
  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  put = (path: string, body?: unknown) => this.succeed('PUT', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  /** Signs up as a device does. With no password it is far quicker, and nobody can sign in through the form. */
  async register({ email = newEmail(), password = PASSWORD, onboarded = true } = {}): Promise<Account> {
    const { signInSecret, passwordKey } = password
      ? await passwordKeysOf(email, password, wasmArgon2id)
      : { signInSecret: randomUUID(), passwordKey: randomBytes(32) };
    const { journalKey, keys } = newJournal(passwordKey, randomBytes, { recoverySaved: true });
    const tokens = await this.post('/auth/register', { email, password: signInSecret, keys });
    const api = this.withToken(tokens.accessToken, journalKey);
    if (onboarded) await api.push({ settings: [{ onboarded }] });
    return { ...tokens, email, password, signInSecret, journalKey, api };
  }

  registerWithoutPassword = ({ onboarded = false } = {}) => this.register({ password: '', onboarded });

  /** A further session for an account, with no password to stretch. */
  async newSession(account: Account): Promise<Account> {
    const tokens = await this.post('/auth/login', { email: account.email, password: account.signInSecret });
    return { ...account, ...tokens, api: this.withToken(tokens.accessToken, account.journalKey) };
  }

  /** Signs in as a device does. */
  async signIn({ email, password }: { email: string; password: string }): Promise<Account> {
    const { signInSecret, passwordKey } = await passwordKeysOf(email, password, wasmArgon2id);
    const tokens = await this.post('/auth/login', { email, password: signInSecret });
    const { keys } = await this.withToken(tokens.accessToken).get('/account/keys');
    const [journalKey] = new Keyring(keys, randomBytes).open(byPassword(passwordKey));
    const api = this.withToken(tokens.accessToken, journalKey);
    return { ...tokens, email, password, signInSecret, journalKey, api };
  }

  /** A device of the signed-in person's that holds nothing yet. */
  newDevice(): Device {
    return new Device((method, path, body) => this.succeed(method, path, body), this.journalKey!);
  }

  /** Saves rows as another device would, after seeing all that the account holds. `deleted: true` removes one. */
  async push(rows: Rows): Promise<void> {
    const changes = TABLES.flatMap((table) =>
      (rows[table] ?? []).map((row) => {
        if ('deleted' in row) return { table, remove: row };
        return { table, put: table === 'tags' ? { id: randomUUID(), ...row } : row };
      }),
    );
    const device = this.newDevice();
    await device.sync();
    await device.replica.save(changes as Change[]);
    await device.sync();
  }

  /** Every live row of a table as the server holds it, in key order. Scores are derived from those. */
  async rows(table: Table | 'scores') {
    const device = this.newDevice();
    await device.read();
    return table === 'scores' ? scoresOf(device.replica.history()) : (await device.replica.rows())[table];
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
}
