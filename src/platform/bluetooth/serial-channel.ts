import type { Characteristic, Device, Service } from 'react-native-ble-plx';

/** ble-plx reports UUIDs in full and in lower case. */
const ADAPTER_SERVICE_UUIDS = [
  '0000fff0-0000-1000-8000-00805f9b34fb', // Veepeak, OBDLink CX
  '000018f0-0000-1000-8000-00805f9b34fb', // Vgate iCar Pro, vLinker, Carista EVO
  '0000ffe0-0000-1000-8000-00805f9b34fb', // LELink
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2', // Other Vgate models
];

/** Services that the Bluetooth SIG defines. None is a serial port. */
const STANDARD_SERVICE_UUID = /^000018[0-7]/;

export interface SerialChannel {
  notifyCharacteristic: Characteristic;
  writeCharacteristic: Characteristic;
}

function isWritable(characteristic: Characteristic): boolean {
  return characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;
}

/** A known service is preferred, because a firmware update service also notifies and takes writes. */
function listCandidateServices(services: Service[]): Service[] {
  const knownServices = services.filter(({ uuid }) => ADAPTER_SERVICE_UUIDS.includes(uuid));
  return knownServices.length > 0
    ? knownServices
    : services.filter(({ uuid }) => !STANDARD_SERVICE_UUID.test(uuid));
}

/** Characteristics are chosen by their properties, because adapters with one service UUID swap their roles. */
export async function findSerialChannel(device: Device): Promise<SerialChannel | null> {
  await device.discoverAllServicesAndCharacteristics();
  for (const service of listCandidateServices(await device.services())) {
    const characteristics = await service.characteristics();
    const notifyCharacteristic = characteristics.find(
      ({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable,
    );
    if (!notifyCharacteristic) continue;
    const writeCharacteristic = [notifyCharacteristic, ...characteristics].find(isWritable);
    if (writeCharacteristic) return { notifyCharacteristic, writeCharacteristic };
  }
  return null;
}

/** `text` must fit the 20 bytes of the default MTU. The longest command has 15. */
export async function writeText({ writeCharacteristic }: SerialChannel, text: string): Promise<void> {
  if (writeCharacteristic.isWritableWithResponse) await writeCharacteristic.writeWithResponse(btoa(text));
  else await writeCharacteristic.writeWithoutResponse(btoa(text));
}
