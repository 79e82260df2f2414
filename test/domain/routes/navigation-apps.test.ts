import { listNavigationApps } from '../../../src/domain/routes/navigation-apps';

const HANDOFF = {
  origin: null,
  destination: { lat: 42.5447, lng: 1.7335 },
  avoidTolls: true,
  waypoints: [
    { lat: 42.5, lng: 1.6 },
    { lat: 42.54, lng: -1.7 },
  ],
};

function buildUrl(appName, version, handoff = HANDOFF) {
  return listNavigationApps({ name: 'ios', version })
    .find((app) => app.name === appName)
    .buildUrl(handoff);
}

test.each([
  [
    'Google Maps',
    '26.0',
    'https://www.google.com/maps/dir/?api=1&destination=42.544700,1.733500&travelmode=driving&dir_action=navigate&avoid=tolls&waypoints=42.500000,1.600000%7C42.540000,-1.700000',
  ],
  [
    'Apple Maps',
    '18.4',
    'https://maps.apple.com/directions?destination=42.544700,1.733500&mode=driving&avoid=tolls&waypoint=42.500000,1.600000&waypoint=42.540000,-1.700000',
  ],
  ['Apple Maps', '18.3.2', 'https://maps.apple.com/?daddr=42.544700,1.733500&dirflg=d'],
  ['Waze', '26.0', 'https://waze.com/ul?ll=42.544700,1.733500&navigate=yes&avoid_tolls=true'],
  ['Lyft', '26.0', 'lyft://ridetype?id=lyft&destination[latitude]=42.544700&destination[longitude]=1.733500'],
])('builds the URL of %s on iOS %s', (appName, version, expectedUrl) => {
  expect(buildUrl(appName, version)).toBe(expectedUrl);
});

test('passes a searched origin, and no option that was not chosen', () => {
  const handoff = { ...HANDOFF, origin: { lat: 1, lng: 2 }, avoidTolls: false, waypoints: [] };

  expect(buildUrl('Apple Maps', '26.0', handoff)).toBe(
    'https://maps.apple.com/directions?source=1.000000,2.000000&destination=42.544700,1.733500&mode=driving',
  );
});

test('offers no Apple Maps on Android', () => {
  const apps = listNavigationApps({ name: 'android', version: '36' });

  expect(apps.map((app) => app.name)).toEqual(['Google Maps', 'Waze', 'Lyft']);
});
