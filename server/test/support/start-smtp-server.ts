import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  /** The message as transmitted, with its headers. */
  source: string;
}

/** Starts a real SMTP server on loopback. It accepts a mail if `handleMail` resolves, and refuses it if that rejects. */
export async function startSmtpServer(handleMail: (mail: ReceivedMail) => unknown) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((source) => handleMail({ recipients, source }))
        .then(() => callback(), callback);
    },
  });
  // A client that times out resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}
