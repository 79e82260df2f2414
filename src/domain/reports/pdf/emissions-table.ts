import { formatCount } from '../../format-count';
import type { Formatter } from '../../formatter';
import type { FuelType } from '../../fuel/grades';
import type { VolumeUnit } from '../../units';
import { getCo2Factor, type Emissions, type VehicleEmissions } from '../emissions';
import type { Report } from '../report';
import { formatTotal } from './print-format';
import { layOutTable, type Column, type TableLayout } from './table';

function formatFactor(fuelType: FuelType, unit: VolumeUnit): string {
  const factorPerLitre = `${getCo2Factor(fuelType, 'L').toFixed(2)} kg/L`;
  if (unit === 'L') return factorPerLitre;
  return `${factorPerLitre} (${getCo2Factor(fuelType, unit).toFixed(3)} kg/US gal)`;
}

export function layOutEmissions(report: Report, formatter: Formatter, widthPt: number): TableLayout {
  const { emissions, units, missingVolumeCount } = report;
  const createColumn = (
    heading: string,
    measure: keyof Emissions,
    figure: 'volume' | 'co2Kg',
  ): Column<VehicleEmissions> => ({
    heading,
    isNumeric: true,
    getCell: (entry) => formatTotal(entry[measure][figure], 2),
    total: formatTotal(emissions[measure][figure], 2),
  });

  return layOutTable(
    {
      title: 'Scope 1 emissions',
      rows: report.vehicleEmissions,
      columns: [
        { heading: 'Vehicle', flex: 1, getCell: (entry) => entry.vehicle.nickname, total: 'Total' },
        { heading: 'Fuel', getCell: (entry) => formatter.formatFuelType(entry.fuelType) },
        {
          heading: 'CO2 factor',
          getCell: (entry) => formatFactor(entry.fuelType, units.volume),
        },
        createColumn(`Fuel used\non trips (${units.volume})`, 'burned', 'volume'),
        createColumn('CO2 from\nfuel used (kg)', 'burned', 'co2Kg'),
        createColumn(`Fuel\nbought (${units.volume})`, 'bought', 'volume'),
        createColumn('CO2 from\nfuel bought (kg)', 'bought', 'co2Kg'),
      ],
      warnings:
        missingVolumeCount > 0
          ? [`Fuel bought leaves out ${formatCount(missingVolumeCount, 'fuel expense')} with no volume.`]
          : [],
      notes: [
        'Fuel used and fuel bought are two measures of the same emissions: do not add them. Each trip and fill-up is multiplied by the factor before it is rounded.',
      ],
    },
    widthPt,
  );
}
