import type { RecordCipher } from '@burnout/core/keys';

/** Opens the pages of a long pull on another thread. */
export type PageOpener = (journalKey: Uint8Array) => Pick<RecordCipher, 'openPage'> & { close(): void };
