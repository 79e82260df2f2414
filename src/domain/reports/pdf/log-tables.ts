import { CATEGORY_LABELS } from '../../expenses/expense';
import { sumByCurrency } from '../../money';
import { PURPOSE_LABELS } from '../../trips/trip';
import type { DistanceUnit } from '../../units';
import { sumTenths } from '../fixed-point';
import type { Report } from '../report';
import type { ReportExpense, ReportTrip } from '../report-rows';
import { formatMoneyTotals, formatRowFigure, formatRowMoney, formatTotal } from './print-format';
import { layOutTable, type Column, type TableLayout } from './table';

function createLeadingColumns({ vehicles, filter }: Report): Column<ReportTrip | ReportExpense>[] {
  return [
    { heading: 'Date', getCell: (row) => row.date, total: 'Total' },
    { heading: 'Vehicle', flex: 1, isHidden: vehicles.length === 1, getCell: (row) => row.vehicleName },
    {
      heading: 'Purpose',
      isHidden: filter.purpose !== null,
      getCell: (row) => PURPOSE_LABELS[row.purpose],
    },
  ];
}

export function layOutTrips(report: Report, widthPt: number): TableLayout {
  const { trips, units, emissions } = report;
  const hasOdometers = trips.some((trip) => (trip.startOdometerTenths ?? trip.endOdometerTenths) !== null);
  const odometerColumn = { isNumeric: true, isHidden: !hasOdometers };
  // A rate in the other unit adds a column, so that its band is a sum of printed rows too.
  const distanceUnits = new Set([units.distance, ...report.rateBands.map((band) => band.rate.unit)]);
  const createDistanceColumn = (unit: DistanceUnit): Column<ReportTrip> => ({
    heading: `Distance\n(${unit})`,
    isNumeric: true,
    getCell: (trip) => formatRowFigure(trip.distanceTenths[unit], 1),
    total: formatTotal(sumTenths(trips.map((trip) => trip.distanceTenths[unit])), 1),
  });

  return layOutTable<ReportTrip>(
    {
      title: 'Trips',
      rows: trips,
      columnGapPt: 0,
      columns: [
        ...createLeadingColumns(report),
        { heading: 'From', flex: 2, getCell: (trip) => trip.startLabel },
        { heading: 'To', flex: 2, getCell: (trip) => trip.endLabel },
        { heading: 'Reason', flex: 2, getCell: (trip) => trip.reason },
        {
          ...odometerColumn,
          heading: 'Start\nodometer',
          getCell: (trip) => formatRowFigure(trip.startOdometerTenths, 1),
        },
        {
          ...odometerColumn,
          heading: 'End\nodometer',
          getCell: (trip) => formatRowFigure(trip.endOdometerTenths, 1),
        },
        ...[...distanceUnits].map(createDistanceColumn),
        {
          heading: `Fuel\n(${units.volume})`,
          isNumeric: true,
          getCell: (trip) => formatRowFigure(trip.fuelHundredths, 2),
          total: formatTotal(emissions.burned.volume, 2),
        },
        {
          heading: 'Fuel cost',
          isNumeric: true,
          getCell: (trip) => formatRowMoney(trip.cost),
          total: formatMoneyTotals(report.fuelCostTotals),
        },
        {
          heading: 'CO2\n(kg)',
          isNumeric: true,
          getCell: (trip) => formatRowFigure(trip.co2KgHundredths, 2),
          total: formatTotal(emissions.burned.co2Kg, 2),
        },
      ],
    },
    widthPt,
  );
}

function describeEvidence({ photoPath, source }: ReportExpense): string {
  if (photoPath !== null) return 'Receipt photo';
  return source === 'plan' ? 'Route estimate' : 'No receipt';
}

export function layOutExpenses(report: Report, widthPt: number): TableLayout {
  const { expenses, units } = report;
  const tripsById = new Map<string | null, ReportTrip>(report.trips.map((trip) => [trip.id, trip]));

  return layOutTable<ReportExpense>(
    {
      title: 'Expenses',
      rows: expenses,
      columnGapPt: 4,
      columns: [
        { heading: 'No.', getCell: (_, expenseIndex) => String(expenseIndex + 1) },
        ...createLeadingColumns(report),
        { heading: 'Category', getCell: (expense) => CATEGORY_LABELS[expense.category] },
        { heading: 'Paid to', flex: 2, getCell: (expense) => expense.station },
        {
          heading: 'On the trip to',
          flex: 2,
          getCell: (expense) => tripsById.get(expense.tripId)?.endLabel ?? null,
        },
        { heading: 'Evidence', getCell: describeEvidence },
        {
          heading: `Fuel (${units.volume})`,
          isNumeric: true,
          getCell: (expense) => formatRowFigure(expense.volumeHundredths, 2),
          total: formatTotal(report.emissions.bought.volume, 2),
        },
        {
          heading: 'Unit price',
          isNumeric: true,
          getCell: (expense) => formatRowFigure(expense.unitPriceThousandths, 3),
        },
        {
          heading: 'Amount',
          isNumeric: true,
          getCell: (expense) => formatRowMoney(expense.amount),
          total: formatMoneyTotals(sumByCurrency(Object.values(report.expenseTotals).flat())),
        },
      ],
    },
    widthPt,
  );
}
