import { z } from 'zod';

export const MAX_FEEDBACK_TEXT_LENGTH = 5000;

/** The body of `POST /feedback`. */
export const feedbackRequestSchema = z.object({
  text: z.string().trim().min(1).max(MAX_FEEDBACK_TEXT_LENGTH),
  appVersion: z.string().regex(/^[\w .+()-]{1,40}$/, 'must be a version such as "1.2.0" or "1.2.0 (34)"'),
});

export const feedbackResponseSchema = z.null().describe('The SMTP server has accepted the mail.');

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
