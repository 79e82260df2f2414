import { FAKE_ADAPTER_ID } from '../../../dev/fakes/bluetooth';
import { selectAdapterProfile, upsertAdapterProfile } from '../../../src/database/adapter-profiles';
import { selectVehicles } from '../../../src/database/vehicles';
import { buildVehicle, VEHICLE_ID } from '../../support/builders';
import { createTestApp } from '../../support/test-app';

const ADAPTER = { id: FAKE_ADAPTER_ID, name: 'OBDII' };

async function startScan(app) {
  const scans = [];
  const cancelScan = app.services.adapterSettings.scanForAdapters((scan) => scans.push(scan));
  await app.ports.clock.advanceTime(0);
  return { scans, cancelScan };
}

test('takes an adapter from the vehicle that had it', async () => {
  const { database, services } = await createTestApp({
    vehicles: [buildVehicle({ adapterId: ADAPTER.id }), buildVehicle({ id: 'van', createdAt: 1 })],
  });

  await services.adapterSettings.pairAdapter('van', ADAPTER);

  expect(await selectVehicles(database)).toMatchObject([{ adapterId: null }, { adapterId: ADAPTER.id }]);
});

test('drops the cached profile when an adapter is paired', async () => {
  const { database, services } = await createTestApp();
  await upsertAdapterProfile(database, VEHICLE_ID, {
    protocol: '6',
    supportedPids: ['0C'],
    supportsMultiPid: true,
  });

  await services.adapterSettings.pairAdapter(VEHICLE_ID, ADAPTER);

  expect(await selectAdapterProfile(database, VEHICLE_ID)).toBeNull();
});

test('finishes a scan after 15 seconds, with each device once', async () => {
  const app = await createTestApp();
  const { scans } = await startScan(app);

  app.ports.bluetooth.addOtherDevice({ id: 'helmet', name: 'Helmet intercom' });
  await app.ports.clock.advanceTime(15_000);

  expect(scans.at(-1)).toEqual({
    kind: 'finished',
    devices: [
      { ...ADAPTER, isLikelyAdapter: true },
      { id: 'helmet', name: 'Helmet intercom', isLikelyAdapter: false },
    ],
  });
});

test('writes to no device during a scan', async () => {
  const app = await createTestApp();

  await startScan(app);

  expect(app.ports.bluetooth.adapter.commands).toEqual([]);
});

test('reports nothing after a scan is cancelled', async () => {
  const app = await createTestApp();
  const { scans, cancelScan } = await startScan(app);
  scans.length = 0;

  cancelScan();
  app.ports.bluetooth.addAdapter({ id: 'late', name: 'VEEPEAK' });
  await app.ports.clock.advanceTime(15_000);

  expect(scans).toEqual([]);
});

test('does not start a scan that was cancelled during the permission prompt', async () => {
  const { ports, services } = await createTestApp();
  const startNativeScan = jest.spyOn(ports.bluetooth, 'startScan');

  const cancelScan = services.adapterSettings.scanForAdapters(jest.fn());
  cancelScan();
  await ports.clock.advanceTime(0);

  expect(startNativeScan).not.toHaveBeenCalled();
});

test('reports a scan that the phone aborts', async () => {
  const app = await createTestApp();
  const startNativeScan = jest.spyOn(app.ports.bluetooth, 'startScan');
  const { scans } = await startScan(app);
  const [, onFailure] = startNativeScan.mock.lastCall;

  onFailure();

  expect(scans.at(-1)).toEqual({ kind: 'failed' });
});
