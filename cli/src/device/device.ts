import { recordCipher, rowsCheck, type RecordCipher } from '@burnout/core/keys';
import { createLock, MemoryStorage, Replica } from '@burnout/core/store';
import {
  Exchange,
  SyncError,
  takeJournal,
  takeReadableRows,
  type RowsCheck,
  type SyncServer,
} from '@burnout/core/sync';
import { randomBytes, randomUUID } from 'node:crypto';

/** A signed-in request. It resolves with the answer's body, and rejects with what a person should be told. */
export type Send = (method: string, path: string, body?: unknown) => Promise<unknown>;

function rethrowCause(error: unknown): never {
  throw error instanceof SyncError && error.cause instanceof Error ? error.cause : error;
}

/** The app's own store and sync, with no screen. It keeps the journal in memory, and nothing on disk. */
export class Device {
  readonly replica = new Replica({
    storage: new MemoryStorage(),
    lock: createLock(),
    now: Date.now,
    newId: randomUUID,
    announce: () => undefined,
  });
  readonly cipher: RecordCipher;
  private readonly check?: RowsCheck;
  private readonly server: SyncServer;
  private readonly exchange: Exchange;

  constructor(send: Send, journalKey: Uint8Array, rowsMac?: string) {
    this.check = rowsCheck(journalKey, rowsMac);
    this.cipher = recordCipher(journalKey, randomBytes);
    this.server = {
      sync: (request) => send('POST', '/sync', request),
      readableRows: (after) =>
        send('GET', `/account/readable-rows?${new URLSearchParams(after && { after })}`),
      eraseReadableRows: () => send('DELETE', '/account/readable-rows'),
    };
    this.exchange = new Exchange(this.replica, this.server);
  }

  sync(): Promise<void> {
    return this.exchange.run(this.cipher, this.check).catch(rethrowCause);
  }

  /** Fetches the journal and changes nothing on the server. Resolves with how many records did not open. */
  async read(): Promise<number> {
    // The readable rows are fetched first: if another device erases them meanwhile, it has sealed them by then.
    if (this.check) await takeReadableRows(this.replica, this.server, this.check).catch(rethrowCause);
    return takeJournal(this.replica, this.server, this.cipher).catch(rethrowCause);
  }

  /** The server's reason, if it refused anything in the last sync. */
  refusal(): string | undefined {
    return this.replica
      .unsentChanges()
      .map(({ record }) => this.exchange.outbox.refusalOf(record))
      .find(Boolean);
  }
}
