import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '../../components/form/date-field';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { ChoiceField } from '../../components/form/select-field';
import { TextField } from '../../components/form/text-field';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { MoreDetails } from '../../components/more-details';
import { PURPOSE_OPTIONS } from '../../components/options';
import { DistanceFields } from '../../components/trip-fields/distance-fields';
import { ReasonField } from '../../components/trip-fields/reason-field';
import { VehicleField } from '../../components/trip-fields/vehicle-field';
import { listNameableEndpoints } from '../../domain/trips/journey';
import type { TripEndpoint } from '../../domain/trips/trip';
import { createTripFormSchema, toTripInput, type TripFormOutput } from '../../domain/trips/trip-form';
import { isProvisionalToll, isTollReceipt } from '../../domain/trips/trip-toll';
import { useFormatter } from '../../hooks/use-formatter';
import { useRecentReasons } from '../../hooks/use-recent-reasons';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';
import type { TripWithLinks } from '../../services/trips';
import { DeleteTripButton } from './delete-trip-button';
import { FuelSection } from './fuel-section';
import { TripExpenses } from './trip-expenses';
import { TripSummary } from './trip-summary';

export function TripForm({ trip, expenses, locations }: TripWithLinks) {
  const { fuelPrices, tripEditing } = useServices();
  const { formatDate, units } = useFormatter();
  const { country } = useSettings();
  const vehicles = useVehicles();
  const today = useToday();
  const storedInput = toTripInput(trip, expenses.find(isProvisionalToll)?.amount ?? null, units.distance);
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(trip, units.distance, today)),
    defaultValues: storedInput,
  });
  const { control, resetField } = form;
  const [purpose, startLabel, endLabel] = useWatch({ control, name: ['purpose', 'startLabel', 'endLabel'] });
  const recentReasons = useRecentReasons(purpose);

  // A toll receipt that is added while this form is open replaces whatever the toll field holds.
  const hasTollReceipt = expenses.some(isTollReceipt);
  useEffect(() => {
    if (hasTollReceipt) resetField('toll', { defaultValue: '' });
  }, [hasTollReceipt, resetField]);

  function describeNaming(endpoint: TripEndpoint, label: string): string | undefined {
    if (!listNameableEndpoints(trip).includes(endpoint)) return undefined;
    const location = locations[endpoint];
    if (!location)
      return `Name it once${country === 'GB' ? ', with its postcode,' : ''} and every trip here gets the name.`;
    return label === location.name
      ? undefined
      : `For this trip only. Rename ${location.name} in Saved locations.`;
  }

  async function saveTrip(output: TripFormOutput) {
    await tripEditing.saveTrip(trip.id, output);
    closeFormScreen(form);
  }

  return (
    <FormScreen title={formatDate(trip.date)} form={form} onSubmit={saveTrip}>
      <TripSummary trip={trip} />
      {trip.cost === null && <MissingPriceNotice grade={trip.fuelGrade} onSave={fuelPrices.addPrice} />}
      <ChoiceField control={control} name="purpose" label="Purpose" options={PURPOSE_OPTIONS} />
      <TextField
        control={control}
        name="startLabel"
        label="From"
        hint={describeNaming('start', startLabel)}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="endLabel"
        label="To"
        hint={describeNaming('end', endLabel)}
        autoCapitalize="words"
      />
      <ReasonField control={control} recentReasons={recentReasons} />
      <TextField control={control} name="notes" label="Notes" multiline />
      <TripExpenses control={control} tripId={trip.id} expenses={expenses} />
      <FuelSection trip={trip} />
      <MoreDetails label="Correct this trip">
        <VehicleField control={control} vehicles={vehicles} initialVehicleId={trip.vehicleId} />
        {trip.source === 'manual' && (
          <DateField control={control} name="date" label="Date" maximumDate={today} />
        )}
        <DistanceFields control={control} hint="Changing the odometer readings changes this too." />
      </MoreDetails>
      <DeleteTripButton
        label="Delete trip"
        tripId={trip.id}
        expenses={expenses}
        onDeleted={() => closeFormScreen(form)}
      />
    </FormScreen>
  );
}
