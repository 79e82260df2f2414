import Big from 'big.js';
import { FAKE_ADAPTER_ID } from '../../dev/fakes/bluetooth';
import { trips } from '../../src/database/schema/trips';
import { MAX_TUNNEL_MS } from '../../src/domain/recording/gps-fix';
import { buildVehicle } from '../../test/support/builders';
import { createTestApp } from '../../test/support/test-app';
import type { Drive } from './drive-files';
import { findSignals, playRows } from './play-rows';

/** Plays `drive` into the production recorder on a fresh database, and returns what it stored. */
export async function replayDrive(drive: Drive, { isGpsOnly }: { isGpsOnly: boolean }) {
  const supportedSignals = isGpsOnly ? [] : findSignals(drive.rows);
  const vehicle = buildVehicle({
    fuelGrade: drive.fuelType === 'diesel' ? 'diesel' : 'regular',
    displacementL: drive.displacementL ? new Big(drive.displacementL) : null,
    adapterId: supportedSignals.length > 0 ? FAKE_ADAPTER_ID : null,
  });
  const { ports, database, services } = await createTestApp({ vehicles: [vehicle] });
  ports.bluetooth.adapter.configure({ supportedSignals });
  ports.bluetooth.setInRange(false);

  let sampleCount = 0;
  services.adapterSupervisor.subscribeToSamples(() => {
    sampleCount += 1;
  });
  await services.recorder.activate();
  await playRows(ports, drive.rows);
  // A recording that ends with no usable fix leaves its trip open as a possible tunnel.
  if (services.recorder.getSnapshot().liveTrip) await ports.clock.advanceTime(MAX_TUNNEL_MS);

  const storedTrips = await database.select().from(trips).orderBy(trips.startAt);
  return {
    file: drive.file,
    trips: storedTrips.map(({ distanceKm, fuelL, reviewState }) => ({
      distanceKm: distanceKm.toNumber(),
      fuelL: fuelL.toNumber(),
      isConfirmed: reviewState !== 'unconfirmed',
    })),
    sampleCount,
    pollRequestCount: ports.bluetooth.adapter.getPollRequestCount(),
  };
}
