import { compileKeywords } from '../text/keywords';

/**
 * A category is recognized by one of its `names`, or by two of its `hints`. The first match decides:
 * a car park can stand on a turnpike, whereas a toll receipt does not mention parking.
 */
export const ROAD_CHARGE_CATEGORIES = [
  {
    category: 'parking',
    names: compileKeywords(`
      parking, car park, parkade, pay and display, pay & display, ncp, ringgo, paybyphone, parkmobile, impark,
      q-park, apcoa, easypark, parkhaus, parkplatz, parkschein, parkticket, parkgebühr, parkgebühren,
      parkentgelt, parkdauer, parkzeit, parkgarage, tiefgarage, contipark, stationnement, horodateur, effia,
      aparcamiento, aparcamientos, estacionamiento, parquímetro, parcheggio, parcheggi, parcometro,
      autorimessa, sosta`),
    hints: [
      compileKeywords('garage, park, parc, lot, valet, meter, space, bay, stall'),
      compileKeywords('duration, length of stay, parked, elapsed, dauer, durée, duración, estancia, durata'),
      compileKeywords('entry time, time in, entered, arrival, einfahrt, entrée, entrada, ingresso'),
      // "OUT: 05/06/24"
      /\bOUT ?: ?\d/,
    ],
  },
  {
    category: 'toll',
    names: compileKeywords(`
      toll, tolls, tollway, toll road, m6toll, e-zpass, sunpass, fastrak, dart charge, linkt, eflow,
      maut, mautstelle, streckenmaut, vignette, asfinag, péage, télépéage, autoroutes, aprr, sanef, sapn,
      cofiroute, escota, asf, peaje, autopistas, caseta, capufe, plaza de cobro, pedaggio, autostrade,
      casello, esattore, attestato di transito, portagem, cestarina, cestnina, dars, mýto, bompenger`),
    hints: [
      compileKeywords(`
        turnpike, thruway, expressway, motorway, bridge, tunnel, crossing, plaza,
        autobahn, autoroute, pont, viaduc, autopista, túnel, puente, autostrada, traforo, tangenziale`),
      compileKeywords('class, axle, axles, kategorie, klasse, classe, clase, categoría, ejes'),
      // "LANE 6", as opposed to the street in "12 MILL LANE"
      /\b(?:LANE|SPUR|VOIE|CARRIL|VIA|PISTA)[ :#]{0,3}\d/,
    ],
  },
] as const;

/** Phrases that hold a category's name and are no charge. */
export const FREE_OF_CHARGE = compileKeywords(
  'free, toll free, validation, kostenlos, gratis, gratuit, offert, gratuito',
);
