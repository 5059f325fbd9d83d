export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Secrets {
  /** In a browser the refresh token is an HttpOnly cookie, which only the server can read, set or clear. */
  inCookie: boolean;
  refreshToken: Secret;
  journalKey: Secret;
}
