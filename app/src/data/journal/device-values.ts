import { Observable, type Replica } from '@burnout/core/store';

interface StoredText {
  loaded: boolean;
  text: string | null;
}

/** Small values that stay on this device, shared by everything that shows them. */
export class DeviceValues {
  private readonly values = new Map<string, Observable<StoredText>>();
  private readonly writes = new Map<string, { last: Promise<unknown> }>();

  constructor(
    private readonly replica: Replica,
    private readonly announce: () => void,
  ) {}

  named(name: string): Observable<StoredText> {
    const value = this.values.get(name) ?? new Observable<StoredText>({ loaded: false, text: null });
    this.values.set(name, value);
    return value;
  }

  /** Rejects if the value has never been read: taken for empty, it would be saved over, or switch the lock off. */
  async load(name: string): Promise<void> {
    const write = this.writes.get(name);
    await write?.last;
    const value = this.named(name);
    const text = await this.replica.readValue(name).catch((error: unknown) => {
      if (!value.get().loaded) throw error;
      return value.get().text;
    });
    // What was set during the read is newer than what it found.
    if (this.writes.get(name) === write) value.set({ loaded: true, text });
  }

  reload(): void {
    for (const name of this.values.keys()) this.load(name).catch(() => undefined);
  }

  /** Shows at once. If the write fails, the stored value comes back and the promise rejects. */
  async set(name: string, text: string | null): Promise<void> {
    const written = this.replica.writeValue(name, text);
    this.writes.set(name, { last: written.catch(() => undefined) });
    this.named(name).set({ loaded: true, text });
    try {
      await written;
    } catch (error) {
      await this.load(name);
      throw error;
    }
    this.announce();
  }
}
