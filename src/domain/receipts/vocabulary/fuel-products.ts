import type { FuelGrade } from '../../fuel/grades';
import { compileKeywords } from '../text/keywords';

const DIESEL_NAMES = `
  diesel, diesl, dsl, ulsd, derv, hvo, hvo100, xtl, biodiesel, eurodiesel, dieselkraftstoff,
  gazole, gasoil, gazoil, gasóleo, gasolio, bludiesel, dizel, eurodizel,
  olej napędowy, gázolaj, motorină, motorin, dyzelinas`;

const UNGRADED_FUEL_NAMES = `
  e-85, ethanol 85, superéthanol, flex fuel, lpg, autogas, gpl, gplc, glp, cng, gnc, gnv, erdgas, metano`;

const PETROL_NAMES = `
  unleaded, unlead, unld, unl, no lead, ulp, u91, regunl, unlreg, ereg, petrol, gasoline, fuelsave, primax,
  ron 95, ron 97, ron 98, benzin, superbenzin, bleifrei, eurosuper, euro 95, euro 98,
  super e5, super e10, super 95, super 98,
  sans plomb, sp 95, sp 98, gasolina, sin plomo, s/plomo, efitec,
  benzina, senza piombo, senza pb, s.piombo, sem chumbo, benzine, bensin, bensiini, blyfri, benzyna, pb 95, pb 98, natural 95`;

/** Pump labels of blends. They also occur as parking bays and in chip data. */
const DIESEL_CODES = 'b7, b10, b20';
const PETROL_CODES = 'e5, e10, e15';

const PREMIUM_NAMES = `
  premium, prem, prm, premunl, unlprem, supunl, unlsup, pulp, supreme, suprm, supr, esup, v-power, ultimate,
  ultra, momentum, vortex, super plus, excellium, maxxmotion, blu super, hi-q`;

const MIDGRADE_NAMES = 'mid grade, mid, midunl, intermédiaire';
const NORTH_AMERICAN_MIDGRADE_NAMES = 'plus, pls, unlplus, eplus, extra, special, silver';
const REGULAR_NAMES = `
  regular, regular ca, regular cr, regulr, reg, rul, bronze, normal, super,
  régulier, ordinaire, essence, magna, nafta, verde, ssp, ${PETROL_CODES}`;

/** Names that mean a motor fuel wherever they stand. */
export const FUEL_NAME = compileKeywords(`${DIESEL_NAMES}, ${UNGRADED_FUEL_NAMES}, ${PETROL_NAMES}, v-power`);

/** Names that mean a motor fuel only beside a pump or a volume: a coffee can be "REGULAR" too. */
const GRADE_NAME = compileKeywords(
  `${PREMIUM_NAMES}, ${MIDGRADE_NAMES}, ${NORTH_AMERICAN_MIDGRADE_NAMES}, ${REGULAR_NAMES}, ${DIESEL_CODES}`,
);

/** Printed before the product's name. */
export const GRADE_LABEL = compileKeywords(
  'grade, octane, product, sorte, produkt, produit, producto, prodotto',
);

/** Words for fuel in general. */
export const FUEL_LABEL = compileKeywords(
  'fuel, gas, kraftstoff, treibstoff, carburant, combustible, carburante',
);

/** Products that sell by volume or have a fuel in their name, and are not motor fuel. */
const NON_FUEL_PRODUCT = compileKeywords(`
  ad blue, def, exhaust fluid, urea, propane, kerosene, paraffin, engine oil, motor oil, screen wash, washer,
  coolant, antifreeze, additive, cleaner, treatment, filter, injector, milk, petrol can, fuel can, gas can,
  motoröl, heizöl, scheibenklar, frostschutz, milch, kanister,
  lave glace, huile, fioul, lait, jerrican, aceite, aditivo, limpiaparabrisas, leche, olio, additivo, lavavetri`);

/** The first match decides, so "DIESEL EXHAUST FLUID" is not a fuel. */
export const PRODUCT_NAMES = [
  { kind: 'non-fuel', pattern: NON_FUEL_PRODUCT },
  { kind: 'fuel', pattern: FUEL_NAME },
  // A register or a registration: "REG# 2", "VAT REG. NO"
  { kind: null, pattern: /\bREG[ .]{0,2}(?:[#:]|NO\b|NUM|\d{3})/ },
  { kind: 'grade', pattern: GRADE_NAME },
] as const;

export type ProductKind = (typeof PRODUCT_NAMES)[number]['kind'];

export const PUMP_LABEL = compileKeywords(`
  pump, pmp, punp, puhp, pump no, dispenser, nozzle, hose,
  säule, säulen, säulennummer, zapfsäule, zapfpunkt, zp,
  pompe, pistolet, surtidor, bomba, dispensario, manguera, pompa, erogatore, pomp, pumpe, dystrybutor, stojan`);

/** "PUMP# 07", "POMPE N° 3" and "PREPAY CA #04", but not the item "BIKE PUMP 12.99" */
export const PUMP_NUMBER = new RegExp(
  `(?:${PUMP_LABEL.source}\\D{0,6}|PRE.?PA[YI]\\D{0,8}# ?)\\d{1,2}(?![.,/]?\\d)`,
);

export const DIESEL = compileKeywords(`${DIESEL_NAMES}, ${DIESEL_CODES}`);
export const UNGRADED_FUEL = compileKeywords(UNGRADED_FUEL_NAMES);

interface PetrolGradeName {
  grade: FuelGrade;
  pattern: RegExp;
  /** Where the name has this meaning. Everywhere if absent. */
  countries?: readonly string[];
}

/** The first match decides, so "PREMIUM UNLEADED" is premium. */
export const PETROL_GRADE_NAMES: readonly PetrolGradeName[] = [
  { grade: 'premium', pattern: compileKeywords(PREMIUM_NAMES) },
  { grade: 'premium', pattern: compileKeywords('super, sup'), countries: ['US', 'CA', 'MX', 'GB', 'IE'] },
  { grade: 'midgrade', pattern: compileKeywords(MIDGRADE_NAMES) },
  { grade: 'midgrade', pattern: compileKeywords(NORTH_AMERICAN_MIDGRADE_NAMES), countries: ['US', 'CA'] },
  { grade: 'regular', pattern: compileKeywords(`${REGULAR_NAMES}, ${PETROL_NAMES}`) },
];
