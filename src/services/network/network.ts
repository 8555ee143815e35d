export interface Network {
  /** Whether the device has a connection. True until it is known; the server may still be down. */
  isOnline: () => boolean;
  /** Reports each change, and returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
