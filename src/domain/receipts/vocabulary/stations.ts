import { compileKeywords, splitList } from '../text/keywords';

/** Spelled as the form shows them. A name comes before any shorter name that it contains. */
const DISTINCT_BRAND_NAMES = `
  Shell, BP, Esso, ExxonMobil, Exxon, Mobil, Chevron, Texaco, TotalEnergies, Total Access, Circle K, 7-Eleven,
  Costco, Caltex, Avia, Tamoil, Q8, Lukoil,
  Amoco, Arco, Buc-ee's, Casey's, Cenex, Citgo, Conoco, Cumberland Farms, Flying J, Fred Meyer, GetGo, Hy-Vee,
  Kroger, Kum & Go, Kwik Trip, Kwik Star, Kwik Fill, Mapco, Maverik, Meijer, Murphy USA, Murphy Express,
  Phillips 66, QuikTrip, QuickChek, RaceTrac, Royal Farms, Safeway, Sam's Club, Sheetz, Sinclair, Speedway,
  Sunoco, Tesoro, Thorntons, TravelCenters, Valero, Walmart, Wawa,
  Petro-Canada, Ultramar, Couche-Tard, Canadian Tire, Harnois, Fas Gas,
  Tesco, Sainsbury's, Asda, Morrisons, Applegreen, Maxol, Murco, Certa,
  Ampol, Coles Express, Reddy Express, Woolworths, United Petroleum, Z Energy,
  Aral, Agip, OMV, Orlen, Freie Tankstelle, Raiffeisen, Turmöl, Migrol, Agrola, Coop Pronto, Socar,
  Carrefour, E.Leclerc, Intermarché, Auchan, Super U, Hyper U, Station U, Dyneff,
  Repsol, Cepsa, Moeve, Galp, Petronor, Campsa, Ballenoil, Plenoil, Plenergy, Petroprix, Alcampo, bonÀrea,
  Enilive, Eni, TotalErg, Oxxo Gas, Petro Seven, G500, Pemex,
  Petronas, Petron, BHPetrol, Engen, Sasol, Neste`;

const AMBIGUOUS_BRAND_NAMES = `
  Total, Gulf, Jet, Marathon, Pilot, Love's, Holiday, Hess, Irving, Husky, Pioneer, Co-op, H-E-B, QT, Liberty,
  Puma, star, HEM, bft, Westfalen, Avanti, Leclerc, Casino, Elan, IP, INA, MOL`;

function compileBrands(list: string) {
  return { names: splitList(list), anyBrand: compileKeywords(list) };
}

/** Recognized anywhere on a receipt. */
export const DISTINCT_BRANDS = compileBrands(DISTINCT_BRAND_NAMES);

/** Also everyday words or places, so recognized only in the header of a fuel receipt. */
export const AMBIGUOUS_BRANDS = compileBrands(AMBIGUOUS_BRAND_NAMES);

/** Printed before the merchant's name, on the same row or above it. */
export const GREETING = compileKeywords(`
  welcome, welcome to, thank you, thank you for, thanks, thanks for, you for, shopping, shopping at, choosing,
  visiting, come again, willkommen, willkommen bei, bienvenue, bienvenue chez, bienvenue à,
  bienvenido, bienvenidos, bienvenido a, bienvenidos a, benvenuti, benvenuti da, benvenuto`);

/** Words of header rows that are not the merchant's name. */
export const DOCUMENT_WORD = compileKeywords(`
  receipt, invoice, copy, duplicate, original, order, number, customer, account, approved, date, time, your,
  self, lane, beleg, kundenbeleg, quittung, rechnung, ticket, reçu, facture, client, relevé, factura,
  recibo, cliente, documento, scontrino, ricevuta`);

export const STREET_WORD = compileKeywords(`
  street, st, road, rd, avenue, ave, av, blvd, boulevard, drive, dr, highway, hwy, freeway, fwy, pkwy,
  straße, str, rue, route, calle, avda, avenida, ctra, carretera, via, viale, corso, piazza`);

export const STATION_WORD = compileKeywords(`
  service station, filling station, petrol station, gas station, truck stop, forecourt, tankstelle, autohof,
  station service, estación de servicio, gasolinera, stazione di servizio, distributore, carburanti`);
