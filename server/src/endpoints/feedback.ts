import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../../../contract/error';
import { feedbackRequestSchema, feedbackResponseSchema } from '../../../contract/feedback';
import type { ServerConfiguration } from '../configuration';
import type { MailProvider } from '../providers/mail';

const schema = {
  summary: "Mail a user's feedback to the maker",
  body: feedbackRequestSchema,
  response: { 204: feedbackResponseSchema, default: errorResponseSchema },
};

export function registerFeedbackEndpoint(
  server: FastifyInstance,
  provider: MailProvider,
  configuration: ServerConfiguration,
): void {
  const config = { rateLimit: { max: configuration.FEEDBACK_RATE_LIMIT_PER_HOUR, timeWindow: '1 hour' } };

  server
    .withTypeProvider<ZodTypeProvider>()
    .post('/feedback', { schema, config }, async ({ body }, reply) => {
      const mail = { subject: `Fuel Route Planner feedback, version ${body.appVersion}`, text: body.text };
      await provider.sendMail(mail, AbortSignal.timeout(configuration.UPSTREAM_TIMEOUT_MS));
      return reply.code(204).send(null);
    });
}
