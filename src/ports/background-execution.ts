/** Keeps the process and its timers running while the app is not on screen. */
export interface BackgroundExecution {
  /** Does nothing while the system forbids the start, so call it again at each opportunity. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Asks to show the notification that the system requires while the app runs in the background. */
  requestNotificationPermission(): Promise<void>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  /** Calls `listener` whenever the app returns to the screen. Returns a function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}
