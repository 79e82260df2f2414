import type { Purpose } from '../../domain/trips/trip';

export const PURPOSE_ICONS: Record<Purpose, string> = {
  business: 'briefcase-outline',
  personal: 'account-outline',
};
