import { normalizeMake } from '../../../scripts/build-vehicle-table/make-names';
import { splitModelName } from '../../../scripts/build-vehicle-table/model-names';
import { describeTransmission } from '../../../scripts/build-vehicle-table/trim-names';
import { cleanDescription, cleanModelText } from '../../../scripts/build-vehicle-table/uk-text';

test.each([
  ['MINI', 'MINI'],
  ['Mini', 'MINI'],
  ['MERCEDES-BENZ', 'Mercedes-Benz'],
  ['CITROEN', 'Citroën'],
  ['CITROËN', 'Citroën'],
  ['ROLLS ROYCE', 'Rolls-Royce'],
  ['VOLKSWAGEN C.V.', 'Volkswagen'],
])('spells the make %s as %s', (sourceName, expectedName) => {
  expect(normalizeMake(sourceName)).toBe(expectedName);
});

test.each([
  ['Volkswagen', 'New Golf Estate', 'Golf', 'Estate'],
  ['Nissan', 'X Trail 4WD', 'X-Trail', '4WD'],
  ['Land Rover', 'Range Rover Sport P400', 'Range Rover Sport', 'P400'],
  ['Ford', 'KA+', 'Ka+', ''],
  ['Ford', 'Ka', 'Ka', ''],
  ['BMW', '330i xDrive', '3 Series', '330i xDrive'],
  ['Mercedes-Benz', 'AMG GLC 43', 'GLC-Class', 'AMG GLC 43'],
])('splits %s "%s" into the model "%s" and the variant "%s"', (make, sourceName, model, variant) => {
  expect(splitModelName(make, sourceName)).toEqual({ model, variant });
});

test.each([
  ['Automatic (S10)', '10-speed automatic'],
  ['Automatic (AV-S7)', 'CVT'],
  ['Manual 6-spd', '6-speed manual'],
  ['AM7', '7-speed automatic'],
  ['5MT', '5-speed manual'],
  ['MTA5', '5-speed automatic'],
  ['Manual', 'manual'],
  ['N/A', ''],
])('describes the transmission %s as "%s"', (code, expectedText) => {
  expect(describeTransmission(code)).toBe(expectedText);
});

test.each([
  ['All New Kuga, Model Year Post 2019½', 'Kuga'],
  ['Corsa MY2011 3 Door Van', 'Corsa 3-door Van'],
  ['3 Series Touring G21, From May 2019', '3 Series Touring'],
  ['Twingo Euro6, 2016', 'Twingo'],
  ['New 2008 Crossover', '2008 Crossover'],
])('reduces the UK model "%s" to "%s"', (sourceText, expectedText) => {
  expect(cleanModelText(sourceText)).toBe(expectedText);
});

test.each([
  ['1.2 Turbo with 16" and 17" Tyres (110 ps)', '1.2 Turbo 110PS'],
  ['318d - 205/60 R16 tyres front & rear - from May 2015', '318d'],
  ["dCi 150 18'' wheels 4WD", 'dCi 150 4WD'],
  ['1.6 16v All Wheel Drive', '1.6 16v All Wheel Drive'],
  ["'GT' 1.4 6-speed manual MY24 (VH)", 'GT 1.4'],
  ['‘GT’ 2.0 – 19” wheels', 'GT 2.0'],
  ['2.5 Sport / Red Leather (02/23)', '2.5 Sport'],
])('reduces the UK description `%s` to "%s"', (sourceText, expectedText) => {
  expect(cleanDescription(sourceText)).toBe(expectedText);
});
