import { parseReceipt } from '../../../src/domain/receipts/parse-receipt';
import { convertFromLitres, convertFromPricePerLitre } from '../../../src/domain/units';

/** Drops a third decimal of zero, so that a volume in litres reads as it is printed. */
const formatLitres = (volumeL) => volumeL.toFixed(3).replace(/0$/, '');

/** Parses `text` and gives its numbers as strings, in litres and in gallons. */
export function parseFields(text, country, today?) {
  const { amount, volumeL, unitPrice, ...otherFields } = parseReceipt(text, { country, today }).fields;
  return {
    ...otherFields,
    amount: amount && amount.toFixed(2),
    volumeL: volumeL && formatLitres(volumeL),
    volumeGal: volumeL && convertFromLitres(volumeL, 'gal').toFixed(3),
    pricePerLitre: unitPrice && unitPrice.toFixed(3),
    pricePerGallon: unitPrice && convertFromPricePerLitre(unitPrice, 'gal').toFixed(3),
  };
}
