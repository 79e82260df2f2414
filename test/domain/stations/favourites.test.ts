import { countStationsByBrand } from '../../../src/domain/stations/favourites';
import { buildNearbyStation } from '../../support/stations';

test('lists the most common brand first, and a favourite with no station nearby last', () => {
  const stations = ['Esso', 'Shell', null, 'Shell'].map((brand) => buildNearbyStation({ brand }));

  expect(countStationsByBrand(stations, ['Asda', 'Esso'])).toEqual([
    { brand: 'Shell', stationCount: 2 },
    { brand: 'Esso', stationCount: 1 },
    { brand: 'Asda', stationCount: 0 },
  ]);
});
