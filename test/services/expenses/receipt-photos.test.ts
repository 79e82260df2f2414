import { selectPendingPhotoPaths } from '../../../src/database/pending-photos';
import { startServices } from '../../../src/services/create-services';
import { VEHICLE_ID } from '../../support/builders';
import { addExpense, editExpense, failExpenseWrites } from '../../support/expenses';
import { createEmptyApp, createTestApp } from '../../support/test-app';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const takePhoto = async () => (await app.services.receiptScans.scanReceipt('camera')).photoPath;
const listStoredPhotos = () => [...app.ports.documentFiles.files.keys()];
const restartApp = () => startServices(createEmptyApp(app.ports).services);

/** Does what the expense form does. */
async function addExpenseWithPhoto() {
  const expense = await addExpense(app, { photoPath: await takePhoto() });
  await app.services.receiptScans.releasePhoto(expense.photoPath);
  return expense;
}

test('stores a photo under a relative path', async () => {
  await takePhoto();

  expect(listStoredPhotos()).toEqual([expect.stringMatching(/^photos\/[\w-]+\.jpg$/)]);
});

test('deletes a released photo that was never saved', async () => {
  await app.services.receiptScans.releasePhoto(await takePhoto());

  expect(listStoredPhotos()).toEqual([]);
});

test('keeps a released photo that an expense has', async () => {
  const { photoPath } = await addExpenseWithPhoto();

  expect(listStoredPhotos()).toEqual([photoPath]);
});

test('leaves no work for start-up after a release', async () => {
  await addExpenseWithPhoto();

  expect(await selectPendingPhotoPaths(app.database)).toEqual([]);
});

test('deletes the former photo when an edit replaces it', async () => {
  const expense = await addExpenseWithPhoto();
  const photoPath = await takePhoto();

  await editExpense(app, expense, { photoPath });

  expect(listStoredPhotos()).toEqual([photoPath]);
});

test('keeps the photo after an edit of another field', async () => {
  const expense = await addExpenseWithPhoto();

  await editExpense(app, expense, { station: 'Shell' });

  expect(listStoredPhotos()).toEqual([expense.photoPath]);
});

test('keeps both photos when saving a replacement fails', async () => {
  const expense = await addExpenseWithPhoto();
  const photoPath = await takePhoto();
  await failExpenseWrites(app);

  await expect(editExpense(app, expense, { photoPath })).rejects.toThrow('disk is full');

  expect(listStoredPhotos()).toEqual([expense.photoPath, photoPath]);
});

test('deletes the photo with its expense', async () => {
  await app.services.expenses.deleteExpense((await addExpenseWithPhoto()).id);

  expect(listStoredPhotos()).toEqual([]);
});

test('keeps the photo when deleting its expense fails', async () => {
  const expense = await addExpenseWithPhoto();
  await failExpenseWrites(app);

  await expect(app.services.expenses.deleteExpense(expense.id)).rejects.toThrow('disk is full');

  expect(listStoredPhotos()).toEqual([expense.photoPath]);
});

test('deletes the photo of a form that was open when the process was killed', async () => {
  await takePhoto();

  await restartApp();

  expect(listStoredPhotos()).toEqual([]);
});

test('keeps a photo that was saved but not yet released when the process was killed', async () => {
  const { photoPath } = await addExpense(app, { photoPath: await takePhoto() });

  await restartApp();

  expect(listStoredPhotos()).toEqual([photoPath]);
});

test.each([
  ['expense', (expense) => app.services.expenses.deleteExpense(expense.id)],
  ['vehicle', () => app.services.vehicles.deleteVehicle(VEHICLE_ID)],
])('deletes at start-up a photo that could not be deleted with its %s', async (_, deleteOwner) => {
  const expense = await addExpenseWithPhoto();
  jest.spyOn(app.ports.documentFiles, 'deleteFile').mockImplementationOnce(() => {
    throw new Error('EBUSY');
  });
  await deleteOwner(expense);

  await restartApp();

  expect(listStoredPhotos()).toEqual([]);
});

test('clears the image caches at start-up', async () => {
  await app.ports.photoPicker.pickPhoto('camera');

  await restartApp();

  expect(app.ports.photoPicker.cachedFileCount).toBe(0);
});
