import { unparse } from 'papaparse';
import { parseCanadaList } from '../../../scripts/build-vehicle-table/ca-nrcan';
import { parseUkList } from '../../../scripts/build-vehicle-table/uk-vca';
import { parseUsList } from '../../../scripts/build-vehicle-table/us-epa';

describe('US list', () => {
  function parseRecord(overrides = {}) {
    const record = {
      year: 2015,
      make: 'Acme',
      baseModel: 'Comet',
      model: 'Comet Sport',
      fuelType1: 'Regular Gasoline',
      comb08: 30,
      displ: '2.0',
      trany: 'Manual 6-spd',
      drive: 'Front-Wheel Drive',
    };
    return parseUsList(unparse([{ ...record, ...overrides }]));
  }

  test('converts combined mpg to L/100 km', () => {
    expect(parseRecord()[0].ratedLPer100).toBeCloseTo(7.84, 2);
  });

  test('names the trim by its version, engine, transmission and drive', () => {
    expect(parseRecord()[0].trim).toBe('Sport, 2.0 L, 6-speed manual, FWD');
  });

  test.each([
    ['Midgrade Gasoline', 'midgrade'],
    ['Premium Gasoline', 'premium'],
    ['Diesel', 'diesel'],
  ])('maps %s to the grade %s', (fuelType1, expectedGrade) => {
    expect(parseRecord({ fuelType1 })[0].fuelGrade).toBe(expectedGrade);
  });

  test('names a column that the file lacks', () => {
    expect(() => parseUsList('year,make,model,fuelType1,comb08,displ,trany,drive\n')).toThrow(
      'The first line must be a comma-separated header with: basemodel',
    );
  });

  test('skips an electric vehicle', () => {
    expect(parseRecord({ fuelType1: 'Electricity' })).toEqual([]);
  });

  test.each([
    [2008, 0],
    [2009, 1],
  ])('gives model year %i %i rows', (year, expectedRowCount) => {
    expect(parseRecord({ year })).toHaveLength(expectedRowCount);
  });
});

describe('Canadian list', () => {
  function parseRecord(overrides = {}) {
    const record = {
      'Model year': 2015,
      Make: 'Acme',
      Model: 'Comet AWD',
      'Engine size (L)': 2.4,
      Transmission: 'AS6',
      'Fuel type': 'Z',
      'Combined (L/100 km)': 9.1,
    };
    return parseCanadaList(unparse([{ ...record, ...overrides }]));
  }

  test('converts a record', () => {
    expect(parseRecord()).toMatchObject([
      {
        model: 'Comet',
        trim: 'AWD, 2.4 L, 6-speed automatic',
        fuelGrade: 'premium',
        ratedLPer100: 9.1,
        displacementL: 2.4,
      },
    ]);
  });

  test.each(['E', 'N'])('skips fuel type %s', (fuelType) => {
    expect(parseRecord({ 'Fuel type': fuelType })).toEqual([]);
  });
});

describe('UK list', () => {
  function parseRecord(overrides = {}) {
    const record = {
      Manufacturer: 'ACME',
      Model: 'Comet Estate, MY2019',
      Description: 'Comet Sport with 17" wheels',
      Transmission: 'M6',
      'Engine Capacity': 1598,
      'Fuel Type': 'Diesel',
      'Metric Combined': 5,
      'Imperial Combined': 56.5,
      'CO2 g/km': 132,
    };
    return parseUkList(unparse([{ ...record, ...overrides }]), 2019);
  }

  test('converts a record', () => {
    expect(parseRecord()).toMatchObject([
      {
        year: 2019,
        make: 'Acme',
        model: 'Comet',
        trim: 'Estate Sport, 1.6 L diesel, 6-speed manual',
        fuelGrade: 'diesel',
        ratedLPer100: 5,
        displacementL: 1.6,
      },
    ]);
  });

  test('prefers the WLTP rating to the NEDC rating', () => {
    const [row] = parseRecord({ 'WLTP Metric Combined': 6, 'WLTP Imperial Combined': 47.1, 'WLTP CO2': 158 });

    expect(row.ratedLPer100).toBe(6);
  });

  test('reads the first line of the 2009 edition as a record', () => {
    const rows = parseUkList('ACME,Comet,1.4,M5,1390,Petrol,8,5,6.2,35,56,45.6,144,1000\r\n', 2009);

    expect(rows).toMatchObject([{ model: 'Comet', ratedLPer100: 6.2 }]);
  });

  test('moves a make out of the manufacturer that it is filed under', () => {
    expect(parseRecord({ Manufacturer: 'SEAT', Model: 'CUPRA Comet' })).toMatchObject([
      { make: 'Cupra', model: 'Comet' },
    ]);
  });

  test.each([
    ['a plug-in hybrid', { 'Fuel Type': 'Electricity / Diesel' }],
    [
      'a plug-in filed as a hybrid',
      { 'Fuel Type': 'Diesel Electric', 'Metric Combined': 1.8, 'Imperial Combined': 157, 'CO2 g/km': 48 },
    ],
    ['a row whose mpg contradicts its litres', { 'Imperial Combined': 45 }],
    ['a row whose CO2 contradicts its litres', { 'CO2 g/km': 180 }],
    ['a row with no rating', { 'Metric Combined': 'N/A' }],
  ])('skips %s', (_, overrides) => {
    expect(parseRecord(overrides)).toEqual([]);
  });
});
