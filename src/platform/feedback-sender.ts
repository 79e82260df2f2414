import type { KyInstance } from 'ky';
import { MAX_FEEDBACK_TEXT_LENGTH, type FeedbackRequest } from '../../contract/feedback';
import type { FeedbackSender } from '../ports/feedback-sender';

export function createFeedbackClient(backend: KyInstance): FeedbackSender {
  return {
    maxTextLength: MAX_FEEDBACK_TEXT_LENGTH,
    async sendFeedback({ text, appVersion }) {
      const json: FeedbackRequest = { text, appVersion };
      // The feedback queue retries later. An immediate retry could mail a slow first attempt twice.
      await backend.post('feedback', { json, retry: 0 });
    },
  };
}
