import { compileKeywords, foldText, splitList } from '../text/keywords';

/** The folded names of each month, January first. */
export const MONTH_NAMES = [
  'jan, january, januar, jänner, janv, janvier, ene, enero, gen, gennaio',
  'feb, february, februar, fév, févr, février, febrero, febbraio',
  'mar, march, märz, mrz, mars, marzo',
  'apr, april, avr, avril, abr, abril, aprile',
  'may, mai, mayo, mag, maggio',
  'jun, june, juni, juin, junio, giu, giugno',
  'jul, july, juli, juil, juillet, julio, lug, luglio',
  'aug, august, aoû, août, ago, agosto',
  'sep, sept, september, septembre, septiembre, set, settembre',
  'oct, october, okt, oktober, octobre, octubre, ott, ottobre',
  'nov, november, novembre, noviembre',
  'dec, december, dez, dezember, décembre, dic, diciembre, dicembre',
].map((names) => splitList(foldText(names)));

export const DATE_LABEL = compileKeywords('date, paid, datum, bezahlt, le, fecha, data');

/** Labels of dates that belong to a card, an offer or a permit. */
export const VALIDITY_LABEL = compileKeywords(`
  exp, expiry, expire, expires, expiring, expiration, valid, until, thru, ends, before, since, effective,
  use by, redeem by, return by,
  gültig, bis, ablauf, verfall, verfallen, valable, validité, jusqu'au, expirent, avant,
  válido, hasta, caduca, caducan, caducidad, vence, vigencia, scadenza, scade, scadono, fino al, entro`);
