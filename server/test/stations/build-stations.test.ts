import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStations } from '../../src/providers/stations/build-stations';
import { isPublicFuelStation, removeDuplicateRecords } from '../../src/providers/stations/feeds/osm';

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
  ['Système U;Super U', 'Système U'],
  ['U', 'Système U'],
  ['U. S. PETROL', 'U. S. Petrol'],
  ['CO-OP', 'Co-op'],
  ['COOP. SAN ISIDRO', 'Coop. San Isidro'],
  ['HILL FUELS LTD', 'Hill Fuels'],
  ['GASOLEOS NORTE, S.L.', 'Gasoleos Norte'],
  ['ENERGI\u0301A SUR', 'Energía Sur'],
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

test('removes control characters from a name', () => {
  assert.equal(buildStations('test', [createRecord({ name: 'Hill Garage\0' })])[0].name, 'Hill Garage');
});

test('lists a repeated id once', () => {
  assert.deepEqual(buildStationIds([createRecord(), createRecord({ addressParts: ['High St'] })]), [
    'test:1',
  ]);
});

for (const [description, grade, price, expectedPrices] of [
  ['drops a premium price under 75% of the regular price', 'premium', '1.499', ['2.000']],
  ['keeps a premium price of 75% of the regular price', 'premium', '1.500', ['2.000', '1.500']],
  ['does not compare diesel with petrol', 'diesel', '1.400', ['2.000', '1.400']],
]) {
  test(description, () => {
    const [basePrice] = createPrices('2026-01-20T00:00:00Z');
    const prices = [
      { ...basePrice, grade: 'regular', price: '2.000' },
      { ...basePrice, grade, price },
    ];

    const [station] = buildStations('test', [createRecord({ prices })]);

    assert.deepEqual(
      station.prices.map(({ price }) => price),
      expectedPrices,
    );
  });
}

for (const [description, neighbour, expectedIds] of [
  ['merges an unnamed roof 55 m away', { location: { lat: 50.0005, lng: 1 } }, ['node']],
  ['keeps an unnamed roof 67 m away', { location: { lat: 50.0006, lng: 1 } }, ['node', 'way']],
  ['merges a neighbour of the same chain', { name: 'SHELL Express' }, ['way']],
  ['keeps a neighbour of another chain', { name: 'Esso' }, ['way', 'node']],
]) {
  test(`for OpenStreetMap, ${description}`, () => {
    const records = [createRecord({ id: 'way', ...neighbour }), createRecord({ id: 'node', brand: 'Shell' })];

    assert.deepEqual(
      removeDuplicateRecords(records).map(({ id }) => id),
      expectedIds,
    );
  });
}

for (const [tag, value, expected] of [
  ['access', 'customers', true],
  ['access', 'private', false],
  ['motorcar', 'no', false],
  ['disused', 'yes', false],
]) {
  test(`for OpenStreetMap, ${expected ? 'keeps' : 'leaves out'} a station with ${tag}=${value}`, () => {
    assert.equal(isPublicFuelStation({ amenity: 'fuel', [tag]: value }), expected);
  });
}
