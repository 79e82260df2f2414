import { act, screen } from '@testing-library/react-native';
import { insertSavedLocation } from '../../src/database/saved-locations';
import { mockFontScale } from '../support/font-scale';
import { renderApp } from '../support/render-app';
import {
  buildRouteBody,
  chooseDestination,
  getRouteCards,
  renderRoutePlanner,
} from '../support/route-planner';
import { createTestApp } from '../support/test-app';
import { advanceUiTime, chooseOption, fillField, pressButton, toggleSwitch } from '../support/user-actions';

const TOLLED_ROUTE = buildRouteBody({ km: 100, minutes: 60, hasToll: true, tollPrice: '4.50' });
const UNKNOWN_TOLL_ROUTE = { ...TOLLED_ROUTE, tollPrice: null };
const TOLL_FREE_ROUTE = buildRouteBody({ km: 110, minutes: 75, via: [42.6, 1.6] });

describe('ranking', () => {
  test('lists the cheapest total first, with what it saves against the fastest', async () => {
    await renderRoutePlanner([TOLLED_ROUTE, TOLL_FREE_ROUTE]);

    await chooseDestination();

    const [first, second] = getRouteCards();
    expect(first).toHaveTextContent(
      '€13.201 h 15 min · 110.0 kmFuel €13.20 (8.80 L)No tollsSaves €3.30 · 15 min slower',
    );
    expect(second).toHaveTextContent('€16.501 h · 100.0 kmFuel €12.00 (8.00 L)Toll €4.50Fastest route');
  });

  test('sorts by time on request', async () => {
    await renderRoutePlanner([TOLLED_ROUTE, TOLL_FREE_ROUTE]);
    await chooseDestination();

    await pressButton('Sort routes');
    await chooseOption('Fastest first');

    expect(getRouteCards()[0]).toHaveTextContent(/Fastest route/);
  });

  test('ranks a toll of unknown price last', async () => {
    await renderRoutePlanner([UNKNOWN_TOLL_ROUTE, TOLL_FREE_ROUTE]);

    await chooseDestination();

    expect(getRouteCards()[1]).toHaveTextContent(/Toll, price unknown/);
  });

  test('ranks again after the driver types the toll price', async () => {
    await renderRoutePlanner([UNKNOWN_TOLL_ROUTE, TOLL_FREE_ROUTE]);
    await chooseDestination();

    await pressButton('Enter toll price');
    await fillField('Toll price', '0,50');
    await pressButton('Save');

    expect(getRouteCards()[0]).toHaveTextContent(/^€12\.50.*Toll €0\.50/);
  });

  test('heads a route with its fuel volume while there is no fuel price', async () => {
    await renderRoutePlanner([TOLL_FREE_ROUTE], { prices: {} });

    await chooseDestination();

    expect(getRouteCards()[0]).toHaveTextContent(/^8\.80 L/);
  });

  test('asks for a fuel price, and shows costs once it is entered', async () => {
    await renderRoutePlanner([TOLL_FREE_ROUTE], { prices: {} });
    await chooseDestination();

    await pressButton('Add price');
    await fillField('Price per litre', '2');
    await pressButton('Save');

    expect(await screen.findByText('€17.60')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('says when there is no route', async () => {
    await renderRoutePlanner([]);

    await chooseDestination();

    expect(screen.getByText('No route found')).toBeOnTheScreen();
  });

  test('says when there is no toll-free route', async () => {
    await renderRoutePlanner([]);

    await toggleSwitch('Avoid tolls');
    await chooseDestination();

    expect(screen.getByText('No toll-free route')).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const { ports } = await renderRoutePlanner([TOLL_FREE_ROUTE]);
    await chooseDestination();

    act(() => ports.connectivity.setOnline(false));
    await toggleSwitch('Avoid tolls');

    expect(screen.getByText('Route planning needs a connection')).toBeOnTheScreen();
  });

  test('says that the phone is offline before a destination is chosen', async () => {
    const app = await createTestApp();
    app.ports.connectivity.setOnline(false);

    await renderApp(app, '/route-planner');

    expect(await screen.findByText('Route planning needs a connection')).toBeOnTheScreen();
  });

  test('says when the backend fails', async () => {
    const { ports } = await renderRoutePlanner([]);
    ports.backend.failEndpoint('/routes');

    await chooseDestination();

    expect(screen.getByText('Routes unavailable, try later')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('biases a search with a position rounded to 0.01°', async () => {
    const { ports } = await renderRoutePlanner([]);

    await pressButton(/^To,/);
    await fillField('Search', 'airport');
    await advanceUiTime(300);

    expect(ports.backend.requests.map(({ parameters }) => parameters)).toEqual([
      { query: 'airport', lat: '42.51', lng: '1.52' },
    ]);
  });

  test('plans from a searched origin when location access is denied', async () => {
    const app = await createTestApp({ prices: { regular: '1.5' } });
    app.ports.currentPosition.setResult({ kind: 'permission-blocked' });
    await renderApp(app, '/route-planner');

    await pressButton('From, Choose a starting point');
    await fillField('Search', 'central');
    await pressButton(/^Central Station/);
    await chooseDestination();

    expect(getRouteCards()).toHaveLength(3);
  });
});

test.each([1, 2])('requests toll-free routes from the switch at font scale %d', async (fontScale) => {
  mockFontScale(fontScale);
  const { ports } = await renderRoutePlanner([TOLL_FREE_ROUTE]);

  await toggleSwitch('Avoid tolls');
  await chooseDestination();

  expect(ports.backend.requests.at(-1).parameters.avoidTolls).toBe(true);
});

test('plans to a saved location without sending its name', async () => {
  const { context, database, ports } = await renderRoutePlanner([TOLL_FREE_ROUTE]);
  await act(() =>
    context.write([insertSavedLocation(database, { id: 'home', name: 'Home', lat: 42.6, lng: 1.65 })]),
  );

  await pressButton('Choose destination');
  await pressButton('Home');

  expect(ports.backend.requests).toMatchObject([{ path: '/routes' }]);
  expect(ports.backend.requests[0].parameters.destination).toEqual({ lat: 42.6, lng: 1.65 });
});

describe('handoff', () => {
  async function openHandoffSheet() {
    const app = await renderRoutePlanner([TOLLED_ROUTE, TOLL_FREE_ROUTE]);
    await chooseDestination();
    await pressButton('Drive with…');
    return app;
  }

  test('lists only installed apps, and says which picks its own route', async () => {
    await openHandoffSheet();

    expect(
      screen.getByRole('button', { name: 'Waze, Avoids tolls, but picks its own route' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Lyft')).toBeNull();
  });

  test('carries a toll-free choice as avoid-tolls and a waypoint', async () => {
    const { ports } = await openHandoffSheet();

    await pressButton(/^Google Maps/);

    expect(ports.linking.openedUrls).toEqual([
      expect.stringMatching(/&avoid=tolls&waypoints=42\.550000,1\.550000$/),
    ]);
  });
});
