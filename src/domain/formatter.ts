import Big from 'big.js';
import { MS_PER_MINUTE, type CalendarDate } from './calendar-date';
import { GRADE_LABELS, type FuelGrade, type FuelType } from './fuel/grades';
import { MONEY_DECIMAL_PLACES, UNIT_PRICE_DECIMAL_PLACES, type Money } from './money';
import type { RegionSettings } from './settings';
import {
  convertConsumption,
  convertFromKm,
  convertFromLitres,
  convertFromPricePerLitre,
  UNITS,
} from './units';

/** Shown in place of a figure that is not known. */
export const MISSING_VALUE = '–';

const COUNTRIES_THAT_SAY_GAS = ['US', 'CA', 'PR'];

interface FormatterOptions extends RegionSettings {
  /** The device's BCP 47 language tag, which selects the separators and the date order. */
  languageTag: string;
  getUtcOffsetMinutes: (epochMs: number) => number;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats stored values (km, litres, price per litre) in the user's units. */
export function createFormatter(options: FormatterOptions) {
  const { languageTag, currency: homeCurrency } = options;
  const units = UNITS[options.units];
  const consumptionLabel = units.consumption === 'l-per-100-km' ? 'L/100 km' : 'mpg';
  const petrolLabel = COUNTRIES_THAT_SAY_GAS.includes(options.country) ? 'Gas' : 'Petrol';

  // The app's text is English, so month names are too.
  const dateLanguageTag = languageTag.startsWith('en') ? languageTag : 'en-GB';
  const createDateFormat = (fields: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(dateLanguageTag, { ...fields, timeZone: 'UTC' });
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortDateFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const weekdayDateFormat = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const monthFormat = createDateFormat({ month: 'long', year: 'numeric' });
  const timeFormat = createDateFormat({ hour: 'numeric', minute: '2-digit' });

  // Constructing an Intl.NumberFormat costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: Big, decimalPlaces: number, currency?: string): string {
    const cacheKey = `${decimalPlaces}${currency ?? ''}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: decimalPlaces,
        maximumFractionDigits: decimalPlaces,
      });
    numberFormats.set(cacheKey, numberFormat);
    // big.js rounds exactly, unlike a float. Adding 0 turns −0 into 0.
    return numberFormat.format(value.round(decimalPlaces).toNumber() + 0);
  }

  const formatMoney = (amount: Big, currency = homeCurrency, decimalPlaces = MONEY_DECIMAL_PLACES) =>
    formatNumber(amount, decimalPlaces, currency);

  return {
    units,
    currency: homeCurrency,
    consumptionLabel,
    volumeName: units.volume === 'gal' ? 'gallon' : 'litre',

    formatNumber,
    formatMoney,
    /** One amount per currency, such as `€12.00 + £3.50`. */
    formatTotals: (totals: readonly Money[]) =>
      totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ') ||
      formatMoney(new Big(0)),
    formatUnitPrice: (pricePerLitre: Big, currency = homeCurrency) => {
      const unitPrice = convertFromPricePerLitre(pricePerLitre, units.volume);
      return `${formatNumber(unitPrice, UNIT_PRICE_DECIMAL_PLACES, currency)}/${units.volume}`;
    },
    formatDistance: (distanceKm: Big) =>
      `${formatNumber(convertFromKm(distanceKm, units.distance), 1)} ${units.distance}`,
    formatVolume: (volumeL: Big) =>
      `${formatNumber(convertFromLitres(volumeL, units.volume), 2)} ${units.volume}`,
    /** Burning no fuel has no value in mpg. */
    formatConsumption: (lPer100: Big) =>
      lPer100.eq(0) && units.consumption !== 'l-per-100-km'
        ? MISSING_VALUE
        : `${formatNumber(convertConsumption(lPer100, units.consumption), 1)} ${consumptionLabel}`,
    formatCo2: (co2Kg: Big) => `${formatNumber(co2Kg, 2)} kg`,
    formatPercent: (percent: Big | null) => (percent ? `${formatNumber(percent, 0)}%` : MISSING_VALUE),
    formatDuration,

    formatDate: (date: CalendarDate) => dateFormat.format(Date.parse(date)),
    formatShortDate: (date: CalendarDate) => shortDateFormat.format(Date.parse(date)),
    formatWeekdayDate: (date: CalendarDate) => weekdayDateFormat.format(Date.parse(date)),
    formatMonth: (date: CalendarDate) => monthFormat.format(Date.parse(date)),
    formatTime: (epochMs: number) =>
      timeFormat.format(epochMs + options.getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE),

    /** `Regular gas`, `Premium petrol`, `Diesel` */
    formatFuel: (grade: FuelGrade) =>
      grade === 'diesel' ? GRADE_LABELS.diesel : `${GRADE_LABELS[grade]} ${petrolLabel.toLowerCase()}`,
    formatFuelType: (fuelType: FuelType) => (fuelType === 'diesel' ? 'Diesel' : petrolLabel),
  };
}

function formatDuration(durationSeconds: number): string {
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
