import type { BleManager, Device, Subscription } from 'react-native-ble-plx';
import type { BluetoothConnection, ConnectionListener } from '../../ports/bluetooth';
import { findSerialChannel, writeText, type SerialChannel } from './serial-channel';

export function connectDevice(
  manager: BleManager,
  deviceId: string,
  listener: ConnectionListener,
): BluetoothConnection {
  let channel: SerialChannel | null = null;
  let subscriptions: Subscription[] = [];
  let isClosed = false;

  function cancelNativeConnection() {
    // Rejects if the device is already disconnected, and on iOS also after cancelling a pending request.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  function closeConnection() {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    cancelNativeConnection();
  }

  function closeAndNotify(reason: Parameters<ConnectionListener['onClosed']>[0]) {
    if (isClosed) return;
    closeConnection();
    listener.onClosed(reason);
  }

  /** Cancels nothing: on Android that throws natively for an id that is no MAC address, as from an iOS backup. */
  function reportFailedRequest() {
    if (isClosed) return;
    isClosed = true;
    listener.onClosed('disconnected');
  }

  async function openChannel(device: Device) {
    // On Android ble-plx awaits another call before it connects, so an early `close` cancels nothing.
    if (isClosed) return cancelNativeConnection();

    channel = await findSerialChannel(device);
    if (isClosed) return;
    if (!channel) return closeAndNotify('incompatible');

    subscriptions = [
      manager.onDeviceDisconnected(deviceId, () => closeAndNotify('disconnected')),
      channel.notifyCharacteristic.monitor((error, characteristic) => {
        if (error) closeAndNotify('disconnected');
        else if (characteristic?.value && !isClosed) listener.onData(atob(characteristic.value));
      }),
    ];
    listener.onConnected();
  }

  // `autoConnect` makes Android wait without limit. iOS does so whenever no timeout is given.
  manager
    .connectToDevice(deviceId, { autoConnect: true })
    .then(openChannel, reportFailedRequest)
    .catch(() => closeAndNotify('disconnected'));

  return {
    close: closeConnection,
    async write(text) {
      if (!channel || isClosed) throw new Error('The Bluetooth connection is not open');
      await writeText(channel, text);
    },
  };
}
