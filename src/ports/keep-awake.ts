export interface KeepAwake {
  /** Prevents the screen from sleeping until the returned function is called. There is one lock. */
  acquireLock(): () => void;
}
