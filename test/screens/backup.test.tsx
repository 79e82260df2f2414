import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createBackupFile, createOtherApp, createSampleApp, readUserData } from '../support/backup';
import { renderApp } from '../support/render-app';
import { createEmptyApp } from '../support/test-app';
import { advanceUiTime, pressButton } from '../support/user-actions';

async function pickSampleBackup(app, url = '/backup') {
  app.ports.documentPicker.setFile(await createBackupFile(await createSampleApp()));
  await renderApp(app, url);
  await pressButton('Restore from a backup');
}

test('shares one dated file', async () => {
  const { ports } = await renderApp(await createSampleApp(), '/settings');

  await pressButton('Back up and restore, No backup yet');
  await pressButton('Back up now');

  expect(ports.sharing.sharedFiles).toMatchObject([{ name: 'fuel-route-planner-backup-2026-03-18.zip' }]);
});

test.each([
  { buttonLabel: 'Yes, it’s saved', expectedLabel: 'Last backup: 18 Mar 2026' },
  { buttonLabel: 'No', expectedLabel: 'Last backup: Never' },
])('shows "$expectedLabel" after pressing "$buttonLabel"', async ({ buttonLabel, expectedLabel }) => {
  await renderApp(await createSampleApp(), '/backup');

  await pressButton('Back up now');
  await pressButton(buttonLabel);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('says how many photos the backup lacks', async () => {
  const { ports } = await renderApp(await createSampleApp(), '/backup');
  ports.documentFiles.deleteDirectory('photos');

  await pressButton('Back up now');
  await pressButton('Yes, it’s saved');

  expect(await screen.findByText(/but not 1 receipt photo that this phone no longer has/)).toBeOnTheScreen();
});

test('shares nothing when a backup in progress is cancelled', async () => {
  const { ports } = await renderApp(await createSampleApp(), '/backup');
  ports.documentFiles.readFile = () => new Promise((resolve) => setTimeout(resolve, 5000, new Uint8Array()));

  await pressButton('Back up now');
  await pressButton('Cancel');
  await advanceUiTime(5000);

  expect(screen.queryByText('Backing up')).toBeNull();
  expect(ports.sharing.sharedFiles).toEqual([]);
});

test('shows what the chosen file holds', async () => {
  await pickSampleBackup(await createOtherApp());

  expect(
    await screen.findByText(/^Made on 18 Mar 2026 at 12:00 1 vehicle and 1 trip 1 expense and 1 photo/),
  ).toBeOnTheScreen();
});

test.each([
  { buttonLabel: 'Replace my data', tripId: 'trip-1' },
  { buttonLabel: 'Cancel', tripId: 'other-trip' },
])('holds $tripId after pressing "$buttonLabel"', async ({ buttonLabel, tripId }) => {
  const app = await createOtherApp();
  await pickSampleBackup(app);

  await pressButton(buttonLabel);

  expect(await readUserData(app)).toMatchObject({ trips: [{ id: tripId }] });
});

test('says that a foreign file is not a backup', async () => {
  const { ports } = await renderApp(await createOtherApp(), '/backup');
  ports.documentPicker.setFile(strToU8('Date,Distance'));

  await pressButton('Restore from a backup');

  expect(await screen.findByText(/isn’t a backup from this app.*Nothing was changed/)).toBeOnTheScreen();
});

test('says that the disk is full', async () => {
  const app = await createOtherApp();
  app.ports.documentFiles.writeFile = () => {
    throw new Error('No space left on device');
  };
  await pickSampleBackup(app);

  await pressButton('Replace my data');

  expect(await screen.findByText(/storage is full, so nothing was changed/)).toBeOnTheScreen();
});

test('a restore finishes first run', async () => {
  await pickSampleBackup(createEmptyApp(), '/');

  await pressButton('Restore');

  expect(await screen.findByLabelText('Trips tab')).toBeOnTheScreen();
});

test('Delete all data returns to first run', async () => {
  await renderApp(await createSampleApp(), '/settings');

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('Delete all data deletes nothing when it is cancelled', async () => {
  const app = await renderApp(await createSampleApp(), '/settings');

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(await readUserData(app)).toMatchObject({ trips: [{ id: 'trip-1' }], fileCount: 1 });
});
