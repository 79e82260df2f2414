import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { ServicesContext } from '../src/hooks/use-services';
import { createBackendClient } from '../src/platform/backend-client';
import { createBackendPorts } from '../src/platform/backend-ports';
import { readDevice } from '../src/platform/device';
import { openDeviceSqlite } from '../src/platform/sqlite';
import { AppProviders } from '../src/screens/root/app-providers';
import { createApp } from '../src/start-app';
import { getDevBackendUrl } from './backend-url';
import { createFakeHardware } from './fakes/hardware';
import { createHomeCurrencyStations } from './fakes/home-currency-stations';
import { DEFAULT_POSITION } from './fakes/locations';
import './preview.css';
import { createSimulator } from './simulator/simulator';
import { SimulatorPanel } from './simulator/simulator-panel';
import { createSkippableClock } from './simulator/skippable-clock';
import { devViews } from './views/dev-views';

const clock = createSkippableClock();
const hardware = createFakeHardware(clock, console.info);

const [lat, lng] = process.env.EXPO_PUBLIC_POSITION?.split(',').map(Number) ?? [];
const position = lat !== undefined && lng !== undefined ? { lat, lng } : DEFAULT_POSITION;
hardware.currentPosition.setResult({ kind: 'found', position });

const simulator = createSimulator({ ...hardware, clock }, position);
const backendPorts = createBackendPorts(createBackendClient(getDevBackendUrl()));

async function getHomeCurrency(): Promise<string | undefined> {
  return (await services.settings.getSettings())?.currency;
}

const { App, services } = createApp(
  {
    ...hardware,
    ...backendPorts,
    clock,
    createId: randomUUID,
    device: readDevice(),
    openSqlite: openDeviceSqlite,
    stations: createHomeCurrencyStations(backendPorts.stations, getHomeCurrency),
  },
  devViews,
);

function DevApp() {
  return (
    <ServicesContext value={services}>
      <AppProviders>
        <App />
        <SimulatorPanel simulator={simulator} />
      </AppProviders>
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
