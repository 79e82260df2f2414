import { MS_PER_DAY } from '../../../src/domain/calendar-date';
import { KM_PER_DEGREE_OF_LATITUDE } from '../../../src/domain/coordinates';
import { removeDuplicateStations } from '../../../src/domain/stations/duplicate-stations';
import { buildNearbyStation, PRICE_TIME } from '../../support/stations';

function buildRegistration(
  id,
  { brand = 'Esso', address = '1 High Street', offsetKm = 0, laterDayCount = 1 } = {},
) {
  return {
    ...buildNearbyStation({
      id,
      brand,
      distanceKm: 1 + offsetKm,
      updatedAt: PRICE_TIME + laterDayCount * MS_PER_DAY,
    }),
    address,
    location: { lat: 50 + offsetKm / KM_PER_DEGREE_OF_LATITUDE, lng: 1 },
  };
}

test.each([
  ['the same brand and address, 14 m away', { offsetKm: 0.014 }, ['second']],
  ['the same brand and address, 16 m away', { offsetKm: 0.016 }, ['first', 'second']],
  ['the same brand and address, with older prices', { laterDayCount: -1 }, ['first']],
  [
    'the same address with a postcode, in other letter case',
    { address: '1 HIGH STREET, AB1 2CD' },
    ['second'],
  ],
  ['another brand, with prices 14 days newer', { brand: 'BP', laterDayCount: 14 }, ['first', 'second']],
  ['another brand, with prices 15 days newer', { brand: 'BP', laterDayCount: 15 }, ['second']],
  ['no address', { address: null }, ['first', 'second']],
  ['another address', { address: '2 High Street' }, ['first', 'second']],
  [
    'another brand and address, with prices 15 days newer',
    { brand: 'BP', address: 'Mill Lane', laterDayCount: 15 },
    ['first', 'second'],
  ],
])(
  'of two registrations where the second has %s, lists the expected ones',
  (_description, differences, expectedIds) => {
    const stations = [
      buildRegistration('first', { laterDayCount: 0 }),
      buildRegistration('second', differences),
    ];

    expect(removeDuplicateStations(stations).map(({ id }) => id)).toEqual(expectedIds);
  },
);
