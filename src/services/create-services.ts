import { createAdapterSettingsService } from './adapter/adapter-settings';
import { createAdapterSupervisor } from './adapter/adapter-supervisor';
import { createFuelPriceService } from './fuel-prices';
import { createNavigationAppService } from './navigation-apps';
import { createRecorder } from './recording/recorder';
import { createRouteService } from './routes';
import type { ServiceContext } from './service-context';
import { createSettingsService } from './settings';
import { createVehicleService } from './vehicles';

export type Services = ReturnType<typeof createServices>;

/** Has no side effects. */
export function createServices(context: ServiceContext) {
  const { ports, database } = context;
  const adapterSupervisor = createAdapterSupervisor({ ...ports, database });
  const recorder = createRecorder(context, adapterSupervisor);

  return {
    clock: ports.clock,
    currentPosition: ports.currentPosition,
    dataChanges: context.dataChanges,
    device: ports.device,
    keepAwake: ports.keepAwake,
    linking: ports.linking,
    reportError: context.reportError,

    adapterSettings: createAdapterSettingsService(context),
    adapterSupervisor,
    fuelPrices: createFuelPriceService(context),
    navigationApps: createNavigationAppService(context),
    recorder,
    routes: createRouteService(context),
    settings: createSettingsService(context),
    vehicles: createVehicleService(context),
  };
}

/** Starts the work that runs with no screen open. Never rejects. */
export async function startServices(services: Services): Promise<void> {
  const tasks = [services.recorder.activate()];
  await Promise.all(tasks.map((task) => task.catch(services.reportError)));
}
