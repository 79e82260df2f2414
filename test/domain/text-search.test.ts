import { matchesSearch } from '../../src/domain/text-search';

test.each([
  ['Toyota', ''],
  ['Toyota', ' TOY '],
  ['Škoda', 'skoda'],
  ['Megane', 'mégane'],
  ['★', ''],
  ['Белая Лада', 'лад'],
  ['Φορτηγό', 'φορτηγο'],
  ['白色货车', '货车'],
  ['CR-V', 'crv'],
  ['CR-V', 'cr v'],
  ['RAV4', 'rav 4'],
  ['Ka+', 'ka plus'],
  ['F-150', 'f150'],
  ['Sport, 2.5 L, 6-speed manual', 'manual 2.5'],
  ['Sport, 2.5 L, 6-speed manual', '2,5l'],
])('finds "%s" by "%s"', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test.each([
  ['XLE', 'le'],
  ['Белая Лада', 'нива'],
  ['Sport, 2.5 L, 6-speed manual', 'manual 2.0'],
])('does not find "%s" by "%s"', (name, query) => {
  expect(matchesSearch(name, query)).toBe(false);
});
