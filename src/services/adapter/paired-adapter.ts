import type { ObdSample } from '../../domain/obd/sample';

export interface PairedAdapter {
  vehicleId: string;
  adapterId: string;
}

export interface VehicleSample {
  vehicleId: string;
  sample: ObdSample;
}
