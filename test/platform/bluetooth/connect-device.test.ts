import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { fullUUID } from 'react-native-ble-plx';
import { connectDevice } from '../../../src/platform/bluetooth/connect-device';

function createCharacteristic(...properties) {
  return {
    isNotifiable: properties.includes('notify'),
    isIndicatable: properties.includes('indicate'),
    isWritableWithResponse: properties.includes('write'),
    isWritableWithoutResponse: properties.includes('write-without-response'),
    monitor: jest.fn(() => ({ remove: jest.fn() })),
    writeWithResponse: jest.fn(async () => {}),
    writeWithoutResponse: jest.fn(async () => {}),
  };
}

/** The request stays pending until `resolveConnection`. */
function requestConnection(characteristicsByService = { FFE0: [createCharacteristic('notify', 'write')] }) {
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () =>
      Object.entries(characteristicsByService).map(([uuid, characteristics]) => ({
        uuid: fullUUID(uuid),
        characteristics: async () => characteristics,
      })),
  };
  let settleRequest;
  const manager = {
    connectToDevice: jest.fn(() => new Promise((resolve) => (settleRequest = resolve))),
    cancelDeviceConnection: jest.fn().mockRejectedValue(new Error('Operation was cancelled')),
    onDeviceDisconnected: jest.fn(() => ({ remove: jest.fn() })),
  };
  const listener = { onConnected: jest.fn(), onData: jest.fn(), onClosed: jest.fn() };

  async function resolveConnection(result = device) {
    settleRequest(result);
    await waitForPendingPromises();
  }
  return { manager, listener, resolveConnection, connection: connectDevice(manager, 'device-1', listener) };
}

async function openConnection(characteristicsByService?) {
  const request = requestConnection(characteristicsByService);
  await request.resolveConnection();
  return request;
}

test('requests a connection with no timeout', () => {
  expect(requestConnection().manager.connectToDevice).toHaveBeenCalledWith('device-1', { autoConnect: true });
});

test('reports the connection once it is open', async () => {
  expect((await openConnection()).listener.onConnected).toHaveBeenCalledTimes(1);
});

test('writes base64 to the writable characteristic, wherever it is listed', async () => {
  const writable = createCharacteristic('write', 'write-without-response');
  const { connection } = await openConnection({ FFF0: [writable, createCharacteristic('indicate')] });

  await connection.write('ATZ\r');

  expect(writable.writeWithResponse).toHaveBeenCalledWith('QVRaDQ==');
});

test('prefers a characteristic that both notifies and takes writes', async () => {
  const duplex = createCharacteristic('notify', 'write-without-response');
  const { connection } = await openConnection({ FFE0: [createCharacteristic('write'), duplex] });

  await connection.write('ATZ\r');

  expect(duplex.writeWithoutResponse).toHaveBeenCalledWith('QVRaDQ==');
});

test('prefers a known adapter service to a firmware update service', async () => {
  const serial = createCharacteristic('notify', 'write');

  await openConnection({ FEF5: [createCharacteristic('notify', 'write')], '18F0': [serial] });

  expect(serial.monitor).toHaveBeenCalledTimes(1);
});

test('uses a vendor service when no known one exists', async () => {
  const serial = createCharacteristic('notify', 'write');

  await openConnection({ '6e400001-b5a3-f393-e0a9-e50e24dcca9e': [serial] });

  expect(serial.monitor).toHaveBeenCalledTimes(1);
});

test('reports a device with only standard services as incompatible', async () => {
  const { listener } = await openConnection({ '180D': [createCharacteristic('notify', 'write')] });

  expect(listener.onClosed.mock.calls).toEqual([['incompatible']]);
});

test('delivers each byte as one character, UTF-8 or not', async () => {
  const serial = createCharacteristic('notify', 'write');
  const { listener } = await openConnection({ FFE0: [serial] });

  serial.monitor.mock.lastCall[0](null, { value: '/A0+' });

  expect(listener.onData).toHaveBeenCalledWith('\xfc\r>');
});

test('reports a disconnect once, although the monitor fails too', async () => {
  const serial = createCharacteristic('notify', 'write');
  const { listener, manager } = await openConnection({ FFE0: [serial] });

  manager.onDeviceDisconnected.mock.lastCall[1](null);
  serial.monitor.mock.lastCall[0](new Error('Device was disconnected'), null);

  expect(listener.onClosed.mock.calls).toEqual([['disconnected']]);
});

test('reports a failed request as a disconnect', async () => {
  const { listener, resolveConnection } = requestConnection();

  await resolveConnection(Promise.reject(new Error('GATT error 133')));

  expect(listener.onClosed.mock.calls).toEqual([['disconnected']]);
});

test('does not cancel a request that has failed', async () => {
  const { connection, manager, resolveConnection } = requestConnection();
  await resolveConnection(Promise.reject(new Error('Not a valid Bluetooth address')));

  connection.close();

  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
});

test('cancels a pending request without reporting it', async () => {
  const { connection, listener, manager, resolveConnection } = requestConnection();

  connection.close();
  await resolveConnection(Promise.reject(new Error('Operation was cancelled')));

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
  expect(listener.onClosed).not.toHaveBeenCalled();
});

test('disconnects a device that connects after the request was closed', async () => {
  const { connection, listener, manager, resolveConnection } = requestConnection();
  connection.close();

  await resolveConnection();

  expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  expect(listener.onConnected).not.toHaveBeenCalled();
});

test('rejects a write while the request is pending', async () => {
  await expect(requestConnection().connection.write('ATZ\r')).rejects.toThrow('not open');
});
