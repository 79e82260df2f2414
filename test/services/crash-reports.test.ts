import { METRIC_REGION } from '../support/builders';
import { createEmptyApp, createTestApp } from '../support/test-app';

test('is off before first run is finished', async () => {
  const { ports, services } = createEmptyApp();

  await services.crashReports.startReporting();

  expect(ports.crashReporter.isEnabled).toBe(false);
});

test('starts when first run is finished', async () => {
  const { ports, services } = createEmptyApp();
  await services.crashReports.startReporting();

  await services.settings.saveRegion(METRIC_REGION);
  await ports.clock.advanceTime(0);

  expect(ports.crashReporter.isEnabled).toBe(true);
});

test('stops when all data is deleted', async () => {
  const { ports, services } = await createTestApp();
  await services.crashReports.startReporting();

  await services.backup.deleteAllData();
  await ports.clock.advanceTime(0);

  expect(ports.crashReporter.isEnabled).toBe(false);
});
