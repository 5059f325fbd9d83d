/** What a person offers for a locked journal. */
export interface Unlock {
  by: 'recoveryKey' | 'earlierPassword';
  typed: string;
}

/** What to do when the password opens no journal. */
export type WayIn = Unlock | { by: 'emptyJournal' };
