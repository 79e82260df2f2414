import type { ObdSample } from '../../domain/obd/sample';

export interface PairedAdapter {
  vehicleId: string;
  adapterId: string;
}

export type AdapterEvent =
  /** About one a second while the car answers. */
  | { kind: 'sample'; vehicleId: string; sample: ObdSample }
  /** Samples ended and the adapter is still connected: the car is parked. */
  | { kind: 'engine-silent'; vehicleId: string }
  /** Samples ended because the connection did. */
  | { kind: 'disconnected'; vehicleId: string };
