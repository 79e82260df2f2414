import { buildList } from '../../../scripts/build-vehicle-table/build-list';

function createRow(overrides = {}) {
  return {
    year: 2020,
    make: 'Acme',
    model: 'Comet',
    trim: 'Sport',
    qualifiers: [],
    fuelGrade: 'regular',
    ratedLPer100: 6,
    displacementL: 1.5,
    ...overrides,
  };
}

function buildTrims(overridesList) {
  return buildList(overridesList.map(createRow)).editions[2020].Acme.Comet;
}

function buildTrimNames(overridesList) {
  return buildTrims(overridesList).map(([name]) => name);
}

test('rounds a rating to two decimals', () => {
  expect(buildTrims([{ ratedLPer100: 7.350456 }])).toEqual([['Sport', 'regular', 7.35, 1.5]]);
});

test.each([
  [[6.9, 6, 6.1], 6.1],
  [[6, 6.3], 6.15],
])('merges rows of one name rated %j into their median', (ratings, expectedRating) => {
  const trims = buildTrims(ratings.map((ratedLPer100) => ({ ratedLPer100 })));

  expect(trims).toEqual([['Sport', 'regular', expectedRating, 1.5]]);
});

test('merges trims that differ only in case and punctuation', () => {
  expect(buildTrimNames([{ trim: 'GT-Line' }, { trim: 'GT LINE' }])).toEqual(['GT-Line']);
});

test('appends only the qualifier that separates two ratings', () => {
  const names = buildTrimNames([
    { qualifiers: ['FWD', '', 'stop-start'], ratedLPer100: 6 },
    { qualifiers: ['FWD', 'turbo', ''], ratedLPer100: 7 },
  ]);

  expect(names).toEqual(['Sport', 'Sport, turbo']);
});

test('appends no qualifier where the figures are equal', () => {
  expect(buildTrimNames([{ qualifiers: ['FFV'] }, { qualifiers: [''] }])).toEqual(['Sport']);
});

test('indexes the editions of a model under one spelling', () => {
  const { index } = buildList([createRow({ year: 2021, model: 'COMET' }), createRow({ year: 2019 })]);

  expect(index).toEqual({ Acme: [['Comet', [2019, 2021]]] });
});

test('sorts the numbers in model names by value', () => {
  const { index } = buildList(['CX-30', 'CX-5'].map((model) => createRow({ model })));

  expect(index.Acme.map(([model]) => model)).toEqual(['CX-5', 'CX-30']);
});
