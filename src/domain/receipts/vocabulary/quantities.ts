import { compileKeywords } from '../text/keywords';

const LITRE_NAMES = 'l, lt, lts, ltr, ltrs, lit, litre, litres, liter, liters, litro, litros, litri';
const GALLON_NAMES = 'g, gal, 6al, ga1, gai, gals, gl, gallon, gallons, galon, galones';

export const LITRE_UNIT = compileKeywords(LITRE_NAMES);
export const GALLON_UNIT = compileKeywords(`${GALLON_NAMES}, ppg`);
export const VOLUME_UNIT = compileKeywords(`${LITRE_NAMES}, ${GALLON_NAMES}`);

export const VOLUME_LABEL = compileKeywords(`${LITRE_NAMES}, ${GALLON_NAMES},
  volume, vol, quantity, qty, menge, abgabe, quantité, qté, volumen, cantidad, cant, quantità, q.tà, erogato,
  quantidade, qtd, volym, ilość, množství, količina`);

export const PRICE_LABEL = compileKeywords(`
  price, unit price, ppg, ppl, ppu, cpl, rate,
  preis, einzelpreis, literpreis, grundpreis,
  prix, prix unit, prix unitaire, p.u,
  precio, precio unitario, p.unit, pvp,
  prezzo, prezzo unitario, prezzo unit, pr.unit,
  preço, prijs, pris, cena, cijena`);

export const AMOUNT_LABEL = compileKeywords(
  'total, amount, amt, value, sale, betrag, summe, gesamt, montant, importe, monto, importo, totale',
);

const CURRENCY_CODE = compileKeywords(
  'eur, euro, euros, usd, cad, aud, nzd, gbp, chf, fr, mxn, rm, php, zar, kr, kn, kuna, pln, czk',
);

/** "€", "EUR" */
export const CURRENCY = new RegExp(`(?:[$€£₱]|${CURRENCY_CODE.source})`);

/** Units of numbers that are neither money nor a volume of fuel. */
export const UNRELATED_UNIT = compileKeywords('kg, lb, lbs, oz, ml, cl, km, kwh, mpg, pts, hrs, uhr, am, pm');
