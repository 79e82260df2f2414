import { getDefaultListId, listMakes, listModels, listTrims } from '../../../src/domain/vehicles/catalog';
import { VEHICLE_LISTS } from '../../../src/domain/vehicles/catalog-data/loaders';
import { VEHICLE_LIST_IDS } from '../../../src/domain/vehicles/catalog-format';
import { normalizeForSearch } from '../../../src/domain/text-search';

function findModel(listId, year, make, modelName) {
  return listModels({ listId, year }, make).find((model) => model.name === modelName);
}

function findDuplicates(names) {
  const keys = names.map(normalizeForSearch);
  return names.filter((_, index) => keys.indexOf(keys[index]) !== index);
}

test.each([
  ['US', 'us'],
  ['CA', 'ca'],
  ['GB', 'uk'],
  ['FR', 'uk'],
])('gives the home country %s the list %s', (country, expectedListId) => {
  expect(getDefaultListId(country)).toBe(expectedListId);
});

test('gives a trim its grade, rating and displacement', () => {
  const trims = listTrims('us', 'Toyota', findModel('us', 2010, 'Toyota', 'Prius'));

  expect(JSON.parse(JSON.stringify(trims))).toEqual([
    { name: '1.8 L hybrid, CVT, FWD', fuelGrade: 'regular', ratedLPer100: '4.7', displacementL: '1.8' },
  ]);
});

test.each([
  ['a missing edition', 'uk', 2011, 'Ford', 'Fiesta', 2012],
  ['a missing make', 'uk', 2021, 'Volkswagen', 'Golf', 2019],
  ['a missing model', 'uk', 2025, 'Ford', 'Puma', 2024],
  ['a year after the latest edition', 'ca', 2040, 'Honda', 'Civic', 2026],
])('offers the nearest edition for %s', (_, listId, year, make, modelName, expectedYear) => {
  expect(findModel(listId, year, make, modelName).editionYear).toBe(expectedYear);
});

test('omits a make after its last model year', () => {
  expect(listMakes({ listId: 'us', year: 2011 })).not.toContain('Pontiac');
});

test.each(['Acme', 'constructor'])('lists no model for the unknown make %s', (make) => {
  expect(listModels({ listId: 'us', year: 2020 }, make)).toEqual([]);
});

test('spells each make one way in all lists', () => {
  const makes = VEHICLE_LIST_IDS.flatMap((listId) => Object.keys(VEHICLE_LISTS[listId].loadIndex()));

  expect(findDuplicates([...new Set(makes)])).toEqual([]);
});

describe.each(VEHICLE_LIST_IDS)('list %s', (listId) => {
  function listTrimsByModel() {
    return Object.values(VEHICLE_LISTS[listId].editionLoaders)
      .flatMap((loadEdition) => Object.values(loadEdition()))
      .flatMap((trimsByModel) => Object.values(trimsByModel));
  }

  test('has no make in 2008', () => {
    expect(listMakes({ listId, year: 2008 })).toEqual([]);
  });

  test('has Toyota in every year from 2009', () => {
    const years = Array.from({ length: 25 }, (_, index) => 2009 + index);

    expect(years.filter((year) => !listMakes({ listId, year }).includes('Toyota'))).toEqual([]);
  });

  test('has no two trims of a model that read the same', () => {
    const duplicates = listTrimsByModel().flatMap((trims) => findDuplicates(trims.map(([name]) => name)));

    expect(duplicates).toEqual([]);
  });

  test('has no control code in a trim name', () => {
    const names = listTrimsByModel()
      .flat()
      .map(([name]) => name);

    expect(names.filter((name) => /\p{Cc}/u.test(name))).toEqual([]);
  });

  test('rates every trim between 3 and 30 L/100 km', () => {
    const outliers = listTrimsByModel()
      .flat()
      .filter(([, , rating]) => !(rating >= 3 && rating <= 30));

    expect(outliers).toEqual([]);
  });
});
