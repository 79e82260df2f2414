import type { Formatter } from '../domain/formatter';
import { createRequiredContext } from './required-context';

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');
