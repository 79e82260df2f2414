/** The PDF uses a decimal point and ISO currency codes on every phone, so that any reader can interpret it. */
import type Big from 'big.js';
import { MISSING_VALUE } from '../../formatter';
import { MONEY_DECIMAL_PLACES, type Money } from '../../money';
import { formatFixedPoint, type RowMoney } from '../fixed-point';

const THOUSANDS_POSITION = /\B(?=(?:\d{3})+\.)/g;
const HTML_SPECIAL_CHARACTER = /[&<>"']/g;

export function escapeHtml(text: string): string {
  return text.replace(HTML_SPECIAL_CHARACTER, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatTotal(value: Big, decimalPlaces: number): string {
  return value.toFixed(decimalPlaces).replace(THOUSANDS_POSITION, ',');
}

export function formatRowFigure(fixedPointValue: number | null, decimalPlaces: number): string {
  return formatFixedPoint(fixedPointValue, decimalPlaces).replace(THOUSANDS_POSITION, ',');
}

export function formatRowMoney(money: RowMoney | null): string {
  return money
    ? `${formatRowFigure(money.hundredths, MONEY_DECIMAL_PLACES)} ${money.currency}`
    : MISSING_VALUE;
}

/** One line per currency. */
export function formatMoneyTotals(totals: readonly Money[]): string {
  const lines = totals.map(
    ({ amount, currency }) => `${formatTotal(amount, MONEY_DECIMAL_PLACES)} ${currency}`,
  );
  return lines.join('\n') || MISSING_VALUE;
}
