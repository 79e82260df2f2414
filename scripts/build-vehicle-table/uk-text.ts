const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*`;
const DATE = String.raw`(?:${MONTH} (?:20)?\d\d|(?:0?\d|1[0-2])/(?:20)?\d\d|20(?:0[7-9]|[12]\d))\b`;

const MODEL_YEAR_PATTERNS = [
  /\b(pre-|from )?MY ?\d[\d.¼½¾]*( on(wards)?\b)?/gi,
  /\b(from )?(\d\d(\.\d+)?|20\d\d[\d./]* ?)MY\b( on\b)?/gi,
  /\b(euro ?[4-6][a-d]?(-temp)?|EU[56]\w*|WLTP)\b/gi,
];

/** What the Model column holds besides the model and its body style. */
const MODEL_NOISE_PATTERNS = [
  /\(.*?\)|^(all[ -])?new /gi,
  ...MODEL_YEAR_PATTERNS,
  // A year at the start is a model, as in Peugeot 2008.
  new RegExp(String.raw`(?<=\S.*)\b(model year|from|post|pre|${MONTH} 20\d\d|20\d\d[A-C]?)\b.*`, 'gi'),
  /\b(face[ -]?lift|new range|all versions|HT11 major|0\d|16(?= 5 door))\b/gi,
];

/** BMW and MINI chassis codes, such as "E81/E82" and "R56". */
const CHASSIS_CODE_PATTERN = /(?<= )(s\/xDrive )?[EFGR]\d\d(\/[EFG]\d\d)*\b/g;

const WHEEL_DIAMETER = String.raw`(?<![\d.])(?:1[3-9]|2[0-3])`;
const WHEEL_NOUN = String.raw`${WHEEL_DIAMETER}(?: ?(?:"|''|-?inch(?:es)?\b)|in\b)|\b(?:wheels?(?![ -](?:base|drive))|tyres?|alloys?|rims?)\b`;
const WHEEL_MODIFIER = [
  String.raw`\b\d{3}/\d{2,3}(?: ?Z?R ?\d\d)?\b|\b\d\d5(?= tyre)|\bR\d\d\b|\bx [\d.]+J\b|\bRR [\d.]+|${WHEEL_DIAMETER}\b`,
  String.raw`\b(?:front|rear|all-around|sizes?|only|upgrade|spare|steel|run-?flats?)\b`,
].join('|');
const WHEEL_ADJECTIVE = String.raw`\b(?:fitted|up to|all|optional|standard|std|(?:non-)?eco|energy sav\w+|low|rolling|resistance|optimised|sports(?= tyre)|super ROWI)\b`;
const CONJUNCTION = String.raw`(?:[ ,/&+-]|\b(?:with|and|or|on|at|to)\b)`;

/** Wheel and tyre sizes with the words around them, as in `with 225/45 R17 tyres front & rear`. */
const WHEEL_PATTERN = new RegExp(
  `(?:${CONJUNCTION}|${WHEEL_MODIFIER}|${WHEEL_ADJECTIVE})*(?:${WHEEL_NOUN})` +
    `(?:${CONJUNCTION}*(?:${WHEEL_NOUN}|${WHEEL_MODIFIER}))*`,
  'gi',
);

/** What the Description column holds that does not identify a trim, or that has its own column. */
const DESCRIPTION_NOISE_PATTERNS = [
  WHEEL_PATTERN,
  ...MODEL_YEAR_PATTERNS,
  // WLTP rates the lightest ("vehicle low") and the heaviest ("vehicle high") build of one trim.
  /\bV[LH]\b( only)?|\[(low|high)\]|\bTE[LH]\b/gi,
  new RegExp(
    String.raw`\b((production|from|up|to|until|pre|post) )*${DATE}( (production|model year|on(wa?rds?)?)\b)*`,
    'gi',
  ),
  /\b(from|up to|to) VIN .*|\b(GB|NI) version\b|\ball trim levels\b|\bstandard model\b/gi,
  / \/ [^/]*\b(leather(ette)?|lth|cloth|nappa|recaro)\b.*/gi,
  /\b(\d+[ -]?(speed|spd)|manual|automatic|auto|[AM]\/?T)\b(?! (stop|start))/gi,
];

function normalizePunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/–/g, '-')
    .replace(/[\s®^*_]+/g, ' ');
}

function removeMatches(text: string, patterns: RegExp[]): string {
  return patterns
    .reduce((remainder, pattern) => remainder.replace(pattern, ' '), normalizePunctuation(text))
    .replace(/[()[\],]|(?<!\w)'|'(?![a-z])|(?<!\d)"/g, ' ')
    .replace(/(?<=^|\s)[-.](?=\s|$)|-(?=\s|$)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\b(\d)[ -]?(doors?|dr)\b/gi, '$1-door')
    .replace(/^[ &/]+|( with| and|[ &/])+$/g, '');
}

/** Reduces "New Focus, Model Year Post 2015½" to "Focus". */
export function cleanModelText(text: string): string {
  return removeMatches(text, [...MODEL_NOISE_PATTERNS, CHASSIS_CODE_PATTERN]);
}

/** Reduces `1.0 EcoBoost with 16" Tyres (100PS)` to "1.0 EcoBoost 100PS". */
export function cleanDescription(text: string): string {
  return removeMatches(text, DESCRIPTION_NOISE_PATTERNS).replace(/(\d) ?ps\b/gi, '$1PS');
}
