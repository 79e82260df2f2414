import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/form/select-field';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { Trip } from '../../domain/trips/trip';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { toTripOption } from './trip-option';
import type { ExpenseControl } from './use-expense-form';

function describeLink({ purpose }: Trip, category: ExpenseCategory): string {
  const purposeText = `Counts as ${purpose}, like the trip.`;
  return category === 'toll' ? `${purposeText} Replaces a toll planned or typed there.` : purposeText;
}

export function TripField({ control }: { control: ExpenseControl }) {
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
