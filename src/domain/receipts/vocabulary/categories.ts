import { compileKeywords } from '../text/keywords';

const ENTRY = compileKeywords('entry, entered, einfahrt, entrée, entrada, entrata, ingresso');
const EXIT = compileKeywords('exit, exited, ausfahrt, sortie, salida, uscita');

/**
 * A category is recognized by one of its `names`, or else by the most `hints`. Parking wins a tie:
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
      autorimessa, sosta, estacionamento, parkeren, parkeergeld, parkeergarage, parkering, pysäköinti,
      parkimine, parkimis, parkowanie, parkovné, parkování, parkolás, parcare, parkiranje, parkirnina,
      otopark, face up on dash, display this side up`),
    hints: [
      compileKeywords('garage, park, parc, lot, valet, meter, space, bay, stall'),
      compileKeywords('duration, length of stay, parked, elapsed, dauer, durée, duración, estancia, durata'),
      compileKeywords('entry time, time in, entered, arrival, einfahrt, entrée, entrada, ingresso'),
      // "OUT: 05/06/24", "12:40 OUT", "AUSFAHRT 12:40"
      new RegExp(`\\bOUT ?: ?\\d|:\\d\\d OUT\\b|${EXIT.source}[ :]{0,3}\\d\\d?[./:-]\\d`),
    ],
  },
  {
    category: 'toll',
    names: compileKeywords(`
      toll, tolls, tollway, toll road, m6toll, e-zpass, sunpass, fastrak, dart charge, dart crossing, linkt, eflow,
      maut, mautstelle, streckenmaut, vignette, asfinag, péage, télépéage, autoroutes, aprr, sanef, sapn,
      cofiroute, escota, asf, peaje, autopistas, caseta, capufe, plaza de cobro, pedaggio, autostrade,
      casello, esattore, attestato di transito, portagem, portagens, pedágio, tolweg, bompenger,
      broavgift, opłata za przejazd, mýto, útdíj, cestarina, cestnina, putarina, vinjeta, dars`),
    hints: [
      compileKeywords(`
        turnpike, thruway, expressway, motorway, bridge, tunnel, crossing, plaza,
        autobahn, autoroute, pont, viaduc, autopista, túnel, puente, autostrada, traforo, tangenziale`),
      compileKeywords('class, axle, axles, kategorie, klasse, classe, clase, categoría, ejes'),
      // "LANE 6", as opposed to the street in "12 MILL LANE"
      /\b(?:LANE|SPUR|VOIE|CARRIL|VIA|PISTA)[ :#]{0,3}\d/,
      // "ENTRY 71 EXIT 218", as opposed to the address "I-40 EXIT 140"
      new RegExp(`${ENTRY.source}[\\s\\S]{0,60}${EXIT.source}`),
    ],
  },
] as const;

/** Phrases that hold a category's name and are no charge. */
export const FREE_OF_CHARGE = compileKeywords(
  'free, toll free, validation, kostenlos, gratis, gratuit, offert, gratuito',
);
