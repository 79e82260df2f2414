import Big from 'big.js';
import type { Formatter } from '../formatter';
import { countRateDecimals, type MileageRate } from './mileage-rate';

/** `$0.725/mi` */
export function describeRate(
  formatter: Formatter,
  rate: MileageRate,
  amountPerUnit = rate.amountPerUnit,
): string {
  return `${formatter.formatMoney(amountPerUnit, rate.currency, countRateDecimals(amountPerUnit))}/${rate.unit}`;
}

/** `£0.25/mi after 10,000 mi` */
export function describeTier(formatter: Formatter, rate: MileageRate): string | null {
  if (!rate.tier) return null;
  const { amountPerUnit, threshold, scope } = rate.tier;
  const secondRate = amountPerUnit.eq(0) ? 'Nothing' : describeRate(formatter, rate, amountPerUnit);
  const distance = `${formatter.formatNumber(new Big(threshold), 0)} ${rate.unit}`;
  return `${secondRate} after ${distance}${scope === 'per-vehicle' ? ' per vehicle' : ''}`;
}
