import { buildNearbyStation } from '../support/stations';
import { createEmptyApp, createTestApp } from '../support/test-app';

const POSITION = { lat: 42.50694, lng: 1.52123 };
const NAVIGATION_APP = { name: 'Test maps', buildUrl: () => 'test-maps://' };

function buildOffer(kind, stationFields = {}) {
  const station = buildNearbyStation({ price: '1.459', ...stationFields });
  return { kind, station, price: station.prices[0] ?? null };
}

function createAppWithManualPrice() {
  return createTestApp({ prices: { regular: '1.7' } });
}

async function listPriceHistory({ fuelPrices }) {
  const prices = await fuelPrices.listPrices('regular', null);
  return prices.map(({ pricePerLitre, source }) => `${pricePerLitre} ${source}`);
}

describe('search', () => {
  test('sends only a rounded position and a widened radius', async () => {
    const { services, ports } = await createTestApp();

    await services.stations.findNearbyStations(POSITION);

    expect(ports.backend.requests.map(({ parameters }) => parameters)).toEqual([
      { lat: '42.51', lng: '1.52', radiusKm: '10.8' },
    ]);
  });

  test('lists a station that is registered under two ids once', async () => {
    const { services, ports } = await createTestApp();
    const site = { name: 'Esso', brand: 'Esso', address: '1 High Street', location: POSITION, prices: [] };
    ports.backend.endpoints['/stations'] = () => ({
      stations: ['old', 'new'].map((id) => ({ ...site, id })),
      attribution: '',
    });

    expect((await services.stations.findNearbyStations(POSITION)).stations).toHaveLength(1);
  });

  test('reports a malformed response as unavailable', async () => {
    const { services, ports } = await createTestApp();
    ports.backend.endpoints['/stations'] = () => ({ stations: [{ id: 1 }] });

    expect(await services.stations.findNearbyStations(POSITION)).toEqual({ kind: 'unavailable' });
  });

  test('reports offline before a position is known', async () => {
    const { services, ports } = await createTestApp();
    ports.connectivity.setOnline(false);

    expect(await services.stations.findNearbyStations(null)).toEqual({ kind: 'offline' });
  });
});

describe('handoff', () => {
  test("makes the station's price the current price", async () => {
    const { services } = await createAppWithManualPrice();

    await services.stations.handOffStation(NAVIGATION_APP, buildOffer('compared'));

    expect(await listPriceHistory(services)).toEqual(['1.459 station', '1.7 manual']);
  });

  test.each([
    ['no price', buildOffer('no-price', { price: null })],
    ['a price in a foreign currency', buildOffer('compared', { currency: 'GBP' })],
    ['an outdated price', buildOffer('outdated')],
    ['the current price', buildOffer('compared', { price: '1.700' })],
  ])('adds no price for a station with %s', async (_description, offer) => {
    const { services } = await createAppWithManualPrice();

    await services.stations.handOffStation(NAVIGATION_APP, offer);

    expect(await listPriceHistory(services)).toEqual(['1.7 manual']);
  });

  test('adds no price when the navigation app does not open', async () => {
    const { services, ports } = await createAppWithManualPrice();
    ports.linking.openUrl = () => Promise.reject(new Error('no app handles the URL'));

    await services.stations.handOffStation(NAVIGATION_APP, buildOffer('compared'));

    expect(await listPriceHistory(services)).toEqual(['1.7 manual']);
  });
});

describe('favourites', () => {
  async function setFavourites({ stations }, isFavourite) {
    await stations.setStationFavourite(buildNearbyStation({ id: 'uk:1' }), isFavourite);
    await stations.setBrandFavourite("Sainsbury's", isFavourite);
  }

  test('persist across a restart', async () => {
    const { services, ports } = await createTestApp();
    await setFavourites(services, true);

    const favourites = await createEmptyApp(ports).services.stations.getFavourites();

    expect(favourites).toEqual({ stationIds: ['uk:1'], brands: ["Sainsbury's"] });
  });

  test('are removed at once after being added twice', async () => {
    const { services } = await createTestApp();
    await setFavourites(services, true);
    await setFavourites(services, true);

    await setFavourites(services, false);

    expect(await services.stations.getFavourites()).toEqual({ stationIds: [], brands: [] });
  });
});
