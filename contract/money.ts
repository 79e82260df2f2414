import { z } from 'zod';

export const decimalStringSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'must be a decimal string such as "4.50"');

export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code such as "EUR"');
