import type { Lock, Pause } from '@burnout/core/store';

/** How work takes turns: with other tabs, and with the screen. */
export interface Locks {
  named(name: string): Lock;
  /** Heard by other tabs only. */
  announce(topic: string): void;
  listen(topic: string, listener: () => void): () => void;
  pause: Pause;
}
