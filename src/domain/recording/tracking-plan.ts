import type { Coordinates } from '../coordinates';
import type { RecordingState } from './advance-trip';

/** `disabled`: location is switched off on the phone. The last two are precise location. */
export type LocationAccess = 'disabled' | 'denied' | 'approximate' | 'foreground' | 'background';

export type TrackingAccuracy = 'off' | 'low-power' | 'high';

interface TrackingPlan {
  accuracy: TrackingAccuracy;
  geofenceCenter: Coordinates | null;
}

export function hasPreciseLocation(access: LocationAccess): boolean {
  return access === 'foreground' || access === 'background';
}

export function planTracking(
  { phase, departure }: RecordingState,
  { autoConnect, locationAccess }: { autoConnect: boolean; locationAccess: LocationAccess },
): TrackingPlan {
  if (!autoConnect || locationAccess !== 'background') {
    const isMeasuring = phase.kind === 'live' && hasPreciseLocation(locationAccess);
    return { accuracy: isMeasuring ? 'high' : 'off', geofenceCenter: null };
  }

  const isStationary =
    phase.kind === 'parked' || (phase.kind === 'suppressed' && phase.activity === 'idling');
  return {
    accuracy: isStationary && departure.verifyUntil === null ? 'low-power' : 'high',
    geofenceCenter: departure.parkedPosition,
  };
}
