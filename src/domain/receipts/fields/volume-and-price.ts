import Big from 'big.js';
import { convertToLitres, convertToPricePerLitre } from '../../units';
import type { FuelSale } from '../fuel-sale/fuel-sale';

/** The decimals kept after a conversion from gallons, which is as many as are stored. */
const CONVERTED_DECIMAL_COUNT = 6;

export function getVolumeL({ volume, unit, hasSecondFill }: FuelSale): Big | null {
  if (!volume || hasSecondFill) return null;
  return convertToLitres(new Big(volume.digits), unit).round(CONVERTED_DECIMAL_COUNT);
}

export function getPricePerLitre(
  { price, unit, hasSecondFill, grossAmount }: FuelSale,
  paidAmount: Big | null,
): Big | null {
  const isNetOfTax = grossAmount && paidAmount?.gt(grossAmount);
  if (!price || hasSecondFill || isNetOfTax) return null;
  return convertToPricePerLitre(new Big(price.digits), unit).round(CONVERTED_DECIMAL_COUNT);
}
