import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinates } from '../../../../src/domain/coordinates';
import type { SearchCircle } from './station-provider';

/** `around` measures every point of a visited leaf, so small leaves suit small results. */
const LEAF_SIZE = 16;

export class SpatialIndex<Item extends { location: Coordinates }> {
  private readonly tree: KDBush;

  constructor(readonly items: Item[]) {
    this.tree = new KDBush(items.length, LEAF_SIZE);
    for (const { location } of items) this.tree.add(location.lng, location.lat);
    this.tree.finish();
  }

  /** Nearest first. */
  findWithin({ lat, lng, radiusKm }: SearchCircle): Item[] {
    return around(this.tree, lng, lat, Infinity, radiusKm)
      .map((index) => this.items[index])
      .filter((item) => item !== undefined);
  }
}
