import { useWatch } from 'react-hook-form';
import { TextField } from '../../components/form/text-field';
import type { TripControl } from '../../components/trip-fields/trip-control';
import { listNameableEndpoints } from '../../domain/trips/journey';
import type { SavedLocation } from '../../domain/trips/saved-location';
import type { Trip, TripEndpoint } from '../../domain/trips/trip';
import { useSettings } from '../../hooks/use-settings';

interface Props {
  control: TripControl;
  endpoint: TripEndpoint;
  trip: Trip;
  /** The saved location at `endpoint`. */
  location: SavedLocation | null;
}

const ENDPOINT_FIELDS = {
  start: { name: 'startLabel', label: 'From' },
  end: { name: 'endLabel', label: 'To' },
} as const;

/** The hint says whether the typed name also applies to other trips. */
export function EndpointField({ control, endpoint, trip, location }: Props) {
  const { country } = useSettings();
  const { name, label } = ENDPOINT_FIELDS[endpoint];
  const typedName = useWatch({ control, name });

  function getHint(): string | undefined {
    if (!listNameableEndpoints(trip).includes(endpoint) || typedName === location?.name) return undefined;
    if (location) return `For this trip only. Rename ${location.name} in Saved locations.`;
    return country === 'GB'
      ? 'Name it once, with its postcode, and every trip here gets the name.'
      : 'Name it once and every trip here gets the name.';
  }

  return <TextField control={control} name={name} label={label} hint={getHint()} autoCapitalize="words" />;
}
