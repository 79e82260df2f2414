import countries from './countries.json';
import type { RegionSettings } from './settings';
import type { UnitSystem } from './units';

export interface DeviceLocale {
  /** BCP 47. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  country: string | null;
}

/** ISO 3166-1 codes with English names and ISO 4217 currencies. Hermes has no `Intl.DisplayNames`. */
export const COUNTRIES: readonly { code: string; name: string; currency: string; currencyName: string }[] =
  countries;

const NON_METRIC_UNITS: Record<string, UnitSystem> = { US: 'us', GB: 'uk', GG: 'uk', IM: 'uk', JE: 'uk' };

const UNKNOWN_REGION_DEFAULTS: RegionSettings = { country: 'US', currency: 'USD', units: 'us' };

export function getRegionDefaults(countryCode: string | null): RegionSettings {
  const country = COUNTRIES.find(({ code }) => code === countryCode);
  if (!country) return UNKNOWN_REGION_DEFAULTS;
  return {
    country: country.code,
    currency: country.currency,
    units: NON_METRIC_UNITS[country.code] ?? 'metric',
  };
}
