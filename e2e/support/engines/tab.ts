/** The little that Firefox's and WebKit's drivers have in common. Elements are named by XPath, and must be there. */
export interface Tab {
  goto(url: string): Promise<void>;
  /** Runs an expression in the page, and waits for it if it is a promise. */
  evaluate<T>(expression: string): Promise<T>;
  click(xpath: string): Promise<void>;
  type(xpath: string, text: string): Promise<void>;
  /** The file that `start` makes the page download. */
  download(start: () => Promise<void>): Promise<Buffer>;
  close(): Promise<void>;
}

export interface EngineOptions {
  /** The device's time zone. */
  zone?: string;
}
