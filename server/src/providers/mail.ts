import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { UpstreamError, UpstreamTimeoutError } from './upstream-error';

export interface MailProvider {
  /** Sends a plain-text mail to the maker. Resolves only once the mail is accepted. */
  sendMail(mail: { subject: string; text: string }, signal: AbortSignal): Promise<void>;
}

const PROVIDER_NAME = 'SMTP server';

const smtpErrorSchema = z
  .object({ code: z.string(), responseCode: z.number().optional() })
  .catch({ code: 'unknown' });

export function createSmtpMailProvider({
  url,
  from,
  to,
}: {
  url: string;
  from: string;
  to: string;
}): MailProvider {
  const transport = createTransport(url);

  return {
    async sendMail({ subject, text }, signal) {
      try {
        await transport.sendMail({ from, to, subject, text, signal });
      } catch (error) {
        if (signal.aborted) throw new UpstreamTimeoutError(PROVIDER_NAME);
        const { code, responseCode } = smtpErrorSchema.parse(error);
        throw new UpstreamError(PROVIDER_NAME, `did not accept the mail, code ${responseCode ?? code}`);
      }
    },
  };
}
