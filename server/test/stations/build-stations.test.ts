import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStations } from '../../src/providers/stations/build-stations';
import { keepOnePerForecourt } from '../../src/providers/stations/feeds/osm';

function createRecord(overrides = {}) {
  return {
    id: '1',
    addressParts: ['1 High Street'],
    location: { lat: 50, lng: 1 },
    prices: [],
    ...overrides,
  };
}

function createPrices(updatedAt) {
  return [{ grade: 'diesel', price: '1.7', currency: 'EUR', updatedAt }];
}

function buildStationIds(records) {
  return buildStations('test', records).map(({ id }) => id);
}

for (const [brand, expectedBrand] of [
  ['TESCO', 'Tesco'],
  [' tesco ', 'Tesco'],
  ['Bp', 'BP'],
  ['BP OIL UK', 'BP'],
  ['SAINSBURYS', "Sainsbury's"],
  ['E. Leclerc', 'E.Leclerc'],
  ['Élan', 'Elan'],
  ['Total Access', 'TotalEnergies'],
  ["SHELLEY'S GARAGE", "Shelley's Garage"],
  ['Pompe Bianche', null],
  ['(SIN RÓTULO)', null],
  ['-', null],
]) {
  test(`normalizes the brand "${brand}" to ${expectedBrand}`, () => {
    assert.equal(buildStations('test', [createRecord({ brand })])[0].brand, expectedBrand);
  });
}

test('gives the variants of a brand that is not a known chain one spelling', () => {
  const records = ['HILL FUELS', 'Hill fuels', 'hillfuels'].map((brand, index) =>
    createRecord({ id: brand, brand, location: { lat: 50, lng: index } }),
  );

  const brands = buildStations('test', records).map(({ brand }) => brand);

  assert.deepEqual(brands, ['Hill Fuels', 'Hill Fuels', 'Hill Fuels']);
});

test('takes a missing brand from a name that starts with a chain', () => {
  assert.equal(buildStations('test', [createRecord({ name: 'Exxon Gas' })])[0].brand, 'Exxon');
});

test('names a station that has no name and no brand', () => {
  assert.equal(buildStations('test', [createRecord()])[0].name, 'Fuel station');
});

test('lists a repeated id once', () => {
  assert.deepEqual(buildStationIds([createRecord(), createRecord({ addressParts: ['High St'] })]), [
    'test:1',
  ]);
});

test('keeps the registration with the latest price when a site has two', () => {
  const records = [
    createRecord({ id: 'old', prices: createPrices('2025-01-01T00:00:00Z') }),
    createRecord({ id: 'new', prices: createPrices('2026-01-01T00:00:00Z') }),
  ];

  assert.deepEqual(buildStationIds(records), ['test:new']);
});

test('keeps two stations that share a position but not an address', () => {
  const records = [createRecord(), createRecord({ id: '2', addressParts: ['8 High Street'] })];

  assert.deepEqual(buildStationIds(records), ['test:1', 'test:2']);
});

for (const [description, neighbour, expectedIds] of [
  ['merges an unnamed roof 55 m away', { location: { lat: 50.0005, lng: 1 } }, ['node']],
  ['keeps an unnamed roof 67 m away', { location: { lat: 50.0006, lng: 1 } }, ['node', 'way']],
  ['merges a neighbour of the same chain', { name: 'SHELL Express' }, ['way']],
  ['keeps a neighbour of another chain', { name: 'Esso' }, ['way', 'node']],
]) {
  test(`for OpenStreetMap, ${description}`, () => {
    const records = [createRecord({ id: 'way', ...neighbour }), createRecord({ id: 'node', brand: 'Shell' })];

    assert.deepEqual(
      keepOnePerForecourt(records).map(({ id }) => id),
      expectedIds,
    );
  });
}
