export interface Clock {
  /** Epoch ms. */
  getNow(): number;
  /** The offset of the device's time zone at `epochMs`, positive east of Greenwich. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Returns a function that cancels the timer. In the background a timer may run late or never. */
  startTimer(delayMs: number, onElapsed: () => void): () => void;
}
