import type { Lock } from '@burnout/core/store';

/** How a browser's tabs take turns with the storage that they share, and tell each other of changes. */
export interface CrossTab {
  lock(name: string): Lock;
  /** Heard by other tabs only. */
  announce(topic: string): void;
  listen(topic: string, listener: () => void): () => void;
}
