import type Big from 'big.js';
import type { ExpenseCategory } from '../../expenses/expense';
import { formatCount } from '../../format-count';
import { MISSING_VALUE } from '../../formatter';
import { formatRateAmount } from '../../mileage-rates/mileage-rate';
import { sumDecimals } from '../../money';
import { PURPOSE_LABELS, PURPOSES } from '../../trips/trip';
import type { RateBand } from '../mileage';
import type { Report } from '../report';
import { includesPurpose } from '../report-filter';
import type { OdometerReading, VehicleUsage } from '../vehicle-usage';
import { formatMoneyTotals, formatRowFigure, formatTotal } from './print-format';
import { layOutTable, type TableLayout } from './table';

type SummaryRow = [label: string, detail: string, figure: string];

function listSummaryRows(report: Report): SummaryRow[] {
  const { filter, units, emissions } = report;
  const createExpenseRow = (label: string, category: ExpenseCategory, detail = ''): SummaryRow => {
    const businessTotals = formatMoneyTotals(report.businessExpenseTotals[category]).replaceAll('\n', ' + ');
    const hasBothPurposes = filter.purpose === null && report.expenseTotals[category].length > 0;
    const details = [detail, hasBothPurposes ? `Business part: ${businessTotals}` : ''];
    return [label, details.filter(Boolean).join('. '), formatMoneyTotals(report.expenseTotals[category])];
  };
  const distanceRow: SummaryRow = [
    'Distance',
    formatCount(report.trips.length, 'trip'),
    `${formatTotal(report.distance, 1)} ${units.distance}`,
  ];
  const businessRows: SummaryRow[] = [
    [
      'Business distance',
      formatCount(report.businessTripCount, 'trip'),
      `${formatTotal(report.businessDistance, 1)} ${units.distance}`,
    ],
    [
      'Mileage deduction',
      'Business distance × the rate. No other line is included in it',
      formatMoneyTotals(report.mileageTotals),
    ],
  ];

  return [
    ...(includesPurpose(filter, 'personal') ? [distanceRow] : []),
    ...(includesPurpose(filter, 'business') ? businessRows : []),
    createExpenseRow('Tolls', 'toll'),
    createExpenseRow('Parking', 'parking'),
    ...(report.expenseTotals.other.length > 0 ? [createExpenseRow('Other expenses', 'other')] : []),
    [
      'Fuel used on trips',
      `${formatTotal(emissions.burned.volume, 2)} ${units.volume}, at the price when driven`,
      formatMoneyTotals(report.fuelCostTotals),
    ],
    createExpenseRow('Fuel bought', 'fuel', `${formatTotal(emissions.bought.volume, 2)} ${units.volume}`),
    ['Scope 1 emissions', 'From the fuel used on trips', `${formatTotal(emissions.burned.co2Kg, 2)} kg CO2`],
  ];
}

function listWarnings({ uncovered, units, incompleteTripCount, unpricedTripCount }: Report): string[] {
  const warnings: string[] = [];
  if (uncovered) {
    const distance = `${formatTotal(uncovered.distance, 1)} ${units.distance}`;
    warnings.push(
      `The deduction leaves out ${distance} with no mileage rate, driven from ${uncovered.startDate} to ${uncovered.endDate}.`,
    );
  }
  if (incompleteTripCount > 0) {
    warnings.push(
      `The totals include ${formatCount(incompleteTripCount, 'business trip')} with no review, destination or reason.`,
    );
  }
  if (unpricedTripCount > 0) {
    warnings.push(
      `The cost of fuel used leaves out ${formatCount(unpricedTripCount, 'trip')} with no fuel price.`,
    );
  }
  return warnings;
}

export function layOutSummary(report: Report, widthPt: number): TableLayout {
  const vehicleNames = report.vehicles.map((vehicle) => vehicle.nickname).join(', ');
  return layOutTable<SummaryRow>(
    {
      title: 'Summary',
      rows: listSummaryRows(report),
      columns: [
        { heading: 'Item', widthPt: 140, getCell: ([label]) => label },
        { heading: 'Basis', getCell: ([, detail]) => detail },
        { heading: 'Total', widthPt: 140, isNumeric: true, getCell: ([, , figure]) => figure },
      ],
      warnings: listWarnings(report),
      notes: report.filter.vehicleIds ? [`This report covers only: ${vehicleNames}.`] : [],
    },
    widthPt,
  );
}

function describeBand({ rate, isAboveThreshold }: RateBand): string {
  if (!rate.tier) return 'All business distance';
  const scope = rate.tier.scope === 'per-vehicle' ? 'for each vehicle' : 'over all vehicles';
  return `${isAboveThreshold ? 'Above' : 'First'} ${rate.tier.threshold.toLocaleString('en')} ${rate.unit} of the tax year, ${scope}`;
}

export function layOutRateBands({ rateBands, mileageTotals }: Report, widthPt: number): TableLayout {
  const hasTier = rateBands.some((band) => band.rate.tier);
  return layOutTable(
    {
      title: 'Mileage deduction',
      rows: rateBands,
      columns: [
        {
          heading: 'Dates',
          widthPt: 140,
          getCell: (band) => `${band.startDate} to ${band.endDate}`,
          total: 'Total',
        },
        { heading: 'Rate band', getCell: describeBand },
        {
          heading: 'Distance',
          widthPt: 100,
          isNumeric: true,
          getCell: ({ distance, rate }) => `${formatTotal(distance, 1)} ${rate.unit}`,
        },
        {
          heading: 'Rate',
          widthPt: 100,
          isNumeric: true,
          getCell: ({ amountPerUnit, rate }) =>
            `${formatRateAmount(amountPerUnit)} ${rate.currency}/${rate.unit}`,
        },
        {
          heading: 'Amount',
          widthPt: 100,
          isNumeric: true,
          getCell: ({ amount, rate }) => formatMoneyTotals([{ amount, currency: rate.currency }]),
          total: formatMoneyTotals(mileageTotals),
        },
      ],
      notes: hasTier
        ? ['The first band also counts business trips of the tax year that are outside this report.']
        : [],
    },
    widthPt,
  );
}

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
    widthPt: 72,
    isNumeric: true,
    getCell: (usage: VehicleUsage) => formatTotal(getDistance(usage), 1),
    total: formatTotal(sumDecimals(vehicleUsage.map(getDistance)), 1),
  });
  return layOutTable(
    {
      title: 'All logged distance by vehicle',
      rows: vehicleUsage,
      columns: [
        { heading: 'Vehicle', getCell: describeVehicle, total: 'Total' },
        {
          heading: 'First odometer reading',
          widthPt: 116,
          isNumeric: true,
          getCell: (usage) => formatReading(usage.lowestOdometer),
        },
        {
          heading: 'Last odometer reading',
          widthPt: 116,
          isNumeric: true,
          getCell: (usage) => formatReading(usage.highestOdometer),
        },
        ...PURPOSES.map((purpose) =>
          createDistanceColumn(PURPOSE_LABELS[purpose], (usage) => usage.distances[purpose]),
        ),
        createDistanceColumn('All', ({ distances }) => distances.business.plus(distances.personal)),
        { heading: 'Business share', widthPt: 80, isNumeric: true, getCell: formatBusinessShare },
      ],
    },
    widthPt,
  );
}
