/** The rows of a report. Figures are in the user's units and rounded as printed; see `fixed-point.ts`. */
import type { Expense } from '../expenses/expense';
import type { FuelGrade } from '../fuel/grades';
import type { Trip } from '../trips/trip';
import type { DistanceUnit } from '../units';
import type { RowMoney } from './fixed-point';

type SharedField = 'id' | 'vehicleId' | 'date' | 'purpose' | 'source';

export interface ReportTrip extends Pick<
  Trip,
  SharedField | 'startLabel' | 'endLabel' | 'reason' | 'notes' | 'fuelGrade' | 'fuelMethod'
> {
  vehicleName: string;
  /** In both units, because a mileage rate's unit can differ from the user's. */
  distanceTenths: Record<DistanceUnit, number>;
  startOdometerTenths: number | null;
  endOdometerTenths: number | null;
  fuelHundredths: number;
  /** Null until a price of `fuelGrade` exists. */
  cost: RowMoney | null;
  co2KgHundredths: number;
}

export interface ReportExpense extends Pick<
  Expense,
  SharedField | 'tripId' | 'category' | 'station' | 'photoPath'
> {
  vehicleName: string;
  amount: RowMoney;
  /** The grade that was bought, or else the vehicle's. */
  fuelGrade: FuelGrade;
  /** Not rounded. */
  volumeL: number | null;
  volumeHundredths: number | null;
  unitPriceThousandths: number | null;
  odometerTenths: number | null;
}
