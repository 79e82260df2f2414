import Big from 'big.js';

export const PRICE_TIME = Date.parse('2026-03-18T09:00:00Z');

/** A station that sells regular petrol only, or nothing if `price` is null. */
export function buildNearbyStation({
  id = 'station',
  distanceKm = 1,
  price = '1.5',
  currency = 'EUR',
  updatedAt = PRICE_TIME,
  brand = null,
} = {}) {
  const prices =
    price === null ? [] : [{ grade: 'regular', pricePerLitre: new Big(price), currency, updatedAt }];
  return { id, name: id, brand, address: null, location: { lat: 42.51, lng: 1.53 }, distanceKm, prices };
}
