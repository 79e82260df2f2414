import { act, screen } from '@testing-library/react-native';
import { FAKE_ADAPTER_ID } from '../../dev/fakes/bluetooth';
import { selectVehicle } from '../../src/database/vehicles';
import { buildVehicle } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { advanceUiTime, chooseOption, fillField, pressButton, toggleSwitch } from '../support/user-actions';

const PAIRED_VEHICLE = buildVehicle({ adapterId: FAKE_ADAPTER_ID, adapterName: 'OBDII' });
const DIESEL_VAN = buildVehicle({ id: 'van', nickname: 'Van', fuelGrade: 'diesel' });

const findHeading = (name: string) => screen.findByRole('heading', { name });

test('asks for no Bluetooth access before the user scans', async () => {
  const { ports } = await renderScreen('/adapter-settings');

  expect(await findHeading('No adapter paired')).toBeOnTheScreen();
  expect(ports.bluetooth.hasBeenAccessed()).toBe(false);
});

test('connects to the adapter that the user picks', async () => {
  await renderScreen('/adapter-settings');

  await pressButton('Scan for adapters');
  await pressButton('OBDII');

  expect(await findHeading('Adapter connected')).toBeOnTheScreen();
});

test('shows that the engine responds once it starts', async () => {
  const { ports } = await renderScreen('/adapter-settings', { vehicles: [PAIRED_VEHICLE] });
  await findHeading('Adapter connected');

  ports.bluetooth.adapter.setIgnition(true);
  await act(() => ports.clock.advanceTime(2000));

  expect(await findHeading('Engine responding')).toBeOnTheScreen();
});

test('lists a device with an unfamiliar name only on request', async () => {
  const { ports } = await renderScreen('/adapter-settings');
  ports.bluetooth.addAdapter({ id: 'unbranded', name: 'BT-4021' });
  await pressButton('Scan for adapters');
  expect(screen.queryByText('BT-4021')).not.toBeOnTheScreen();

  await pressButton('Show other devices (1)');

  expect(screen.getByRole('button', { name: 'BT-4021' })).toBeOnTheScreen();
});

test('scans again after finding no adapter', async () => {
  const { ports } = await renderScreen('/adapter-settings');
  ports.bluetooth.setInRange(false);
  await pressButton('Scan for adapters');
  await act(() => ports.clock.advanceTime(15_000));
  await findHeading('No adapter found');

  ports.bluetooth.setInRange(true);
  await pressButton('Scan again');

  expect(screen.getByRole('button', { name: 'OBDII' })).toBeOnTheScreen();
});

test('leads to the system settings when Bluetooth is denied', async () => {
  const { ports } = await renderScreen('/adapter-settings');
  ports.bluetooth.setState('bluetooth-denied');

  await pressButton('Scan for adapters');
  await pressButton('Open settings');

  expect(ports.bluetooth.openedSettings).toEqual(['bluetooth-denied']);
});

test('moves an adapter that no scan finds from another vehicle', async () => {
  const { database, ports } = await renderScreen('/adapter-settings?vehicleId=van', {
    vehicles: [PAIRED_VEHICLE, DIESEL_VAN],
  });
  act(() => ports.bluetooth.setInRange(false));
  await advanceUiTime();

  await pressButton('Scan for adapters');
  await pressButton('OBDII, Paired with Test car');
  await pressButton('Move adapter');

  expect(await selectVehicle(database, 'van')).toMatchObject({ adapterId: FAKE_ADAPTER_ID });
});

test('unpairs after a confirmation', async () => {
  await renderScreen('/adapter-settings', { vehicles: [PAIRED_VEHICLE] });

  await pressButton(/^Unpair adapter/);
  await pressButton('Unpair');

  expect(await findHeading('No adapter paired')).toBeOnTheScreen();
});

test('disconnects when auto-connect is turned off', async () => {
  await renderScreen('/adapter-settings', { vehicles: [PAIRED_VEHICLE] });
  await findHeading('Adapter connected');

  await toggleSwitch('Auto-connect');

  expect(await findHeading('Not connected')).toBeOnTheScreen();
});

test('shows the green band of the chosen vehicle', async () => {
  await renderScreen('/adapter-settings', { vehicles: [buildVehicle(), DIESEL_VAN] });

  await pressButton(/^Vehicle,/);
  await chooseOption(/^Van/);

  expect(await screen.findByText('1,200–2,000 rpm')).toBeOnTheScreen();
});

test('saves an edited green band', async () => {
  await renderScreen('/adapter-settings');

  await pressButton('Green band, 1,500–2,500 rpm');
  await fillField('Highest RPM', '2200');
  await pressButton('Save');

  expect(await screen.findByText('1,500–2,200 rpm')).toBeOnTheScreen();
});

test('clears the error of the highest RPM when the lowest is corrected', async () => {
  await renderScreen('/adapter-settings');
  await pressButton(/^Green band/);
  await fillField('Lowest RPM', '3000');
  await pressButton('Save');
  await screen.findByRole('alert');

  await fillField('Lowest RPM', '1300');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('restores the default green band of the fuel type', async () => {
  await renderScreen('/adapter-settings', { vehicles: [{ ...DIESEL_VAN, greenMaxRpm: 3000 }] });

  await pressButton(/^Green band/);
  await pressButton('Use default');
  await pressButton('Save');

  expect(await screen.findByText('1,200–2,000 rpm')).toBeOnTheScreen();
});

test('edits the correction factor under More details', async () => {
  await renderScreen('/adapter-settings', { vehicles: [DIESEL_VAN] });

  await pressButton('More details');
  await pressButton('Fuel correction factor, 0.50');
  await fillField('Factor', '0,62');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Fuel correction factor, 0.62' })).toBeOnTheScreen();
});
