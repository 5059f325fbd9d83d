/** The join link that opened the app, kept through sign-up until it has been looked at. */
export interface Invitation {
  link(): string | null;
  forget(): void;
}
