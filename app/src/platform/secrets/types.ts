/** Where the refresh token lives. */
export interface Secrets {
  /** In a browser it is an HttpOnly cookie, which only the server can read, set or clear. */
  inCookie: boolean;
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}
