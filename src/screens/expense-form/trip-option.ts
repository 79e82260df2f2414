import type { Option } from '../../components/choice-group';
import type { Formatter } from '../../domain/formatter';
import { PURPOSE_LABELS, type Trip } from '../../domain/trips/trip';
import { describeTripRoute } from '../../domain/trips/trip-text';

export function toTripOption(trip: Trip, formatter: Formatter): Option<string> {
  const date = formatter.formatShortDate(trip.date);
  const start = trip.source === 'manual' ? date : `${date}, ${formatter.formatTime(trip.startAt)}`;
  return {
    value: trip.id,
    label: `${start} · ${describeTripRoute(trip) ?? formatter.formatDistance(trip.distanceKm)}`,
    description: PURPOSE_LABELS[trip.purpose],
  };
}
