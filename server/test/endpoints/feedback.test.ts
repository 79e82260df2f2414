import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailProvider } from '../../src/providers/mail';
import { buildTestServer } from '../support/build-test-server';
import { startSmtpServer } from '../support/start-smtp-server';

async function startFeedbackServer(context, { handleMail, environment } = {}) {
  const mails = [];
  const smtpServer = await startSmtpServer(handleMail ?? ((mail) => mails.push(mail)));
  context.after(smtpServer.close);
  const mail = createSmtpMailProvider({
    url: smtpServer.url,
    from: 'app@example.com',
    to: 'maker@example.com',
  });
  const server = await buildTestServer(context, { providers: { mail }, environment });
  const sendFeedback = (overrides = {}) =>
    server
      .inject()
      .post('/feedback')
      .body({ text: 'Add a dark map', appVersion: '1.2.0', ...overrides });
  return { mails, smtpServer, sendFeedback };
}

test('responds with 204 once the SMTP server has the mail', async (context) => {
  const { mails, sendFeedback } = await startFeedbackServer(context);

  const response = await sendFeedback();

  assert.deepEqual([response.statusCode, response.body], [204, '']);
  assert.match(mails[0].source, /^Subject: Fuel Route Planner feedback, version 1\.2\.0\r$/m);
});

test('keeps text that resembles headers or HTML in the plain-text body', async (context) => {
  const { mails, sendFeedback } = await startFeedbackServer(context);

  await sendFeedback({ text: 'Bcc: other@example.com\r\n.\r\n<b>Hello</b>' });

  const [headers, body] = mails[0].source.split('\r\n\r\n');
  assert.deepEqual(mails[0].recipients, ['maker@example.com']);
  assert.match(headers, /^Content-Type: text\/plain/m);
  assert.equal(body, 'Bcc: other@example.com\r\n.\r\n<b>Hello</b>\r\n');
});

test('accepts 5,000 multi-byte characters', async (context) => {
  const { sendFeedback } = await startFeedbackServer(context);

  const response = await sendFeedback({ text: '給'.repeat(5000) });

  assert.equal(response.statusCode, 204);
});

for (const [description, overrides] of [
  ['blank text', { text: ' \n' }],
  ['5,001 characters', { text: 'a'.repeat(5001) }],
  ['a line break in the version', { appVersion: '1.0\r\nBcc: other@example.com' }],
]) {
  test(`rejects ${description} without sending mail`, async (context) => {
    const { mails, sendFeedback } = await startFeedbackServer(context);

    const response = await sendFeedback(overrides);

    assert.equal(response.statusCode, 400);
    assert.deepEqual(mails, []);
  });
}

test('responds with 502 if the SMTP server refuses the mail', async (context) => {
  const handleMail = () => Promise.reject(Object.assign(new Error('Mailbox full'), { responseCode: 552 }));
  const { sendFeedback } = await startFeedbackServer(context, { handleMail });

  const response = await sendFeedback();

  assert.equal(response.statusCode, 502);
  assert.equal(response.json().message, 'SMTP server did not accept the mail, code 552');
});

test('responds with 502 if the SMTP server is down', async (context) => {
  const { smtpServer, sendFeedback } = await startFeedbackServer(context);
  await smtpServer.close();

  const response = await sendFeedback();

  assert.equal(response.statusCode, 502);
});

test('responds with 504 if the SMTP server hangs', async (context) => {
  const { sendFeedback } = await startFeedbackServer(context, {
    handleMail: () => new Promise(() => {}),
    environment: { UPSTREAM_TIMEOUT_MS: '300' },
  });

  const response = await sendFeedback();

  assert.equal(response.statusCode, 504);
});

test('limits feedback per hour', async (context) => {
  context.mock.method(Date, 'now', () => 0);
  const { sendFeedback } = await startFeedbackServer(context, {
    environment: { FEEDBACK_RATE_LIMIT_PER_HOUR: '1' },
  });
  await sendFeedback();

  const response = await sendFeedback();

  assert.equal(response.statusCode, 429);
  assert.equal(Number(response.headers['retry-after']), 3600);
});
