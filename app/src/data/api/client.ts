import createClient, { type Client } from 'openapi-fetch';
import { ApiError, errorFrom, hasCode, unreachable } from './api-error';
import type { paths } from './schema';

export const TIMEOUT_MS = 10_000;
/** About two minutes, since each try waits in the server's queue first. */
const MAX_BUSY_TRIES = 12;

/** Each call resolves with `{ data }` or rejects with an `ApiError`. */
export type Api = Client<paths>;

export interface Credentials {
  /** An access token, other than the one that was just refused. */
  accessToken(refused?: string): Promise<string>;
  /** Hears of every refusal, since some end the session. */
  onError(error: unknown): Promise<void>;
}

async function sendOnce(request: Request, body: string, token?: string): Promise<Response> {
  const headers = new Headers(request.headers);
  if (token) headers.set('Authorization', `Bearer ${token}`);
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let response: Response;
  let text: string;
  try {
    response = await fetch(request.url, {
      method: request.method,
      headers,
      body: body || undefined,
      signal: abort.signal,
    });
    // Read here, so that the timeout also covers an answer that stalls half-way.
    text = await response.text();
  } catch {
    throw unreachable();
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) throw errorFrom(text, response.headers);
  // A hotel's sign-in page answers 200 to anything, and must not pass for a confirmation.
  if (text && !response.headers.get('Content-Type')?.includes('json')) throw unreachable();
  // The body has been read. Putting its text into a new one would encode and decode each page of a sync again.
  return Object.assign(new Response(null, { status: response.status }), { text: async () => text });
}

/** When a whole office signs up at once, the server asks some to wait their turn. Nobody needs to hear of that. */
async function send(request: Request, body: string, token?: string): Promise<Response> {
  for (let tries = 1; ; tries++) {
    try {
      return await sendOnce(request, body, token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'busy' || tries === MAX_BUSY_TRIES) throw error;
      // Spread out, so that those who were turned away together do not come back together.
      await new Promise<void>((resolve) => setTimeout(resolve, error.retryAfterMs * (1 + Math.random())));
    }
  }
}

async function sendSignedIn(request: Request, body: string, credentials: Credentials): Promise<Response> {
  const token = await credentials.accessToken();
  try {
    return await send(request, body, token);
  } catch (error) {
    if (!hasCode(error, 'token_expired') && !hasCode(error, 'session_ended')) throw error;
    return send(request, body, await credentials.accessToken(token));
  }
}

export function createApi(address: string, credentials?: Credentials): Api {
  return createClient<paths>({
    baseUrl: address,
    async fetch(request) {
      if (!address) throw new ApiError('no_address', 'Enter the address of your server first.', 'address');
      const body = await request.text();
      if (!credentials) return send(request, body);
      return sendSignedIn(request, body, credentials).catch(async (error: unknown) => {
        await credentials.onError(error);
        throw error;
      });
    },
  });
}

/** The body of a call's answer. */
export async function answerOf<T>(call: Promise<{ data?: T }>): Promise<T> {
  const { data } = await call;
  if (data === undefined) throw unreachable();
  return data;
}
