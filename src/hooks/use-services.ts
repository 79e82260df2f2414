import type { Services } from '../services/create-services';
import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
