import { createEmptyApp, createTestApp } from '../support/test-app';

async function listStatuses({ services }) {
  return (await services.feedback.listFeedback()).map(({ status }) => status);
}

test('marks feedback as failed when the backend refuses it', async () => {
  const app = await createTestApp();
  app.ports.backend.failEndpoint('/feedback');

  await app.services.feedback.submitFeedback('Add a widget');
  await app.services.feedback.deliverFeedback();

  expect(await listStatuses(app)).toEqual(['failed']);
});

test('sends failed feedback again at start-up', async () => {
  const { ports, services } = await createTestApp();
  ports.backend.failEndpoint('/feedback');
  await services.feedback.submitFeedback('Add a widget');
  await services.feedback.deliverFeedback();
  ports.backend.endpoints['/feedback'] = () => undefined;

  const restartedApp = createEmptyApp(ports);
  await restartedApp.services.feedback.startDelivery();

  expect(await listStatuses(restartedApp)).toEqual(['sent']);
});

test('sends an item once when several deliveries are triggered at the same time', async () => {
  const { ports, services } = await createTestApp();

  await services.feedback.submitFeedback('Add a widget');
  await Promise.all([services.feedback.deliverFeedback(), services.feedback.deliverFeedback()]);

  expect(ports.backend.requests.map(({ parameters }) => parameters)).toEqual([
    { text: 'Add a widget', appVersion: '1.2.3' },
  ]);
});

test('sends no more queued items once all data is deleted', async () => {
  const { ports, services } = await createTestApp();
  ports.connectivity.setOnline(false);
  await services.feedback.submitFeedback('First');
  await services.feedback.submitFeedback('Second');
  await services.feedback.deliverFeedback();
  ports.backend.endpoints['/feedback'] = () => services.backup.deleteAllData();
  ports.connectivity.setOnline(true);

  await services.feedback.deliverFeedback();

  expect(ports.backend.requests.map(({ parameters }) => parameters.text)).toEqual(['First']);
});
