import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;

/** Resolves with whether the condition came true in time. */
export async function waitUntil(holds: () => boolean | Promise<boolean>, limitMs: number): Promise<boolean> {
  const deadline = performance.now() + limitMs;
  while (!(await holds())) {
    if (performance.now() > deadline) return false;
    await sleep(POLL_MS);
  }
  return true;
}
