import Big from 'big.js';

export const UNIT_SYSTEMS = ['metric', 'us', 'uk'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** `gal` is the US gallon. */
export type VolumeUnit = 'L' | 'gal';
export type ConsumptionUnit = 'l-per-100-km' | 'us-mpg' | 'uk-mpg';

export interface Units {
  distance: DistanceUnit;
  volume: VolumeUnit;
  consumption: ConsumptionUnit;
}

export const UNITS: Record<UnitSystem, Units> = {
  metric: { distance: 'km', volume: 'L', consumption: 'l-per-100-km' },
  us: { distance: 'mi', volume: 'gal', consumption: 'us-mpg' },
  uk: { distance: 'mi', volume: 'L', consumption: 'uk-mpg' },
};

const KM_PER_MILE = new Big('1.609344');
const LITRES_PER_US_GALLON = new Big('3.785411784');
const LITRES_PER_UK_GALLON = new Big('4.54609');

/** The constant product of a consumption in mpg and the same consumption in L/100 km. */
const MPG_TIMES_L_PER_100 = {
  'us-mpg': LITRES_PER_US_GALLON.times(100).div(KM_PER_MILE),
  'uk-mpg': LITRES_PER_UK_GALLON.times(100).div(KM_PER_MILE),
};

export function convertToKm(distance: Big, unit: DistanceUnit): Big {
  return unit === 'km' ? distance : distance.times(KM_PER_MILE);
}

export function convertFromKm(distanceKm: Big, unit: DistanceUnit): Big {
  return unit === 'km' ? distanceKm : distanceKm.div(KM_PER_MILE);
}

export function convertToLitres(volume: Big, unit: VolumeUnit): Big {
  return unit === 'L' ? volume : volume.times(LITRES_PER_US_GALLON);
}

export function convertFromLitres(volumeL: Big, unit: VolumeUnit): Big {
  return unit === 'L' ? volumeL : volumeL.div(LITRES_PER_US_GALLON);
}

export function convertToPricePerLitre(unitPrice: Big, unit: VolumeUnit): Big {
  return unit === 'L' ? unitPrice : unitPrice.div(LITRES_PER_US_GALLON);
}

export function convertFromPricePerLitre(pricePerLitre: Big, unit: VolumeUnit): Big {
  return unit === 'L' ? pricePerLitre : pricePerLitre.times(LITRES_PER_US_GALLON);
}

/** Converts L/100 km to `unit` or back, as the conversion is its own inverse. `consumption` must not be 0. */
export function convertConsumption(consumption: Big, unit: ConsumptionUnit): Big {
  return unit === 'l-per-100-km' ? consumption : MPG_TIMES_L_PER_100[unit].div(consumption);
}
