import Big from 'big.js';

/** How a field reads one separator that is followed by exactly three digits, as in `1,234` or `1.234`. */
export type ThreeDigitRule = 'decimals' | 'thousands' | 'ambiguous';

type DecimalInput = { kind: 'parsed'; value: Big } | { kind: 'ambiguous' } | { kind: 'invalid' };

/** `$ 1.50`, `1,50 €` */
const SURROUNDING_SYMBOLS = /^[\s$€£¥₹]+|[\s$€£¥₹]+$/g;
/** `1, 50` */
const SPACED_SEPARATOR = /\s?([.,])\s?/g;
/** `1,234`, `12.345` */
const ONE_THREE_DIGIT_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `12`, `1,5`, `.5`, `12.` */
const UNGROUPED_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** `1,234.50`, `1.234.567`, `1 234,5`, `1'234`. Captures the integer part, its separator and the fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const MAX_INPUT_LENGTH = 32;

/** 0 to 9 as the Arabic, Persian, Devanagari, Bengali and full-width keypads type them. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯０１２３４５６７８９';
/** The decimal and thousands separators of the Arabic and full-width keypads. */
const NATIVE_SEPARATORS: Record<string, string> = {
  '\u066B': '.',
  '\u066C': ',',
  '\uFF0E': '.',
  '\uFF0C': ',',
};

function toAsciiCharacter(character: string): string {
  const digitIndex = NATIVE_DIGITS.indexOf(character);
  return digitIndex === -1 ? (NATIVE_SEPARATORS[character] ?? character) : String(digitIndex % 10);
}

function toParsedInput(integerPart: string, fractionDigits = ''): DecimalInput {
  return { kind: 'parsed', value: new Big(`0${integerPart.replace(/\D/g, '')}.${fractionDigits}0`) };
}

/** Parses a non-negative number as typed on a phone, whose keypad gives a decimal comma or a decimal point. */
export function parseDecimalInput(input: string, threeDigitRule: ThreeDigitRule): DecimalInput {
  if (input.length > MAX_INPUT_LENGTH) return { kind: 'invalid' };
  const asciiInput = Array.from(input, toAsciiCharacter).join('');
  const text = asciiInput.replace(SURROUNDING_SYMBOLS, '').replace(SPACED_SEPARATOR, '$1');

  if (ONE_THREE_DIGIT_GROUP.test(text) && threeDigitRule !== 'decimals') {
    return threeDigitRule === 'thousands' ? toParsedInput(text) : { kind: 'ambiguous' };
  }
  if (UNGROUPED_NUMBER.test(text)) {
    const [integerPart = '', fractionDigits] = text.split(/[.,]/);
    return toParsedInput(integerPart, fractionDigits);
  }
  const [, integerPart, , fractionDigits] = GROUPED_NUMBER.exec(text) ?? [];
  return integerPart ? toParsedInput(integerPart, fractionDigits) : { kind: 'invalid' };
}
