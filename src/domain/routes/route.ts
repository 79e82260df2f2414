import type Big from 'big.js';
import type { Coordinates } from '../coordinates';

export interface NamedLocation {
  label: string;
  location: Coordinates;
}

export interface RouteRequest {
  origin: Coordinates;
  destination: Coordinates;
  avoidTolls: boolean;
  /** The currency of the toll prices. */
  currency: string;
}

export interface Route {
  distanceKm: Big;
  durationSeconds: number;
  hasToll: boolean;
  /** Null if the route has no toll or its price is unknown. */
  tollPrice: Big | null;
  path: Coordinates[];
}

/** The route that was last handed to a navigation app. */
export interface PlannedRoute {
  /** Epoch ms. */
  handedOffAt: number;
  destinationLabel: string;
  destinationLat: number;
  destinationLng: number;
  distanceKm: Big;
  /** Null if the route has no toll or its price is unknown. */
  tollPrice: Big | null;
  currency: string;
}
