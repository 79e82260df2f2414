/** The rules of the inputs that several forms share. Each schema takes the typed text. */
import type Big from 'big.js';
import { z } from 'zod';
import type { CalendarDate } from './calendar-date';
import { parseDecimalInput, type ThreeDigitRule } from './decimal-input';
import { MONEY_DECIMAL_PLACES, UNIT_PRICE_DECIMAL_PLACES } from './money';

const AMOUNT_LIMIT = 100_000;
const ODOMETER_LIMIT = 10_000_000;

/** In these currencies, a unit price from the threshold up was typed in pence or cents, as pumps show it. */
const HIGH_VALUE_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'USD'];
const MINOR_UNIT_PRICE_THRESHOLD = 50;

/** In these currencies a litre costs a thousand or more, so `1,650` has a thousands separator. */
const LOW_VALUE_CURRENCIES =
  'ARS BIF CDF CLP COP GNF IDR IRR KHR KRW LAK LBP MGA MMK MNT MWK NGN PYG RWF TZS UGX UZS VND'.split(' ');

function describeInvalidNumber(text: string): string {
  if (text === '') return 'Enter a number';
  return /^[-−]/.test(text) ? 'Can’t be negative' : 'Use digits only, like 12.5';
}

/** A non-negative number. Add the field's own range with `refine`. */
export function createDecimalField(threeDigitRule: ThreeDigitRule) {
  return z
    .string()
    .trim()
    .transform((text, context): Big => {
      const input = parseDecimalInput(text, threeDigitRule);
      if (input.kind === 'parsed') return input.value;
      const message =
        input.kind === 'ambiguous'
          ? `${text} could mean thousands or decimals. Type ${text.replace(/\D/g, '')}, or use fewer decimals`
          : describeInvalidNumber(text);
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

/** Gives null for blank text and applies `field` to any other. */
export function makeOptional<Value>(field: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

export function createTextField(maxLength: number) {
  return z.string().trim().min(1, 'Fill this in').max(maxLength, `Use at most ${maxLength} characters`);
}

/** `storedDate` stays valid, because a move to an earlier time zone can put it after `today`. */
export function createPastDateField(today: CalendarDate, storedDate?: CalendarDate) {
  return z.iso
    .date('Choose a date')
    .refine((date) => date <= today || date === storedDate, 'The date can’t be in the future');
}

function createAmountField(threeDigitRule: ThreeDigitRule, decimalPlaces: number) {
  return createDecimalField(threeDigitRule)
    .transform((amount) => amount.round(decimalPlaces))
    .refine((amount) => amount.gt(0), 'Must be more than 0')
    .refine((amount) => amount.lt(AMOUNT_LIMIT), 'Must be less than 100,000');
}

export const amountField = createAmountField('ambiguous', MONEY_DECIMAL_PLACES);

/** Refuses a price of `threshold` or more in a high-value currency, which was typed in pence or cents. */
export function createMinorUnitCheck(currency: string, threshold: number) {
  return (price: Big, context: z.RefinementCtx) => {
    if (!HIGH_VALUE_CURRENCIES.includes(currency) || price.lt(threshold)) return;
    const minorUnit = currency === 'GBP' ? 'pence' : 'cents';
    const message = `That looks like ${minorUnit}. Enter it as ${price.div(100).toFixed()}`;
    context.addIssue({ code: 'custom', message });
  };
}

/** For a price per litre, gallon, kilometre or mile, which has three decimals in most currencies. */
export function getUnitPriceDigitRule(currency: string): ThreeDigitRule {
  return LOW_VALUE_CURRENCIES.includes(currency) ? 'thousands' : 'decimals';
}

/** No litre or gallon costs this much. */
export function getUnitPriceLimit(currency: string): number {
  return HIGH_VALUE_CURRENCIES.includes(currency) ? MINOR_UNIT_PRICE_THRESHOLD : AMOUNT_LIMIT;
}

/** A price per litre or gallon, in major units of `currency`. */
export function createUnitPriceField(currency: string) {
  return createAmountField(getUnitPriceDigitRule(currency), UNIT_PRICE_DECIMAL_PLACES).superRefine(
    createMinorUnitCheck(currency, MINOR_UNIT_PRICE_THRESHOLD),
  );
}

export const odometerField = createDecimalField('thousands').refine(
  (reading) => reading.lt(ODOMETER_LIMIT),
  'Must be less than 10,000,000',
);
