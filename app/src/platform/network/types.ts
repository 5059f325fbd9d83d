export interface Network {
  /** Empty in a phone build that was given none. */
  builtInAddress: string;
  /** A phone can be pointed at any server. A browser talks to the one that served it. */
  addressIsFixed: boolean;
  allowsPlainHttp: boolean;
  /** The system's permission to reach a server on the local network. A browser has none to ask for. */
  local?: {
    isBlocked(): Promise<boolean>;
    /** Shows the system's question, or its settings once that has been refused for good. */
    ask(): Promise<void>;
  };
  /** A hint to try again, never a reason not to try: a server on this machine needs no network. */
  onChange(listener: (connected: boolean) => void): () => void;
}
