import { selectSettings, updateSettings, upsertRegionSettings } from '../database/settings';
import type { RegionSettings, Settings } from '../domain/settings';
import type { ServiceContext } from './service-context';

export function createSettingsService({ database, write }: ServiceContext) {
  return {
    getSettings: () => selectSettings(database),
    /** The first call finishes first run. */
    saveRegion: (region: RegionSettings) => write([upsertRegionSettings(database, region)]),
    updateSettings: (changes: Partial<Settings>) => write([updateSettings(database, changes)]),
  };
}
