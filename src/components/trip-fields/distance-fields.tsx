import type { TripFormInput } from '../../domain/trips/trip-form';
import { useFormatter } from '../../hooks/use-formatter';
import { FieldRow } from '../form/field-row';
import { NumberField } from '../form/text-field';
import type { TripControl } from './trip-control';

/** They are validated together, so a change to one can resolve the error of another. */
const DISTANCE_FIELD_NAMES: (keyof TripFormInput)[] = ['distance', 'startOdometer', 'endOdometer'];

export function DistanceFields({ control, hint }: { control: TripControl; hint: string }) {
  const { units } = useFormatter();
  const fieldProps = { control, deps: DISTANCE_FIELD_NAMES, suffix: units.distance };
  return (
    <>
      <NumberField {...fieldProps} name="distance" label="Distance" hint={hint} />
      <FieldRow>
        <NumberField {...fieldProps} name="startOdometer" label="Start odometer" />
        <NumberField {...fieldProps} name="endOdometer" label="End odometer" />
      </FieldRow>
    </>
  );
}
