import ALIASES_BY_CHAIN from './chains.json';
import { convertToTitleCase, createLabelKey, normalizeLabel } from './labels';

const CHAINS_BY_KEY = new Map(
  Object.entries(ALIASES_BY_CHAIN).flatMap(([chain, aliases]) =>
    [chain, ...aliases].map((spelling) => [createLabelKey(spelling), chain] as const),
  ),
);

/** How the sources say that a station has no brand. */
const UNBRANDED_KEYS = new Set(
  [
    '',
    'Independent',
    'Independant',
    'Unbranded',
    'None',
    'N/A',
    'Pompe Bianche',
    'Sin rótulo',
    'No tiene',
    'Libre',
    'Blanca',
  ].map(createLabelKey),
);

/** Chain names that also start unrelated ones, such as the Spanish `Coop. San Isidro`. */
const AMBIGUOUS_CHAIN_KEYS = ['coop', 'u'];

const LEGAL_FORM_PATTERN = /[ ,]+(ltd|limited|s\.?l\.?u?|s\.?a|s\.?r\.?l)\.?$/i;

/** Returns the chain that the leading words of `text` name, as in `BP OIL UK`. */
export function findChain(text: string): string | null {
  let key = '';
  for (const word of text.split(/[\s\-/,;]+/)) {
    key += createLabelKey(word);
    if (CHAINS_BY_KEY.has(key) && !AMBIGUOUS_CHAIN_KEYS.includes(key)) break;
  }
  return CHAINS_BY_KEY.get(key) ?? null;
}

/** Returns a function that gives the same spelling for all variants of a brand, and null for no brand. */
export function createBrandNormalizer(): (text: string) => string | null {
  const spellingsByKey = new Map<string, string>();

  return (text) => {
    const brand = normalizeLabel(text).replace(LEGAL_FORM_PATTERN, '');
    const key = createLabelKey(brand);
    if (UNBRANDED_KEYS.has(key)) return null;

    const spelling = spellingsByKey.get(key) ?? findChain(brand) ?? convertToTitleCase(brand);
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}
