import type { Feedback } from '../domain/feedback';

export interface FeedbackSender {
  maxTextLength: number;
  /** Resolves only when the mail has been accepted. */
  sendFeedback(message: Pick<Feedback, 'text' | 'appVersion'>): Promise<void>;
}
