import { correctionFactorSchema, greenBandSchema } from '../../../src/domain/obd/engine-settings-form';

test.each(['1400', '1,400', '1.400', ' 1 400 '])('reads %j as 1400 rpm', (text) => {
  expect(greenBandSchema.parse({ greenMinRpm: text, greenMaxRpm: '2200' })).toEqual({
    greenMinRpm: 1400,
    greenMaxRpm: 2200,
  });
});

test.each([
  ['500', '8000', undefined],
  ['499', '2500', ['Must be between 500 and 8000']],
  ['1500', '8001', ['Must be between 500 and 8000']],
  ['2000', '2000', ['Must be more than the lowest RPM']],
  ['', '2500', ['Enter a number']],
])('a band from %j to %j has the errors %j', (greenMinRpm, greenMaxRpm, expected) => {
  const { error } = greenBandSchema.safeParse({ greenMinRpm, greenMaxRpm });

  expect(error?.issues.map(({ message }) => message)).toEqual(expected);
});

test.each([
  ['0.09', false],
  ['0,1', true],
  ['1.034567', true],
  ['3', true],
  ['3.01', false],
])('a correction factor of %j is valid: %j', (fuelCorrectionFactor, expected) => {
  expect(correctionFactorSchema.safeParse({ fuelCorrectionFactor }).success).toBe(expected);
});
