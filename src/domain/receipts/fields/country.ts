import { rankByScore } from '../ranking';
import type { ParsedRow } from '../text/parsed-rows';
import {
  CONVENTIONS_BY_COUNTRY,
  COUNTRY_EVIDENCE,
  type CountryConventions,
  DEFAULT_CONVENTIONS,
} from '../vocabulary/countries';

const HOME_COUNTRY_WEIGHT = 1;

/** Returns the conventions of the country that printed the receipt. `homeCountry` wins a tie. */
export function detectConventions(rows: readonly ParsedRow[], homeCountry: string): CountryConventions {
  const text = rows.map((row) => row.text).join('\n');
  const scores = new Map([[homeCountry, HOME_COUNTRY_WEIGHT]]);
  for (const { countries, weight } of COUNTRY_EVIDENCE.filter(({ pattern }) => pattern.test(text))) {
    for (const country of countries) scores.set(country, (scores.get(country) ?? 0) + weight);
  }
  const [country = homeCountry] = rankByScore([...scores.keys()], (code) => scores.get(code) ?? 0);
  return { ...DEFAULT_CONVENTIONS, ...CONVENTIONS_BY_COUNTRY[country], country };
}
