import { normalizeForSearch } from '../../src/domain/text-search';
import { KNOWN_MODELS, MODEL_PATTERNS } from './known-models';

interface ModelName {
  model: string;
  /** The rest of the source's name, such as a body style, which belongs to the trim. */
  variant: string;
}

/** Removes the leading words of `text` if they spell `prefix`, in any case, spacing and punctuation. */
export function removeLeadingWords(text: string, prefix: string): string {
  const words = text.split(' ');
  const prefixKey = normalizeForSearch(prefix);
  let leadingKey = '';
  for (const [index, word] of words.entries()) {
    leadingKey += normalizeForSearch(word);
    if (leadingKey === prefixKey) return words.slice(index + 1).join(' ');
    if (!prefixKey.startsWith(leadingKey)) break;
  }
  return text;
}

/** Splits "Golf Estate" into the model and its variant. The model is the first word unless a rule says otherwise. */
export function splitModelName(make: string, sourceName: string): ModelName {
  const name = sourceName.replace(/^(all[ -])?new /i, '');

  for (const [pattern, replacement] of MODEL_PATTERNS[make] ?? []) {
    if (!pattern.test(name)) continue;
    const [model = '', variant = ''] = name.replace(pattern, `${replacement}\n`).split('\n');
    return { model, variant: variant.replace(/^[ -]+/, '') };
  }

  const [firstWord = ''] = name.split(' ');
  const [model = firstWord] = (KNOWN_MODELS[make] ?? [])
    .filter((knownModel) => removeLeadingWords(name, knownModel) !== name)
    .sort((first, second) => second.length - first.length);
  return { model, variant: removeLeadingWords(name, model) };
}
