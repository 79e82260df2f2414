import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildVehicle } from '../support/builders';
import { failExpenseWrites, STAND_IN_RECEIPT_TEXT } from '../support/expenses';
import { renderScreen } from '../support/render-app';
import { advanceUiTime, pressButton } from '../support/user-actions';

/** By default the permission is granted, so the camera opens at once. */
async function startScan(photoPickerState = {}, data = {}) {
  const app = await renderScreen('/expenses', data);
  Object.assign(app.ports.photoPicker, { cameraPermission: 'granted', ...photoPickerState });
  await pressButton('Scan receipt');
  return app;
}

async function navigateBack() {
  act(() => router.back());
  await advanceUiTime();
}

/** Returns a function that lets text recognition finish. */
function suspendRecognition({ textRecognizer }) {
  let resolveLines;
  jest
    .spyOn(textRecognizer, 'recognizeLines')
    .mockReturnValue(new Promise((resolve) => (resolveLines = resolve)));
  return async () => {
    resolveLines([]);
    await advanceUiTime();
  };
}

test('saves a scanned receipt with one tap', async () => {
  await startScan();

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'MAIN ST FUEL, 18 Mar · 36.13 L, €54.20, Personal' }),
  ).toBeOnTheScreen();
});

test('does not save a diesel receipt on a petrol car', async () => {
  await startScan({ receiptText: 'DIESEL 36.13 L\nTOTAL 54.20' });

  await pressButton('Save');

  expect(
    await screen.findByText('Test car doesn’t run on this. Change the grade or the vehicle'),
  ).toBeOnTheScreen();
});

test('saves a receipt from abroad in its own currency', async () => {
  await startScan({ receiptText: 'UNLEADED 30.00 L\nTOTAL £45.00' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /£45\.00/ })).toBeOnTheScreen();
});

test('keeps the photo with the saved expense', async () => {
  const { ports, services } = await startScan();

  await pressButton('Save');

  const [photoPath] = ports.documentFiles.files.keys();
  expect(await services.expenses.listExpenses(null)).toMatchObject([{ photoPath, source: 'scan' }]);
});

test('says what the camera is for before it asks for the permission', async () => {
  const { ports } = await startScan({ cameraPermission: 'undetermined' });

  expect(await screen.findByText(/read on this phone/)).toBeOnTheScreen();
  expect(ports.photoPicker.cameraPermission).toBe('undetermined');
});

test('offers the gallery when the camera is denied', async () => {
  await startScan({ cameraPermission: 'denied' });
  await pressButton('Take photo');
  await screen.findByText(/Camera access is off/);

  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('54.20');
});

test('offers the gallery after the camera is closed', async () => {
  await startScan({ shouldCancel: true });

  expect(await screen.findByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});

test('opens the form with the photo attached when the receipt is unreadable', async () => {
  await startScan({ receiptText: '' });

  expect(await screen.findByText("Couldn't read receipt — fill in manually")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
});

test('asks the user to check a date that the receipt does not give', async () => {
  await startScan({ receiptText: STAND_IN_RECEIPT_TEXT });

  expect(await screen.findByText(/No date found/)).toBeOnTheScreen();
});

test('opens the photo full screen', async () => {
  await startScan();

  await pressButton('View receipt');

  expect(screen.getByLabelText('Receipt photo')).toBeOnTheScreen();
});

test('deletes the photo when the form is discarded', async () => {
  const { ports } = await startScan();
  await screen.findByText('View receipt');

  await navigateBack();
  await pressButton('Discard');

  expect(ports.documentFiles.files.size).toBe(0);
});

test('deletes a photo that is replaced before saving', async () => {
  const { ports, services } = await startScan();

  await pressButton('Change photo');
  await pressButton('Choose from gallery');
  await pressButton('Save');

  const [{ photoPath }] = await services.expenses.listExpenses(null);
  expect([...ports.documentFiles.files.keys()]).toEqual([photoPath]);
});

test('keeps a saved photo when its removal is discarded', async () => {
  const { ports } = await startScan();
  await pressButton('Save');
  await pressButton(/^MAIN ST FUEL/);
  await pressButton('Change photo');
  await pressButton('Remove photo');

  await navigateBack();
  await pressButton('Discard');

  expect(ports.documentFiles.files.size).toBe(1);
});

test('keeps the form and the photo when saving fails', async () => {
  const app = await startScan();
  await failExpenseWrites(app);

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('54.20');
  expect(app.ports.documentFiles.files.size).toBe(1);
});

test('discards a scan that finishes after the user has left', async () => {
  const { ports, getPathname } = await startScan({ cameraPermission: 'undetermined' });
  const finishRecognition = suspendRecognition(ports);
  await pressButton('Take photo');

  await navigateBack();
  await finishRecognition();

  expect(getPathname()).toBe('/expenses');
  expect(ports.documentFiles.files.size).toBe(0);
});

test('disables Save until a new photo is stored', async () => {
  const { ports } = await renderScreen('/expense/new');
  const finishRecognition = suspendRecognition(ports);
  await pressButton('Add photo');

  await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await finishRecognition();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('opens one picker on a double tap', async () => {
  const { ports } = await startScan({ cameraPermission: 'undetermined' });
  const pickPhoto = jest.spyOn(ports.photoPicker, 'pickPhoto');
  const button = await screen.findByRole('button', { name: 'Take photo' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceUiTime();

  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

test('selects the only petrol vehicle for a petrol receipt', async () => {
  await startScan(
    { receiptText: 'UNLEADED 36.13 L\nTOTAL 54.20' },
    { vehicles: [buildVehicle({ fuelGrade: 'diesel' }), buildVehicle({ id: 'golf', nickname: 'Golf' })] },
  );

  expect(await screen.findByRole('button', { name: 'Vehicle, Golf' })).toBeOnTheScreen();
});
