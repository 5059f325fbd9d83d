import { wasmArgon2id } from '@burnout/core/argon2';
import { Keyring, passwordKeysOf } from '@burnout/core/keys';
import { randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { Problem } from '../system/problem';
import { Device, type Send } from './device';

const TIMEOUT_MS = 60_000;

const refusal = v.object({ error: v.object({ code: v.string(), message: v.string() }) });
const tokens = v.object({ accessToken: v.string(), refreshToken: v.string() });
const wrappedKeys = v.object({
  keys: v.array(v.object({ id: v.unknown(), keys: v.unknown() })),
  journals: v.array(v.object({ id: v.string(), records: v.number() })),
});

/** The server's own refusal. */
class Refusal extends Problem {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Requests to one server, as whoever last authenticated. */
export class Connection {
  private tokens?: v.InferOutput<typeof tokens>;

  constructor(private readonly address: string) {}

  send: Send = async (method, path, body) => {
    const response = await fetch(this.address.replace(/\/+$/, '') + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw new Problem(`No server answers at ${this.address}.`);
    });
    if (response.status === 204) return null;
    const answer: unknown = await response.json().catch(() => undefined);
    if (response.ok && answer !== undefined) return answer;
    if (v.is(refusal, answer)) throw new Refusal(answer.error.code, answer.error.message);
    throw new Problem(
      `${this.address} does not answer as this app's server does (status ${response.status}).`,
    );
  };

  /** Makes a request that issues tokens, and uses them from then on. */
  async authenticate(path: '/auth/register' | '/auth/login', body: object): Promise<void> {
    this.tokens = v.parse(tokens, await this.send('POST', path, body));
  }

  /** Signs in as the app does: the password itself is never sent. */
  async signIn(email: string, password: string): Promise<Device> {
    const { signInSecret, passwordKey } = await passwordKeysOf(email, password, wasmArgon2id);
    await this.authenticate('/auth/login', { email, password: signInSecret });
    const { keys, journals } = v.parse(wrappedKeys, await this.send('GET', '/account/keys'));
    const ring = new Keyring(keys, randomBytes);
    const journalKey = ring.inUse(passwordKey, journals);
    if (!journalKey)
      throw new Problem(
        'This password does not open the journal yet. Sign in once in the app, to unlock it.',
      );
    return new Device(this.send, journalKey, ring.macsOf(journalKey).rowsMac);
  }

  async signOut(): Promise<void> {
    if (this.tokens) await this.send('POST', '/auth/logout', { refreshToken: this.tokens.refreshToken });
  }
}
