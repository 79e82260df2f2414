import { fireEvent, screen, within } from '@testing-library/react-native';
import { KM_PER_DEGREE_OF_LATITUDE } from '../../src/domain/coordinates';
import { buildVehicle, US_REGION } from '../support/builders';
import { renderApp } from '../support/render-app';
import { createTestApp } from '../support/test-app';
import { advanceUiTime, chooseOption, pressButton } from '../support/user-actions';

/** A station as `GET /stations` returns it, `northKm` from the fake position. */
function buildStationBody({
  name,
  northKm = 1,
  price = '1.5',
  currency = 'EUR',
  updatedAt = '2026-03-18T09:00:00Z',
}) {
  const location = { lat: 42.5069 + northKm / KM_PER_DEGREE_OF_LATITUDE, lng: 1.5212 };
  return {
    id: name,
    name,
    brand: null,
    location,
    prices: [{ grade: 'regular', price, currency, updatedAt }],
  };
}

function serveStations(stations, hasCoverage = true) {
  return ({ backend }) => {
    backend.endpoints['/stations'] = () => ({
      stations: stations.map(buildStationBody),
      hasCoverage,
      attribution: '',
    });
  };
}

/** Shows the fixed stations, unless `configurePorts` serves others. */
async function renderFuelFinder(configurePorts = (_ports) => {}, data = {}) {
  const app = await createTestApp({ prices: { regular: '1.7' }, ...data });
  configurePorts(app.ports);
  await renderApp(app, '/fuel-finder');
  await advanceUiTime();
  return app;
}

async function findStationNames() {
  const rows = await screen.findAllByRole('radio');
  return rows.map((row) => within(row).getAllByText(/./)[0].props.children);
}

const findStationRow = (name) => screen.findByRole('radio', { name });

async function getCurrentPrice({ services }) {
  return (await services.fuelPrices.getCurrentPrice('regular')).pricePerLitre.toString();
}

describe('list', () => {
  test('starts with the best value and ends with the station that has no price', async () => {
    await renderFuelFinder();

    expect(await findStationNames()).toEqual([
      'Riverside Supermarket',
      'Ring Road Discount',
      'Main St Fuel',
      'Main Park Avenue',
      'Village Garage',
    ]);
  });

  test('says when a station has no price', async () => {
    await renderFuelFinder();

    expect(await findStationRow('Village Garage')).toHaveTextContent(/no price/);
  });

  test('shows the price, distance, age and savings of the best value', async () => {
    await renderFuelFinder(
      serveStations([
        { name: 'Near', price: '1.6' },
        { name: 'Cheap', northKm: 3 },
      ]),
    );

    expect(await findStationRow('Cheap')).toHaveTextContent(
      ['Cheap', '€1.500/L', '3.0 km', '3 h ago', 'Best value · saves €3.15 vs nearest'].join(''),
    );
  });

  test('shows gallons and miles in the US', async () => {
    await renderFuelFinder(serveStations([{ name: 'Shell', price: '0.924338', currency: 'USD' }]), {
      region: US_REGION,
    });

    expect(await findStationRow('Shell')).toHaveTextContent(/\$3\.499\/gal0\.6 mi/);
  });

  test("starts with the vehicle's grade", async () => {
    await renderFuelFinder(undefined, { vehicles: [buildVehicle({ fuelGrade: 'diesel' })] });

    expect(await findStationRow('Main St Fuel')).toHaveTextContent(/€1\.719/);
  });

  test('changes the grade without another request', async () => {
    const { ports } = await renderFuelFinder();

    await pressButton('Fuel, Regular');
    await chooseOption('Premium');

    expect(await findStationRow('Main St Fuel')).toHaveTextContent(/€1\.799/);
    expect(ports.backend.requests).toHaveLength(1);
  });

  test.each([
    ['Price', 'Ring Road Discount'],
    ['Distance', 'Main St Fuel'],
  ])('selects the first station after sorting by %s', async (order, expectedName) => {
    await renderFuelFinder();

    await pressButton('Sort by, Best value');
    await chooseOption(order);

    expect(await findStationRow(expectedName)).toBeChecked();
  });

  test.each([
    [{ currency: 'GBP' }, /£1\.000.*Other currency, not compared/],
    [{ updatedAt: '2025-09-01T00:00:00Z' }, /6 months agoOld price, not compared/],
  ])('lists but does not compare a price with %j', async (priceFields, expectedText) => {
    await renderFuelFinder(
      serveStations([{ name: 'Lowest', price: '1', ...priceFields }, { name: 'Other' }]),
    );

    expect(await findStationRow('Lowest')).toHaveTextContent(expectedText);
  });

  test('shows the attribution', async () => {
    await renderFuelFinder();

    expect(await screen.findByText(/Sample stations/)).toBeOnTheScreen();
  });

  test('maps all of 300 stations and renders only the visible rows', async () => {
    const stations = Array.from({ length: 300 }, (_, index) => ({
      name: `Station ${index}`,
      northKm: index / 31,
    }));
    await renderFuelFinder(serveStations(stations));

    expect((await findStationNames()).length).toBeLessThan(30);
    expect(screen.getAllByTestId(/^marker-/, { includeHiddenElements: true })).toHaveLength(300);
  });

  test('selects a station from its marker', async () => {
    await renderFuelFinder();

    fireEvent.press(await screen.findByTestId('marker-st1', { includeHiddenElements: true }));
    await advanceUiTime(500);

    expect(await findStationRow('Main St Fuel')).toBeChecked();
  });
});

