import type { Settings } from '../domain/settings';
import { createRequiredContext } from './required-context';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
