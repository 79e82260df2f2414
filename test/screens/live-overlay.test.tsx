import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { devViews } from '../../dev/views/dev-views';
import { US_REGION } from '../support/builders';
import { mockFontScale } from '../support/font-scale';
import { createDriver, PAIRED_VEHICLE, selectStoredTrips } from '../support/recording-app';
import { renderApp } from '../support/render-app';
import { createTestApp } from '../support/test-app';
import { advanceUiTime, fillField, pressButton } from '../support/user-actions';

async function renderMap({ data = {}, access = 'background', views = devViews } = {}) {
  const app = await createTestApp({ vehicles: [PAIRED_VEHICLE], prices: { regular: '2.00' }, ...data });
  app.ports.locationTracker.setAccess(access);
  await renderApp(app, '/', views);
  await advanceUiTime();
  const driver = createDriver(app.ports);

  async function driveCar(seconds, values = {}) {
    await act(() => driver.driveCar(seconds, values));
    await advanceUiTime();
  }

  return { ...app, driveCar };
}

describe('the overlay', () => {
  test('shows savings, consumption and cost per minute', async () => {
    const { driveCar } = await renderMap();

    await driveCar(80);

    expect(screen.getByLabelText('Trip savings: €0.12')).toBeOnTheScreen();
    expect(screen.getByLabelText('L/100 km: 5.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per minute: €0.15')).toBeOnTheScreen();
  });

  test.each([
    { values: {}, expectedLabel: 'mpg: 47.0' },
    { values: { speedKmh: 0, fuelRateLph: 0.8 }, expectedLabel: 'gal/h: 0.21' },
  ])('shows $expectedLabel in US units', async ({ values, expectedLabel }) => {
    const { driveCar } = await renderMap({ data: { region: US_REGION } });

    await driveCar(5, values);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('blanks its values when no more arrive', async () => {
    const { ports, driveCar } = await renderMap();
    await driveCar(5);

    ports.bluetooth.setInRange(false);
    await act(() => ports.clock.advanceTime(11_000));

    expect(screen.getByLabelText('– rpm, No signal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per minute: unknown')).toBeOnTheScreen();
  });

  test('asks for a missing price and then shows costs', async () => {
    const { driveCar } = await renderMap({ data: { prices: {} } });
    await driveCar(5);

    await pressButton('Add price');
    await fillField('Price per litre', '2');
    await pressButton('Save');

    expect(await screen.findByLabelText('Per minute: €0.15')).toBeOnTheScreen();
  });

  test('updates in a live second without rendering the map or the rest of the screen', async () => {
    const onMapRender = jest.fn();
    const ProfiledMap = (props) => (
      <Profiler id="map" onRender={onMapRender}>
        <devViews.Map {...props} />
      </Profiler>
    );
    const { driveCar } = await renderMap({ views: { ...devViews, Map: ProfiledMap } });
    await driveCar(5);
    const getButtonProps = () => screen.getAllByRole('button').map((button) => button.props);
    const propsBefore = getButtonProps();
    onMapRender.mockClear();

    await driveCar(1, { rpm: 3100 });

    expect(screen.getByLabelText('3,100 rpm, Too high')).toBeOnTheScreen();
    expect(onMapRender).not.toHaveBeenCalled();
    // A render gives an element a new props object.
    expect(getButtonProps().filter((props) => !propsBefore.includes(props))).toHaveLength(0);
  });

  test('keeps the screen awake until the trip stops', async () => {
    const { ports, driveCar } = await renderMap();
    await driveCar(5);
    expect(ports.keepAwake.isLocked()).toBe(true);

    await pressButton('Stop trip');

    expect(ports.keepAwake.isLocked()).toBe(false);
  });
});

describe('manual recording', () => {
  const UNPAIRED = { vehicles: undefined };

  test('works without background access', async () => {
    const app = await renderMap({ data: UNPAIRED, access: 'foreground' });

    await pressButton('Start trip');
    await app.driveCar(41);
    await pressButton('Stop trip');

    expect(await screen.findByText('Trip saved')).toBeOnTheScreen();
    expect(await selectStoredTrips(app)).toMatchObject([{ distanceKm: 1 }]);
  });

  test('says that a short trip is not saved', async () => {
    await renderMap();

    await pressButton('Start trip');
    await pressButton('Stop trip');

    expect(await screen.findByText('Trips under 0.3 km aren’t saved')).toBeOnTheScreen();
  });

  test('starts after explaining and asking for location', async () => {
    await renderMap({ data: UNPAIRED, access: 'denied' });

    await pressButton('Start trip');
    await pressButton('Continue');

    expect(await screen.findByText('GPS only. Savings need an adapter.')).toBeOnTheScreen();
  });

  test('says why it cannot start when location is refused', async () => {
    const { ports } = await renderMap({ data: UNPAIRED, access: 'denied' });
    ports.locationTracker.denyRequests();

    await pressButton('Start trip');
    await pressButton('Continue');

    expect(await screen.findByText('Turn on precise location, then start the trip.')).toBeOnTheScreen();
  });
});

test('the banner explains that auto-detection is off until its fix is applied', async () => {
  await renderMap({ access: 'foreground' });
  expect(screen.getByText(/Auto-detection is off/)).toBeOnTheScreen();

  await pressButton('Allow');

  expect(screen.queryByText(/Auto-detection is off/)).not.toBeOnTheScreen();
});

test.each([1, 2])('the banner appears once at font scale %d', async (fontScale) => {
  mockFontScale(fontScale);

  await renderMap({ access: 'foreground' });

  expect(screen.getAllByText(/Auto-detection is off/)).toHaveLength(1);
});
