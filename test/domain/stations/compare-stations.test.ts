import { MS_PER_DAY } from '../../../src/domain/calendar-date';
import { createOffers, findBestValue, sortOffers } from '../../../src/domain/stations/compare-stations';
import { buildVehicle } from '../../support/builders';
import { buildNearbyStation, PRICE_TIME } from '../../support/stations';

/** For 8 L/100 km and a 50 L tank, whose typical fill is 37.5 L. */
function buildOffers(stations, comparison = {}) {
  return createOffers(stations.map(buildNearbyStation), {
    grade: 'regular',
    homeCurrency: 'EUR',
    vehicle: buildVehicle(),
    ...comparison,
  });
}

const getKinds = (offers) => offers.map(({ kind }) => kind);

const STATIONS = [
  { id: 'unpriced', distanceKm: 0.5, price: null },
  { id: 'near', distanceKm: 1, price: '1.6' },
  { id: 'middle', distanceKm: 3, price: '1.5' },
  { id: 'sterling', distanceKm: 4, price: '1.2', currency: 'GBP' },
  { id: 'far', distanceKm: 10, price: '1.48' },
];

test('costs a typical fill plus the fuel to get there and back', () => {
  const [offer] = buildOffers([{ distanceKm: 5, price: '1.5' }]);

  // (37.5 L + 13 km × 8 L/100 km) × 1.50
  expect(offer.totalCost.toString()).toBe('57.81');
});

test.each([
  ['value', ['middle', 'far', 'near', 'unpriced', 'sterling']],
  ['price', ['far', 'middle', 'near', 'unpriced', 'sterling']],
  ['distance', ['unpriced', 'near', 'middle', 'sterling', 'far']],
])('sorts by %s', (order, expectedIds) => {
  expect(sortOffers(buildOffers(STATIONS), order).map(({ station }) => station.id)).toEqual(expectedIds);
});

test('measures the savings of the best value against the nearest compared station', () => {
  const { offer, nearestOffer, savings } = findBestValue(buildOffers(STATIONS));

  expect([offer.station.id, nearestOffer.station.id, savings.toString()]).toEqual(['middle', 'near', '3.15']);
});

test('finds no best value when one station is compared', () => {
  expect(findBestValue(buildOffers([{ price: '1.5' }, { price: null }]))).toBeNull();
});

test('gives no price for a grade that the station does not sell', () => {
  expect(getKinds(buildOffers([{}], { grade: 'diesel' }))).toEqual(['no-price']);
});

test('compares the home currency at a border', () => {
  expect(getKinds(buildOffers([{ currency: 'CHF' }, { currency: 'EUR' }]))).toEqual([
    'other-currency',
    'compared',
  ]);
});

test('compares the currency of the nearest price when none is in the home currency', () => {
  const offers = buildOffers([{ currency: 'CHF' }, { currency: 'EUR' }], { homeCurrency: 'GBP' });

  expect(getKinds(offers)).toEqual(['compared', 'other-currency']);
});

test.each([
  [60, 'compared'],
  [61, 'outdated'],
])('treats a price that is %i days older than those around it as %s', (lagDays, expectedKind) => {
  const [offer] = buildOffers([{ updatedAt: PRICE_TIME - lagDays * MS_PER_DAY }, {}]);

  expect(offer.kind).toBe(expectedKind);
});

test('does not let one price dated in the future make the others outdated', () => {
  const offers = buildOffers([{}, {}, { updatedAt: PRICE_TIME + 365 * MS_PER_DAY }]);

  expect(getKinds(offers)).toEqual(['compared', 'compared', 'compared']);
});
