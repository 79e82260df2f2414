export interface Connectivity {
  /** Whether the device has a network connection. It does not prove that the backend is reachable. */
  isOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
