/** Passes a short text to another app. */
export interface Sharing {
  /** Rejects if the system refuses. */
  copy(text: string): Promise<void>;
  /** Opens the share sheet, and resolves when it closes, used or not. Null where there is none. */
  share: ((text: string) => Promise<void>) | null;
}
