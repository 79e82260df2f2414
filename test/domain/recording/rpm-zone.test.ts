import { classifyRpm } from '../../../src/domain/recording/rpm-zone';

test.each([
  [1499, 'below'],
  [1500, 'green'],
  [2500, 'green'],
  [2501, 'amber'],
  [3000, 'amber'],
  [3001, 'red'],
])('%i rpm is %s for a band of 1,500 to 2,500', (rpm, expectedZone) => {
  expect(classifyRpm(rpm, { minRpm: 1500, maxRpm: 2500 })).toBe(expectedZone);
});
