import { selectModels } from '../../../src/domain/vehicles/edition-selection';

const RANGE = { targetYear: 2015, minYear: 2014, maxYear: 2016 };

test.each([
  ['the edition of the year itself', [2014, 2015, 2016], 2015],
  ['the earliest edition in range', [2013, 2014], 2014],
  ['the latest edition in range', [2016, 2017], 2016],
  ['the later of two equally near editions', [2014, 2016], 2016],
  ['the nearest edition around a gap in the make', [2012, 2019], 2012],
])('selects %s', (_, editionYears, expectedYear) => {
  expect(selectModels([['Comet', editionYears]], RANGE)).toEqual([
    { name: 'Comet', editionYear: expectedYear },
  ]);
});

test.each([2013, 2017])('omits a make whose only edition is %i', (editionYear) => {
  expect(selectModels([['Comet', [editionYear]]], RANGE)).toEqual([]);
});

test('omits a model that was off sale while its make was listed', () => {
  const models = selectModels(
    [
      ['Comet', [2015]],
      ['Meteor', [2012, 2019]],
    ],
    RANGE,
  );

  expect(models).toEqual([{ name: 'Comet', editionYear: 2015 }]);
});
