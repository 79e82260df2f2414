import KDBush from 'kdbush';
import { calculateDistanceKm, type Coordinates } from '../../../../src/domain/coordinates';
import { calculateRadiiInDegrees, type SearchCircle } from './search-circle';

export class SpatialIndex<Item extends { location: Coordinates }> {
  private readonly tree: KDBush;

  constructor(private readonly items: Item[]) {
    this.tree = new KDBush(items.length);
    for (const { location } of items) this.tree.add(location.lng, location.lat);
    this.tree.finish();
  }

  findItemsInCircle(circle: SearchCircle): Item[] {
    const { lat, lng, radiusKm } = circle;
    const { latitudeRadius, longitudeRadius } = calculateRadiiInDegrees(circle);
    const crossesAntimeridian = Math.abs(lng) + longitudeRadius > 180;
    const [west, east] = crossesAntimeridian ? [-180, 180] : [lng - longitudeRadius, lng + longitudeRadius];

    return this.tree
      .range(west, lat - latitudeRadius, east, lat + latitudeRadius)
      .map((index) => this.items[index])
      .filter((item) => item !== undefined)
      .filter(({ location }) => calculateDistanceKm(circle, location) <= radiusKm);
  }
}