describe('favourites', () => {
  test('filters by starred station', async () => {
    await renderFuelFinder();
    await pressButton('Add Main St Fuel to favourites');

    await pressButton('Show, All stations');
    await chooseOption('Favourites');
    await pressButton('Close');

    expect(await findStationNames()).toEqual(['Main St Fuel']);
  });

  test('filters by starred brand', async () => {
    await renderFuelFinder();

    await pressButton('Show, All stations');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Main, 2 nearby' }));
    await chooseOption('My brands');
    await pressButton('Close');

    expect((await findStationNames()).sort()).toEqual(['Main Park Avenue', 'Main St Fuel']);
  });

  test('offers all stations when no favourite is nearby', async () => {
    await renderFuelFinder();
    await pressButton('Show, All stations');
    await chooseOption('Favourites');
    await pressButton('Close');

    await pressButton('Show all stations');

    expect(await findStationNames()).toHaveLength(5);
  });
});

describe('navigation', () => {
  test('hands the selected station to the chosen app', async () => {
    const app = await renderFuelFinder();

    await chooseOption('Main St Fuel');
    await pressButton('Navigate to Main St Fuel');
    await pressButton('Waze');

    expect(app.ports.linking.openedUrls).toEqual(['https://waze.com/ul?ll=42.516000,1.524000&navigate=yes']);
  });

  test('takes the price of the station that is navigated to', async () => {
    const app = await renderFuelFinder();

    await chooseOption('Main St Fuel');
    await pressButton('Navigate to Main St Fuel');
    await pressButton('Waze');

    expect(await getCurrentPrice(app)).toBe('1.659');
  });

  test('keeps the current price while the user only browses', async () => {
    const app = await renderFuelFinder();

    await chooseOption('Main St Fuel');
    await pressButton('Navigate to Main St Fuel');
    await pressButton('Close');

    expect(await getCurrentPrice(app)).toBe('1.7');
  });
});

describe('messages', () => {
  test.each([
    ['No stations within 10.0 km', serveStations([])],
    ['No station data for this area', serveStations([], false)],
    [
      'No station data for this area. These stations are across the border.',
      serveStations([{ name: 'Abroad' }], false),
    ],
    ['Stations unavailable, try later', ({ backend }) => backend.failEndpoint('/stations')],
  ])('shows "%s"', async (expectedMessage, configurePorts) => {
    await renderFuelFinder(configurePorts);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('searches again on request after a failure', async () => {
    const { ports } = await renderFuelFinder(({ backend }) => backend.failEndpoint('/stations'));
    await screen.findByText('Stations unavailable, try later');
    serveStations([{ name: 'Shell' }])(ports);

    await pressButton('Try again');

    expect(await findStationNames()).toEqual(['Shell']);
  });

  test('searches once the location permission is granted', async () => {
    await renderFuelFinder(({ currentPosition }) => currentPosition.setResult({ kind: 'permission-needed' }));

    await pressButton('Allow');

    expect(await findStationNames()).toHaveLength(5);
  });
});
