import { RESTING_VOLTAGE } from '../../dev/fakes/elm327';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/calendar-date';
import type { ObdSignal } from '../../src/domain/obd/sample';
import type { GpsFix } from '../../src/domain/recording/gps-fix';
import type { TestPorts } from '../../test/support/test-ports';
import type { DriveRow } from './drive-files';

const SIGNAL_COLUMNS = [
  ['rpm', 'rpm'],
  ['speedKmh', 'speedKmh'],
  ['fuelRateLph', 'fuelRateLph'],
  ['airflowGramsPerSecond', 'mafGramsPerSecond'],
  ['absoluteLoadPercent', 'absoluteLoadPercent'],
] as const;

/** The car keeps a row's values until the next row. A longer gap than this is a parked car. */
const MAX_ROW_INTERVAL_MS = MS_PER_MINUTE;
const FINAL_PARKING_MS = 10 * MS_PER_MINUTE;
const PARKED_FIX_INTERVAL_MS = 5 * MS_PER_SECOND;

export function findSignals(rows: DriveRow[]): ObdSignal[] {
  const recordedColumns = SIGNAL_COLUMNS.filter(([, column]) => rows.some((row) => row[column] !== null));
  return recordedColumns.map(([signal]) => signal);
}

function toGpsFix(row: DriveRow, recordedAt: number): GpsFix | null {
  const { latitude: lat, longitude: lng, accuracyMeters, gpsSpeedKmh: speedKmh } = row;
  return lat === null || lng === null ? null : { lat, lng, accuracyMeters, speedKmh, recordedAt };
}

/** Most recordings end in motion, but a car stands still before its ignition is turned off. */
async function stopCar({ clock, bluetooth }: TestPorts) {
  bluetooth.adapter.setCarState({ speedKmh: 0, rpm: 0 });
  await clock.advanceTime(MS_PER_SECOND);
  bluetooth.adapter.setIgnition(false);
}

/** The phone goes on reporting where the car stands. */
async function parkCar(ports: TestPorts, lastFix: GpsFix | null) {
  const { clock, locationTracker } = ports;
  await stopCar(ports);
  for (let parkedMs = 0; parkedMs < FINAL_PARKING_MS; parkedMs += PARKED_FIX_INTERVAL_MS) {
    await clock.advanceTime(PARKED_FIX_INTERVAL_MS);
    if (lastFix) await locationTracker.emitFixes([{ ...lastFix, speedKmh: 0, recordedAt: clock.getNow() }]);
  }
}

/** Plays `rows` through the fake adapter, which comes into range at the first row, and the fake GPS. */
export async function playRows(ports: TestPorts, rows: DriveRow[]): Promise<void> {
  const { clock, bluetooth, locationTracker } = ports;
  const timeOrigin = clock.getNow() - (rows[0]?.timeSeconds ?? 0) * MS_PER_SECOND;
  let lastFix: GpsFix | null = null;

  for (const row of rows) {
    const recordedAt = Math.round(timeOrigin + row.timeSeconds * MS_PER_SECOND);
    if (recordedAt - clock.getNow() > MAX_ROW_INTERVAL_MS) await stopCar(ports);

    // The values change just before the row's time, so that a poll at that time reads them.
    const intervalMs = Math.max(0, recordedAt - clock.getNow());
    const leadMs = Math.min(1, intervalMs);
    await clock.advanceTime(intervalMs - leadMs);
    SIGNAL_COLUMNS.forEach(([signal, column]) => bluetooth.adapter.setCarState({ [signal]: row[column] }));
    bluetooth.adapter.setIgnition(true);
    if (!row.rpm && !row.speedKmh) bluetooth.adapter.setVoltage(RESTING_VOLTAGE);
    bluetooth.setInRange(true);
    await clock.advanceTime(leadMs);

    const fix = toGpsFix(row, recordedAt);
    if (fix) await locationTracker.emitFixes([fix]);
    lastFix = fix ?? lastFix;
  }
  await parkCar(ports, lastFix);
}
