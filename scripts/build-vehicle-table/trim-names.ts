export function joinTrimParts(parts: string[]): string {
  return parts.filter((part) => part !== '').join(', ');
}

/** `engineType` is a word such as "diesel" or "hybrid", or empty. */
export function describeEngine(displacementL: number | null, engineType: string): string {
  return `${displacementL === null ? '' : `${displacementL.toFixed(1)} L`} ${engineType}`.trim();
}

/** Describes a transmission code of any list, such as "Automatic (S6)", "AV7", "M5" or "6MT". */
export function describeTransmission(code: string): string {
  if (/^(N\/A)?$/.test(code)) return '';
  if (/\bAV|CVT|variable|^Multi ?(drive?|stage)/i.test(code)) return 'CVT';

  const type = /manual|^Q?M\d|^\d?MT(?!A)|iMT/i.test(code) ? 'manual' : 'automatic';
  const gearCount = /10|[3-9]/.exec(code)?.[0];
  return gearCount ? `${gearCount}-speed ${type}` : type;
}
