/** Reads the saved feeds with none of the server's code or libraries, as the reference for its answers. */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'papaparse';
import { resolveRealDataPath } from './real-data-path';

const ITALIAN_NON_PETROL_PATTERN = /diesel|gasolio|hvo|gpl|metano|gn[lc]/i;
/** Some Italian stations enter 0.100 for a fuel that they do not sell. */
const PLACEHOLDER_PRICE_LIMIT = 0.2;

function readText(fileName) {
  return gunzipSync(readFileSync(resolveRealDataPath(`station-feeds/${fileName}.gz`))).toString();
}

function readCsv(fileName, delimiter) {
  return parse(readText(fileName), { delimiter, header: true, skipEmptyLines: true }).data;
}

function readItalianCells(fileName) {
  return readText(fileName)
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => line.split('|'));
}

function readFrance() {
  return readCsv('france-prices.csv', ';').map((row) => ({
    id: `france:${row.id}`,
    lat: Number(row.geom.split(',')[0]),
    lng: Number(row.geom.split(',')[1]),
    address: row.Adresse,
    currency: 'EUR',
    prices: {
      regular: Number(row['Prix E10'] || row['Prix SP95']),
      premium: Number(row['Prix SP98']),
      diesel: Number(row['Prix Gazole']),
    },
  }));
}

function readSpain() {
  const parseNumber = (text) => Number(text.replace(',', '.'));
  return JSON.parse(readText('spain.json')).ListaEESSPrecio.map((row) => ({
    id: `spain:${row.IDEESS}`,
    lat: parseNumber(row.Latitud),
    lng: parseNumber(row['Longitud (WGS84)']),
    address: row.Dirección,
    currency: 'EUR',
    prices: {
      regular: parseNumber(row['Precio Gasolina 95 E5']),
      midgrade: parseNumber(row['Precio Gasolina 95 E5 Premium']),
      premium: parseNumber(row['Precio Gasolina 98 E5']),
      diesel: parseNumber(row['Precio Gasoleo A']),
    },
  }));
}

function readItaly() {
  const offersById = {};
  for (const [id, fuel, price, isSelf] of readItalianCells('italy-prices.csv')) {
    (offersById[id] ??= []).push({ fuel, price: Number(price), isSelf: isSelf === '1' });
  }

  function findPrice(id, isFuel, minPrice = 0) {
    const offers = (offersById[id] ?? []).filter(
      ({ fuel, price }) => isFuel(fuel) && price > PLACEHOLDER_PRICE_LIMIT && price >= minPrice,
    );
    const selfServiceOffers = offers.filter(({ isSelf }) => isSelf);
    const prices = (selfServiceOffers.length > 0 ? selfServiceOffers : offers).map(({ price }) => price);
    return prices.length > 0 ? Math.min(...prices) : 0;
  }

  const findRegularPrice = (id) => findPrice(id, (fuel) => fuel === 'Benzina');

  return readItalianCells('italy-stations.csv').map((cells) => ({
    id: `italy:${cells[0]}`,
    lat: Number(cells.at(-2)),
    lng: Number(cells.at(-1)),
    address: cells.at(-5),
    currency: 'EUR',
    prices: {
      regular: findRegularPrice(cells[0]),
      premium: findPrice(
        cells[0],
        (fuel) => fuel !== 'Benzina' && !ITALIAN_NON_PETROL_PATTERN.test(fuel),
        findRegularPrice(cells[0]) * 0.75,
      ),
      diesel: findPrice(cells[0], (fuel) => fuel === 'Gasolio'),
    },
  }));
}

function readUk() {
  const readPounds = (row, fuel) => Number(`${row[`forecourts.fuel_price.${fuel}`] || 0}e-2`);
  return readCsv('uk-stations.csv', ',')
    .filter(
      (row) =>
        row['forecourts.temporary_closure'] !== 'true' && row['forecourts.permanent_closure'] !== 'true',
    )
    .map((row) => ({
      id: `uk:${row['forecourts.node_id']}`,
      lat: Number(row['forecourts.location.latitude']),
      lng: Number(row['forecourts.location.longitude']),
      address: row['forecourts.location.address_line_1'],
      currency: 'GBP',
      prices: {
        regular: readPounds(row, 'E10'),
        premium: readPounds(row, 'E5'),
        diesel: readPounds(row, 'B7S'),
      },
    }));
}

/** The open stations that have a position in Europe or the Canary Islands. A missing price is 0. */
export function readSavedStations() {
  return [...readFrance(), ...readSpain(), ...readItaly(), ...readUk()].filter(({ lat }) => lat > 27);
}
