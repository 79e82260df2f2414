import type { ExpenseCategory } from '../../expenses/expense';
import { formatCount } from '../../format-count';
import type { Report } from '../report';
import { includesPurpose } from '../report-filter';
import { formatMoneyTotals, formatTotal } from './print-format';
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
      `The deduction leaves out ${distance} with no mileage rate, driven between ${uncovered.startDate} and ${uncovered.endDate}.`,
    );
  }
  if (incompleteTripCount > 0) {
    warnings.push(
      `The totals include ${formatCount(incompleteTripCount, 'business trip')} missing a review, destination or reason.`,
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
        { heading: 'Item', getCell: ([label]) => label },
        { heading: 'Basis', flex: 1, getCell: ([, detail]) => detail },
        { heading: 'Total', isNumeric: true, getCell: ([, , figure]) => figure },
      ],
      warnings: listWarnings(report),
      notes: report.filter.vehicleIds ? [`This report covers only: ${vehicleNames}.`] : [],
    },
    widthPt,
  );
}
