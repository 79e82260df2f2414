import Big from 'big.js';
import { sumEvidence } from '../ranking';
import type { PrintedNumber } from '../text/printed-numbers';
import type { CountryConventions } from '../vocabulary/countries';

/** A printed number taken as a volume or a price, with the evidence for taking it so. */
export interface Reading extends PrintedNumber {
  score: number;
}

/** More than the tanks of a lorry hold, in litres. */
const MAX_VOLUME = 1500;
/** Pumps in Britain, Ireland, Canada and Australia price in pence or cents: "145.9". */
const MINOR_UNIT_PRICE = { min: 50, max: 400 };

export function readAsVolume(number: PrintedNumber, conventions: CountryConventions): Reading[] {
  if (number.value > MAX_VOLUME) return [];
  const volume = endsWithMisreadUnit(number, conventions) ? restoreUnit(number, conventions) : number;
  const score = sumEvidence([
    [volume.role === 'volume', 4],
    [volume.role === 'price', -4],
    [volume.hasCurrency, -2],
    [volume.decimalCount === conventions.volumeDecimalCount, 1],
  ]);
  return [{ ...volume, score }];
}

/** Returns the number as printed and, if it can be in pence or cents, its hundredth. */
export function readAsPrice(number: PrintedNumber, conventions: CountryConventions): Reading[] {
  const prices = [number];
  if (number.value >= MINOR_UNIT_PRICE.min && number.value <= MINOR_UNIT_PRICE.max) {
    const isMinorUnitFormat = number.decimalCount === 1 || number.role === 'price';
    if (isMinorUnitFormat) prices.push(replaceDigits(number, new Big(number.digits).div(100).toFixed()));
  }
  return prices.map((price) => ({
    ...price,
    score: sumEvidence([
      [price.role === 'price', 4],
      [price.role === 'volume', -4],
      [isTypicalPrice(price.value, conventions), 2],
      [price.decimalCount === 3, 1],
      [endsInNineTenths(price), 1],
    ]),
  }));
}

export function isTypicalPrice(price: number, { typicalPrice }: CountryConventions): boolean {
  return price >= typicalPrice.min && price <= typicalPrice.max;
}

/** Most pump prices end in nine tenths of a cent: "3.499". */
export function endsInNineTenths({ digits, decimalCount }: PrintedNumber): boolean {
  return decimalCount === 3 && digits.endsWith('9');
}

export function replaceDigits<Source extends PrintedNumber>(number: Source, digits: string): Source {
  return { ...number, digits, value: Number(digits), decimalCount: digits.split('.')[1]?.length ?? 0 };
}

/** "48.42l" is read as "48.421", and "16.631G" as "16.6316". */
function endsWithMisreadUnit(number: PrintedNumber, conventions: CountryConventions): boolean {
  if (number.decimalCount !== conventions.volumeDecimalCount + 1) return false;
  return conventions.volumeUnit === 'gal' || (number.unit === null && number.digits.endsWith('1'));
}

function restoreUnit(number: PrintedNumber, { volumeUnit }: CountryConventions): PrintedNumber {
  // In litres the evidence is too weak for a label: "1,591" can be a price.
  const isGallonSuffix = volumeUnit === 'gal' && !number.hasCurrency;
  const role = number.role ?? (isGallonSuffix ? 'volume' : null);
  return { ...replaceDigits(number, number.digits.slice(0, -1)), role };
}
