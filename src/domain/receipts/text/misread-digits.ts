/** The digit that was printed where text recognition read another character. */
const DIGIT_BY_MISREADING: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  '@': '0',
  I: '1',
  L: '1',
  '|': '1',
  ']': '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

/** Without "@", which separates a quantity from its price. */
const DECIMAL_DIGIT = '[\\dODQIL|\\]ZSGB]';
const DATE_DIGIT = `(?:${DECIMAL_DIGIT}|@)`;

/** "5O", "I2" or a lone "L". Other letters before a number are units or currency signs. */
const WHOLE_PART = `(?:\\d|(?<![A-Z])[OIZ])${DECIMAL_DIGIT}{0,3}|(?<![A-Z])[L|\\]]`;
/** "O5", "5O" or "5S". Other letters after a number are units or tax codes. */
const FRACTION_PART = `${DECIMAL_DIGIT}[DQZSB](?![A-Z\\d])|${DECIMAL_DIGIT}{0,3}(?:\\d|O(?![A-Z]))`;
/** "5O.0O", but not two numbers that are joined by a unit: "21,94L2,279". */
const DECIMAL_NUMBER = new RegExp(`(?<!\\d[.,]?)(?:${WHOLE_PART})[.,-](?:${FRACTION_PART})(?![.,]?\\d)`, 'g');

/** "O5/I2/2O24", "5/I2/24", "2O24-O5-I2" */
const NUMERIC_DATE = new RegExp(
  `(?<![A-Z\\d])${DATE_DIGIT}{1,4}([./-])${DATE_DIGIT}{1,2}\\1${DATE_DIGIT}{2,4}(?![A-Z\\d])`,
  'g',
);

/** "83/14/2824" */
const DATE_WITH_FULL_YEAR = /\b\d\d?([./])\d\d?\1(?:20|28)\d\d\b/g;
/** No day or month starts with 8 and no year with 28, so that 8 is a slashed zero. */
const SLASHED_ZERO = /\b8(?=\d\b)|8(?=\d\d$)/g;

/** Replaces the characters in the numbers and dates of folded `text` that stand for digits. */
export function restoreMisreadDigits(text: string): string {
  return text
    .replace(NUMERIC_DATE, replaceMisreadings)
    .replace(DATE_WITH_FULL_YEAR, (date) => date.replace(SLASHED_ZERO, '0'))
    .replace(DECIMAL_NUMBER, replaceMisreadings);
}

function replaceMisreadings(token: string): string {
  return token.replace(/\D/g, (character) => DIGIT_BY_MISREADING[character] ?? character);
}
