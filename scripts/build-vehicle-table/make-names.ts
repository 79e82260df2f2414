import { normalizeForSearch } from '../../src/domain/text-search';

/** Makes whose name is not the title case of the source's spelling, by normalized source spelling. */
const MAKE_NAMES: Record<string, string> = {
  astonmartinlagonda: 'Aston Martin',
  bentleymotors: 'Bentley',
  bmw: 'BMW',
  cheryukltd: 'Chery',
  chryslerjeep: 'Jeep',
  citroen: 'Citroën',
  corvette: 'Chevrolet',
  ds: 'DS',
  gmc: 'GMC',
  gwm: 'GWM',
  ineosautomotive: 'Ineos',
  ineosautomotiveltd: 'Ineos',
  jaguarcars: 'Jaguar',
  kgmukmotorsltd: 'KGM',
  lti: 'London Taxi Company',
  mclaren: 'McLaren',
  mclarenautomotive: 'McLaren',
  mgmotorsuk: 'MG',
  mini: 'MINI',
  mobilityventuresllc: 'Mobility Ventures',
  morganmotorcompany: 'Morgan',
  rollsroyce: 'Rolls-Royce',
  rufautomobile: 'RUF',
  seat: 'SEAT',
  skoda: 'Škoda',
  srt: 'SRT',
  ssangyong: 'SsangYong',
  sti: 'STI',
  // The UK list also serves the rest of Europe, where the same cars are sold as Opel.
  vauxhall: 'Vauxhall/Opel',
  volkswagencv: 'Volkswagen',
  vpg: 'VPG',
};

/** Returns the one spelling of a make that all lists and editions use. */
export function normalizeMake(sourceName: string): string {
  const titleCase = sourceName.toLowerCase().replace(/(?<=^|[ -])\p{L}/gu, (letter) => letter.toUpperCase());
  return MAKE_NAMES[normalizeForSearch(sourceName)] ?? titleCase;
}
