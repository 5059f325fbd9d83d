import type { Lock } from '@burnout/core/store';

// WebKit freezes a page that is left and takes its locks away. If Back restored it, its tasks would carry on
// from what they had read, and could write over what other pages have saved since. So it starts afresh.

let tasks = 0;
let lost = false;

addEventListener('pagehide', ({ persisted }) => (lost ||= persisted && tasks > 0));
addEventListener('pageshow', () => lost && location.reload());

/** From then on, this page must not write. */
export const hasLostLocks = () => lost;

export const watchedForFreezing =
  (lock: Lock): Lock =>
  (task) => {
    tasks++;
    return lock(task).finally(() => tasks--);
  };
