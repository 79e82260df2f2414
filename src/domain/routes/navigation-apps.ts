import { formatCoordinates, type Coordinates } from '../coordinates';

export interface OperatingSystem {
  name: 'ios' | 'android';
  /** Dotted numbers, such as `18.4.1`. */
  version: string;
}

export interface Handoff {
  /** Null starts from the current position. */
  origin: Coordinates | null;
  destination: Coordinates;
  avoidTolls: boolean;
  waypoints: Coordinates[];
}

export interface NavigationApp {
  name: string;
  /** Opens only if the app is installed. Its scheme must be declared in app.config.ts. */
  probeUrl: string;
  acceptsAvoidTolls: boolean;
  /** Whether the app takes an origin and waypoints, and so follows the chosen route. */
  acceptsWaypoints: boolean;
  buildUrl: (handoff: Handoff) => string;
}

function joinUrl(baseUrl: string, parameters: (string | false | null)[]): string {
  return `${baseUrl}?${parameters.filter(Boolean).join('&')}`;
}

const GOOGLE_MAPS: Omit<NavigationApp, 'probeUrl'> = {
  name: 'Google Maps',
  acceptsAvoidTolls: true,
  acceptsWaypoints: true,
  buildUrl: ({ origin, destination, avoidTolls, waypoints }) =>
    joinUrl('https://www.google.com/maps/dir/', [
      'api=1',
      origin && `origin=${formatCoordinates(origin)}`,
      `destination=${formatCoordinates(destination)}`,
      'travelmode=driving',
      'dir_action=navigate',
      avoidTolls && 'avoid=tolls',
      waypoints.length > 0 && `waypoints=${waypoints.map(formatCoordinates).join('%7C')}`,
    ]),
};

const APPLE_MAPS: NavigationApp = {
  name: 'Apple Maps',
  probeUrl: 'maps://',
  acceptsAvoidTolls: true,
  acceptsWaypoints: true,
  buildUrl: ({ origin, destination, avoidTolls, waypoints }) =>
    joinUrl('https://maps.apple.com/directions', [
      origin && `source=${formatCoordinates(origin)}`,
      `destination=${formatCoordinates(destination)}`,
      'mode=driving',
      avoidTolls && 'avoid=tolls',
      ...waypoints.map((waypoint) => `waypoint=${formatCoordinates(waypoint)}`),
    ]),
};

const APPLE_MAPS_BEFORE_IOS_18_4: NavigationApp = {
  ...APPLE_MAPS,
  acceptsAvoidTolls: false,
  acceptsWaypoints: false,
  buildUrl: ({ destination }) => `https://maps.apple.com/?daddr=${formatCoordinates(destination)}&dirflg=d`,
};

const WAZE: NavigationApp = {
  name: 'Waze',
  probeUrl: 'waze://',
  acceptsAvoidTolls: true,
  acceptsWaypoints: false,
  buildUrl: ({ destination, avoidTolls }) =>
    joinUrl('https://waze.com/ul', [
      `ll=${formatCoordinates(destination)}`,
      'navigate=yes',
      avoidTolls && 'avoid_tolls=true',
    ]),
};

const LYFT: NavigationApp = {
  name: 'Lyft',
  probeUrl: 'lyft://',
  acceptsAvoidTolls: false,
  acceptsWaypoints: false,
  buildUrl: ({ destination }) =>
    joinUrl('lyft://ridetype', [
      'id=lyft',
      `destination[latitude]=${destination.lat.toFixed(6)}`,
      `destination[longitude]=${destination.lng.toFixed(6)}`,
    ]),
};

/** The supported apps, whether or not they are installed. */
export function listNavigationApps({ name, version }: OperatingSystem): NavigationApp[] {
  if (name === 'android') return [{ ...GOOGLE_MAPS, probeUrl: 'google.navigation:q=0,0' }, WAZE, LYFT];

  const [major = 0, minor = 0] = version.split('.').map(Number);
  const hasDirectionsUrl = major > 18 || (major === 18 && minor >= 4);
  const appleMaps = hasDirectionsUrl ? APPLE_MAPS : APPLE_MAPS_BEFORE_IOS_18_4;
  return [{ ...GOOGLE_MAPS, probeUrl: 'comgooglemaps://' }, appleMaps, WAZE, LYFT];
}
