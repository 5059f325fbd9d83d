/** The join link that opened the app, kept through sign-up until it has been looked at. */
export interface OpenedJoinLink {
  read(): string | null;
  forget(): void;
}
