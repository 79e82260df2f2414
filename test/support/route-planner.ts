import { encode as encodePolyline } from '@googlemaps/polyline-codec';
import { screen } from '@testing-library/react-native';
import { renderScreen } from './render-app';
import { advanceUiTime, fillField, pressButton } from './user-actions';

/** A route as `POST /routes` returns it. */
export function buildRouteBody({ km, minutes, hasToll = false, tollPrice = null, via = [42.55, 1.57] }) {
  const polyline = encodePolyline([[42.5, 1.5], via, [42.6, 1.65]]);
  return { distanceMeters: km * 1000, durationSeconds: minutes * 60, hasToll, tollPrice, polyline };
}

/** Opens the planner for a car that costs 0.12 a km, on a backend that always returns `routes`. */
export async function renderRoutePlanner(routes, data = {}) {
  const app = await renderScreen('/route-planner', { prices: { regular: '1.5' }, ...data });
  app.ports.backend.endpoints['/routes'] = () => ({ routes, attribution: 'Test roads' });
  return app;
}

export async function chooseDestination() {
  await pressButton(/^To,/);
  await fillField('Search', 'airport');
  await pressButton(/^Airport/);
  await advanceUiTime();
}

export function getRouteCards() {
  return screen.getAllByRole('radio', { name: /^Fuel /u });
}
