import type Big from 'big.js';
import { MISSING_VALUE } from '../../formatter';
import { sumDecimals } from '../../money';
import { PURPOSE_LABELS, PURPOSES } from '../../trips/trip';
import type { Report } from '../report';
import type { OdometerReading, VehicleUsage } from '../vehicle-usage';
import { formatRowFigure, formatTotal } from './print-format';
import { layOutTable, type TableLayout } from './table';

function describeVehicle({ vehicle }: VehicleUsage): string {
  return `${vehicle.nickname} (${vehicle.year} ${vehicle.make} ${vehicle.model})`;
}

function formatBusinessShare({ distances }: VehicleUsage): string {
  const total = distances.business.plus(distances.personal);
  return total.eq(0) ? MISSING_VALUE : `${distances.business.times(100).div(total).toFixed(1)}%`;
}

function formatReading(reading: OdometerReading | null): string {
  return reading ? `${formatRowFigure(reading.tenths, 1)} on ${reading.date}` : MISSING_VALUE;
}

export function layOutVehicleUsage({ vehicleUsage, units }: Report, widthPt: number): TableLayout {
  const createDistanceColumn = (label: string, getDistance: (usage: VehicleUsage) => Big) => ({
    heading: `${label} (${units.distance})`,
    isNumeric: true,
    getCell: (usage: VehicleUsage) => formatTotal(getDistance(usage), 1),
    total: formatTotal(sumDecimals(vehicleUsage.map(getDistance)), 1),
  });
  return layOutTable(
    {
      title: 'All logged distance by vehicle',
      rows: vehicleUsage,
      columns: [
        { heading: 'Vehicle', flex: 1, getCell: describeVehicle, total: 'Total' },
        {
          heading: 'First odometer reading',
          isNumeric: true,
          getCell: (usage) => formatReading(usage.firstOdometer),
        },
        {
          heading: 'Last odometer reading',
          isNumeric: true,
          getCell: (usage) => formatReading(usage.lastOdometer),
        },
        ...PURPOSES.map((purpose) =>
          createDistanceColumn(PURPOSE_LABELS[purpose], (usage) => usage.distances[purpose]),
        ),
        createDistanceColumn('All', ({ distances }) => distances.business.plus(distances.personal)),
        { heading: 'Business share', isNumeric: true, getCell: formatBusinessShare },
      ],
    },
    widthPt,
  );
}
