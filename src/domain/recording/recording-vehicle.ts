import type { FuelGrade } from '../fuel/grades';
import type { Vehicle } from '../vehicles/vehicle';
import type { RpmBand } from './rpm-zone';

/** What recording needs of a vehicle, as plain numbers that survive the JSON checkpoint. */
export interface RecordingVehicle {
  id: string;
  nickname: string;
  fuelGrade: FuelGrade;
  ratedLPer100: number;
  displacementL: number | null;
  fuelCorrectionFactor: number;
  greenBand: RpmBand;
}

export function toRecordingVehicle(vehicle: Vehicle): RecordingVehicle {
  return {
    id: vehicle.id,
    nickname: vehicle.nickname,
    fuelGrade: vehicle.fuelGrade,
    ratedLPer100: vehicle.ratedLPer100.toNumber(),
    displacementL: vehicle.displacementL?.toNumber() ?? null,
    fuelCorrectionFactor: vehicle.fuelCorrectionFactor.toNumber(),
    greenBand: { minRpm: vehicle.greenMinRpm, maxRpm: vehicle.greenMaxRpm },
  };
}
