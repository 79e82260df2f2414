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

/** Returns the chain that the leading words of `text` name, as in `BP OIL UK`. */
export function findChain(text: string): string | null {
  let key = '';
  for (const word of text.split(/[\s\-/,]+/)) {
    key += createLabelKey(word);
    const chain = CHAINS_BY_KEY.get(key);
    if (chain) return chain;
  }
  return null;
}

/** Returns a function that gives the same spelling for all variants of a brand, and null for no brand. */
export function createBrandNormalizer(): (brand: string) => string | null {
  const spellingsByKey = new Map<string, string>();

  return (brand) => {
    const key = createLabelKey(brand);
    if (UNBRANDED_KEYS.has(key)) return null;

    const spelling = spellingsByKey.get(key) ?? findChain(brand) ?? convertToTitleCase(normalizeLabel(brand));
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}
