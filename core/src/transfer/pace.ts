/** Gives the screen a turn. Core has no timers, so long jobs take this as an argument. */
export type Pause = () => Promise<void> | void;

const ITEMS_A_TURN = 200;

export async function eachPaced<T>(
  items: readonly T[],
  pause: Pause | undefined,
  visit: (item: T, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_A_TURN === 0) await pause?.();
    visit(items[index]!, index);
  }
}
