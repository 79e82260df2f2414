import { createAdapterSettingsService } from './adapter/adapter-settings';
import { createAdapterSupervisor } from './adapter/adapter-supervisor';
import { createBackupService } from './backup/backup';
import { createCrashReportService } from './crash-reports';
import { createExpenseService } from './expenses/expenses';
import { createReceiptScanService } from './expenses/receipt-scans';
import { createFeedbackService } from './feedback';
import { createFillUpService } from './fill-ups';
import { createFuelPriceService } from './fuel-prices';
import { createMileageRateService } from './mileage-rates';
import { createNavigationAppService } from './navigation-apps';
import { createRecorder } from './recording/recorder';
import { createReportService } from './reports';
import { createRouteService } from './routes';
import { createSavedLocationService } from './saved-locations';
import type { ServiceContext } from './service-context';
import { createSettingsService } from './settings';
import { createStationsService } from './stations';
import { createTripEditingService } from './trip-editing';
import { createTripReviewService } from './trip-review';
import { createTripService } from './trips';
import { createVehicleService } from './vehicles';

export type Services = ReturnType<typeof createServices>;

/** Has no side effects. */
export function createServices(context: ServiceContext) {
  const { ports, database } = context;
  const adapterSupervisor = createAdapterSupervisor({ ...ports, database });
  const recorder = createRecorder(context, adapterSupervisor);

  return {
    clock: ports.clock,
    connectivity: ports.connectivity,
    currentPosition: ports.currentPosition,
    dataChanges: context.dataChanges,
    device: ports.device,
    keepAwake: ports.keepAwake,
    linking: ports.linking,
    sharing: ports.sharing,
    reportError: context.reportError,

    adapterSettings: createAdapterSettingsService(context),
    adapterSupervisor,
    backup: createBackupService(context, recorder),
    crashReports: createCrashReportService(context),
    expenses: createExpenseService(context),
    feedback: createFeedbackService(context),
    fillUps: createFillUpService(context),
    fuelPrices: createFuelPriceService(context),
    mileageRates: createMileageRateService(context),
    navigationApps: createNavigationAppService(context),
    receiptScans: createReceiptScanService(context),
    recorder,
    reports: createReportService(context),
    routes: createRouteService(context),
    savedLocations: createSavedLocationService(context),
    settings: createSettingsService(context),
    stations: createStationsService(context),
    tripEditing: createTripEditingService(context),
    tripReview: createTripReviewService(context),
    trips: createTripService(context),
    vehicles: createVehicleService(context),
  };
}

/** Starts the work that runs with no screen open. Never rejects. */
export async function startServices(services: Services): Promise<void> {
  const tasks = [
    services.crashReports.startReporting(),
    services.recorder.activate(),
    services.feedback.startDelivery(),
    services.backup.finishInterruptedCleanup(),
    services.receiptScans.deleteOrphanedPhotos(),
  ];
  await Promise.all(tasks.map((task) => task.catch(services.reportError)));
}
