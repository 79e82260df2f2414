import type { LocationAccess } from './tracking-plan';

export type RecordingProblem =
  | 'storage-failed'
  | 'location-disabled'
  | 'location-denied'
  | 'location-approximate'
  | 'background-denied'
  | 'battery-restricted';

export interface DeviceAccess {
  locationAccess: LocationAccess;
  isBatteryRestricted: boolean;
}

interface RecordingConditions extends DeviceAccess {
  autoConnect: boolean;
  isTripLive: boolean;
  hasWriteFailed: boolean;
}

/** Returns the problem to fix first. What only auto-detection needs is no problem while it is switched off. */
export function findRecordingProblem(conditions: RecordingConditions): RecordingProblem | null {
  const { locationAccess, autoConnect } = conditions;
  if (conditions.hasWriteFailed) return 'storage-failed';
  if (!autoConnect && !conditions.isTripLive) return null;
  if (locationAccess === 'disabled') return 'location-disabled';
  if (locationAccess === 'approximate') return 'location-approximate';
  if (!autoConnect) return locationAccess === 'denied' ? 'location-denied' : null;
  if (locationAccess !== 'background') return 'background-denied';
  return conditions.isBatteryRestricted ? 'battery-restricted' : null;
}
