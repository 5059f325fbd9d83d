/** A value that React can follow. Listeners hear only of a change in one of its fields. */
export class Observable<T extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  get = (): T => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(next: T): void {
    const fields = Object.keys({ ...this.value, ...next }) as (keyof T)[];
    if (fields.every((field) => this.value[field] === next[field])) return;
    this.value = next;
    for (const listener of [...this.listeners]) listener();
  }
}
