import { useWatch } from 'react-hook-form';
import { ChoiceField, SelectField } from '../../components/form/select-field';
import { PURPOSE_OPTIONS } from '../../components/options';
import { canLinkToTrip, type ExpenseCategory } from '../../domain/expenses/expense';
import type { Trip } from '../../domain/trips/trip';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { toTripOption } from './trip-option';
import type { ExpenseControl } from './use-expense-form';

interface Props {
  control: ExpenseControl;
  /** Offered even if it is archived. */
  initialVehicleId: string;
}

function describeLink({ purpose }: Trip, category: ExpenseCategory): string {
  const purposeText = `Counts as ${purpose}, like the trip.`;
  return category === 'toll' ? `${purposeText} Replaces a toll planned or typed there.` : purposeText;
}

function TripField({ control }: { control: ExpenseControl }) {
  const { expenses } = useServices();
  const formatter = useFormatter();
  const [category, vehicleId, date, tripId] = useWatch({
    control,
    name: ['category', 'vehicleId', 'date', 'tripId'],
  });
  const { data: trips } = useLocalQuery(['linkable-trips', vehicleId, date, tripId], () =>
    expenses.listLinkableTrips({ vehicleId, date, tripId }),
  );
  const linkedTrip = trips?.find((trip) => trip.id === tripId);
  return (
    <SelectField
      control={control}
      name="tripId"
      label="Trip"
      hint={
        trips?.length === 0
          ? 'No trips on this date or the day before.'
          : linkedTrip && describeLink(linkedTrip, category)
      }
      options={[
        { value: null, label: 'No trip' },
        ...(trips ?? []).map((trip) => toTripOption(trip, formatter)),
      ]}
    />
  );
}

/** The trip of the expense, or its vehicle and purpose if it has no trip to take them from. */
export function AssignmentFields({ control, initialVehicleId }: Props) {
  const [category, tripId] = useWatch({ control, name: ['category', 'tripId'] });
  const isLinked = canLinkToTrip(category) && tripId !== null;
  const vehicleOptions = useVehicles()
    .filter((vehicle) => !vehicle.isArchived || vehicle.id === initialVehicleId)
    .map((vehicle) => ({ value: vehicle.id, label: vehicle.nickname }));
  return (
    <>
      {!isLinked && (
        <ChoiceField control={control} name="purpose" label="Purpose" options={PURPOSE_OPTIONS} />
      )}
      {!isLinked && vehicleOptions.length > 1 && (
        <SelectField control={control} name="vehicleId" label="Vehicle" options={vehicleOptions} />
      )}
      {canLinkToTrip(category) && <TripField control={control} />}
    </>
  );
}
