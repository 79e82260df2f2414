import { BUGSNAG_API_KEY, interceptBugsnagRequests } from '../support/bugsnag';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { trips } from '../../src/database/schema/trips';
import { createCrashReporter } from '../../src/platform/crash-reporter';
import { createDriver, PAIRED_VEHICLE } from '../support/recording-app';
import { renderApp } from '../support/render-app';
import { chooseDestination } from '../support/route-planner';
import { createTestApp } from '../support/test-app';
import { createTestPorts } from '../support/test-ports';
import { openTab, pressButton } from '../support/user-actions';

const GET_HEADERS = ['accept'];

const ALLOWED_BACKEND_REQUESTS = [
  { path: '/geocode', headerNames: GET_HEADERS, parameters: { query: 'airport', lat: '42.51', lng: '1.52' } },
  {
    path: '/routes',
    headerNames: ['accept', 'content-type'],
    parameters: {
      origin: { lat: 42.5069, lng: 1.5212 },
      destination: { lat: expect.any(Number), lng: expect.any(Number) },
      alternatives: true,
      avoidTolls: false,
      computeTolls: true,
      currency: 'EUR',
    },
  },
  {
    path: '/stations',
    headerNames: GET_HEADERS,
    parameters: { lat: '42.51', lng: '1.52', radiusKm: '10.8' },
  },
];

const ALLOWED_CRASH_EVENT = {
  payloadVersion: '4',
  exceptions: ['Error', 'Error'].map((errorClass) => ({
    errorClass,
    errorMessage: '',
    message: '',
    type: 'expojs',
    stacktrace: [],
  })),
  severity: 'warning',
  severityReason: { type: 'handledException' },
  unhandled: false,
  app: { releaseStage: 'production', inForeground: expect.any(Boolean) },
  device: {
    manufacturer: expect.any(String),
    model: expect.any(String),
    osName: expect.any(String),
    osVersion: expect.any(String),
  },
  breadcrumbs: [],
  featureFlags: [],
  metaData: { device: '[REDACTED]' },
  request: {},
  response: {},
  user: {},
};

async function recordDrive(ports) {
  await act(() => createDriver(ports).driveCar(200));
  await pressButton('Stop trip');
}

async function scanReceipt() {
  await openTab('Expenses');
  await pressButton('Scan receipt');
  await pressButton('Take photo');
  await pressButton('Save');
  await openTab('Map');
}

async function planRoute() {
  await pressButton('Plan route');
  await chooseDestination();
  await act(async () => router.back());
}

async function searchFuel() {
  await pressButton('Find fuel');
  await screen.findAllByRole('button', { name: /^Navigate/ });
}

/** The message of a failed query lists its parameters: here, the coordinates and fuel of the recorded trip. */
async function reportFailedQuery({ database, services }) {
  const [trip] = await database.select().from(trips);
  await database.insert(trips).values(trip).catch(services.reportError);
}

test('driving, scanning, planning, searching and crashing send only the allowed fields', async () => {
  const listOtherRequests = interceptBugsnagRequests();
  const ports = { ...createTestPorts(), crashReporter: createCrashReporter(BUGSNAG_API_KEY) };
  const app = await renderApp(await createTestApp({ vehicles: [PAIRED_VEHICLE] }, ports));

  await recordDrive(ports);
  await scanReceipt();
  await planRoute();
  await searchFuel();
  await reportFailedQuery(app);

  expect(ports.backend.requests).toEqual(ALLOWED_BACKEND_REQUESTS);
  expect(await listOtherRequests()).toEqual([
    { apiKey: BUGSNAG_API_KEY, notifier: expect.any(Object), events: [ALLOWED_CRASH_EVENT] },
  ]);
  expect([...ports.linking.openedUrls, ...ports.sharing.sharedFiles, ...ports.sharing.sharedTexts]).toEqual(
    [],
  );
});
