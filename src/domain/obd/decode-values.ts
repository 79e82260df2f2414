import type { PidReading } from './parse-obd-reply';
import { decodeSignal, SIGNAL_DEFINITIONS } from './pids';
import type { ObdSignal, ObdValues } from './sample';

function getEcuAddress({ ecu }: PidReading): number {
  return ecu === null ? 0 : parseInt(ecu, 16);
}

/** Where several ECUs answer one PID, the engine's reading is used: it has the lowest address. */
export function decodeValues(readings: readonly PidReading[]): ObdValues {
  const sortedReadings = [...readings].sort((a, b) => getEcuAddress(a) - getEcuAddress(b));

  function findValue(signal: ObdSignal): number | null {
    const reading = sortedReadings.find(({ pid }) => pid === SIGNAL_DEFINITIONS[signal].pid);
    return reading ? decodeSignal(signal, reading.dataHex) : null;
  }

  return {
    rpm: findValue('rpm'),
    speedKmh: findValue('speedKmh'),
    fuelRateLph: findValue('fuelRateLph'),
    fuelRateGramsPerSecond: findValue('fuelRateGramsPerSecond'),
    airflowGramsPerSecond: findValue('airflowGramsPerSecond'),
    absoluteLoadPercent: findValue('absoluteLoadPercent'),
    odometerKm: findValue('odometerKm'),
  };
}
