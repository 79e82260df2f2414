import { createBackupFile, restoreFile } from '../../support/backup';
import { createEmptyApp, createTestApp } from '../../support/test-app';

async function createAppWithQueuedFeedback() {
  const app = await createTestApp();
  app.ports.connectivity.setOnline(false);
  await app.services.feedback.submitFeedback('Add a widget');
  return app;
}

async function reconnectAndDeliver({ ports, services }) {
  ports.connectivity.setOnline(true);
  await services.feedback.deliverFeedback();
}

function listSentTexts({ ports }) {
  return ports.backend.requests.map(({ parameters }) => parameters.text);
}

test('does not send again what this phone has sent since the backup', async () => {
  const app = await createAppWithQueuedFeedback();
  const file = await createBackupFile(app);
  await reconnectAndDeliver(app);

  await restoreFile(app, file);
  await reconnectAndDeliver(app);

  expect(listSentTexts(app)).toEqual(['Add a widget']);
});

test('does not send what another phone had queued', async () => {
  const app = createEmptyApp();

  await restoreFile(app, await createBackupFile(await createAppWithQueuedFeedback()));
  await reconnectAndDeliver(app);

  expect(listSentTexts(app)).toEqual([]);
});

test('still sends what this phone had queued', async () => {
  const app = await createAppWithQueuedFeedback();

  await restoreFile(app, await createBackupFile(await createTestApp()));
  await reconnectAndDeliver(app);

  expect(listSentTexts(app)).toEqual(['Add a widget']);
});

test('restores a backup whose sent item is also on this phone', async () => {
  const app = await createAppWithQueuedFeedback();
  await reconnectAndDeliver(app);

  expect(await restoreFile(app, await createBackupFile(app))).toBe('restored');
  expect(await app.services.feedback.listFeedback()).toMatchObject([{ status: 'sent' }]);
});
