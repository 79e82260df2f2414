import { formatRateAmount } from '../../mileage-rates/mileage-rate';
import type { RateBand } from '../mileage';
import type { Report } from '../report';
import { formatMoneyTotals, formatTotal } from './print-format';
import { layOutTable, type TableLayout } from './table';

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
          getCell: (band) => `${band.startDate} to ${band.endDate}`,
          total: 'Total',
        },
        { heading: 'Rate band', flex: 1, getCell: describeBand },
        {
          heading: 'Distance',
          isNumeric: true,
          getCell: ({ distance, rate }) => `${formatTotal(distance, 1)} ${rate.unit}`,
        },
        {
          heading: 'Rate',
          isNumeric: true,
          getCell: ({ amountPerUnit, rate }) =>
            `${formatRateAmount(amountPerUnit)} ${rate.currency}/${rate.unit}`,
        },
        {
          heading: 'Amount',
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
