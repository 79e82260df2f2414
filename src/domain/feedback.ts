/** `queued` waits for a connection. `failed` was refused or not answered. Both are sent again later. */
export const FEEDBACK_STATUSES = ['queued', 'sent', 'failed'] as const;

export interface Feedback {
  id: string;
  text: string;
  appVersion: string;
  status: (typeof FEEDBACK_STATUSES)[number];
  /** Epoch ms. */
  createdAt: number;
  /** Epoch ms. */
  sentAt: number | null;
}
