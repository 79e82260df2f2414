import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createBackendClient } from '../src/platform/backend-client';
import { createBackendPorts } from '../src/platform/backend-ports';
import { systemClock } from '../src/platform/clock';
import { readDevice } from '../src/platform/device';
import { openDeviceSqlite } from '../src/platform/sqlite';
import { createApp } from '../src/start-app';
import { getDevBackendUrl } from './backend-url';
import { createFakeHardware } from './fakes/hardware';
import { devViews } from './views/dev-views';

const clock = systemClock;
const hardware = createFakeHardware(clock, console.info);

const App = createApp(
  {
    ...hardware,
    ...createBackendPorts(createBackendClient(getDevBackendUrl())),
    clock,
    createId: randomUUID,
    device: readDevice(),
    openSqlite: openDeviceSqlite,
  },
  devViews,
);

registerRootComponent(App);
