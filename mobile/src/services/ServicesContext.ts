import { createRequiredContext } from '../lib/createRequiredContext';
import type { Services } from './types';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
