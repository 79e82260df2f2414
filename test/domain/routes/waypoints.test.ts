import { selectWaypoints } from '../../../src/domain/routes/waypoints';

/** A path that runs east, one degree a point, at the given latitudes. */
function buildPath(latitudes) {
  return latitudes.map((lat, lng) => ({ lat, lng }));
}

const STRAIGHT_PATH = buildPath([0, 0, 0, 0, 0, 0, 0, 0]);

test('gives no waypoint for the only route', () => {
  expect(selectWaypoints(STRAIGHT_PATH, [])).toEqual([]);
});

test('takes the middle of the part that the other route does not use', () => {
  const path = buildPath([0, 0, 0, 0, 0, 1, 1, 0]);

  expect(selectWaypoints(path, [STRAIGHT_PATH])).toEqual([{ lat: 1, lng: 5.5 }]);
});

test('shares one waypoint between routes that avoid the same part', () => {
  const path = buildPath([0, 0, 0, 0, 0, 1, 1, 0]);
  const southernPath = buildPath([0, 0, 0, -1, -1, -1, -1, 0]);

  expect(selectWaypoints(path, [southernPath, STRAIGHT_PATH])).toEqual([{ lat: 1, lng: 5.5 }]);
});

test('orders the waypoints of separate detours along the route', () => {
  const otherPaths = [buildPath([0, 0, 0, 0, 0, 1, 1, 0]), buildPath([0, 1, 1, 0, 0, 0, 0, 0])];

  expect(selectWaypoints(STRAIGHT_PATH, otherPaths).map(({ lng }) => lng)).toEqual([1.5, 5.5]);
});
