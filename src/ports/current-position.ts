import type { CurrentPositionResult } from '../domain/current-position';

export interface CurrentPosition {
  /** Never shows a permission prompt. */
  getPosition(): Promise<CurrentPositionResult>;
  /** Shows the system prompt for location while the app is in use. */
  requestPermission(): Promise<void>;
}
