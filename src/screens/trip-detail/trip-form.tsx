import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '../../components/form/date-field';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { PurposeField } from '../../components/form/purpose-field';
import { TextField } from '../../components/form/text-field';
import { VehicleField } from '../../components/form/vehicle-field';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { MoreDetails } from '../../components/more-details';
import { DistanceFields } from '../../components/trip-fields/distance-fields';
import { ReasonField } from '../../components/trip-fields/reason-field';
import { createTripFormSchema, toTripInput, type TripFormOutput } from '../../domain/trips/trip-form';
import { isProvisionalToll, isTollReceipt } from '../../domain/trips/trip-toll';
import { useFormatter } from '../../hooks/use-formatter';
import { useRecentReasons } from '../../hooks/use-recent-reasons';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';
import type { TripWithLinks } from '../../services/trips';
import { DeleteTripButton } from './delete-trip-button';
import { EndpointField } from './endpoint-field';
import { FuelSection } from './fuel-section';
import { TripExpenses } from './trip-expenses';
import { TripSummary } from './trip-summary';

export function TripForm({ trip, expenses, locations }: TripWithLinks) {
  const { fuelPrices, tripEditing } = useServices();
  const { formatDate, units } = useFormatter();
  const vehicles = useVehicles();
  const today = useToday();
  const storedInput = toTripInput(trip, expenses.find(isProvisionalToll)?.amount ?? null, units.distance);
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(trip, units.distance, today)),
    defaultValues: storedInput,
  });
  const { control, resetField } = form;
  const purpose = useWatch({ control, name: 'purpose' });
  const recentReasons = useRecentReasons(purpose);

  // A toll receipt that is added while this form is open replaces whatever the toll field holds.
  const hasTollReceipt = expenses.some(isTollReceipt);
  useEffect(() => {
    if (hasTollReceipt) resetField('toll', { defaultValue: '' });
  }, [hasTollReceipt, resetField]);

  async function saveTrip(output: TripFormOutput) {
    await tripEditing.saveTrip(trip.id, output);
    closeFormScreen(form);
  }

  return (
    <FormScreen title={formatDate(trip.date)} form={form} onSubmit={saveTrip}>
      <TripSummary trip={trip} />
      {trip.cost === null && <MissingPriceNotice grade={trip.fuelGrade} onSave={fuelPrices.addPrice} />}
      <PurposeField control={control} name="purpose" />
      <EndpointField control={control} endpoint="start" trip={trip} location={locations.start} />
      <EndpointField control={control} endpoint="end" trip={trip} location={locations.end} />
      <ReasonField control={control} recentReasons={recentReasons} />
      <TextField control={control} name="notes" label="Notes" multiline />
      <TripExpenses control={control} tripId={trip.id} expenses={expenses} />
      <FuelSection trip={trip} />
      <MoreDetails label="Correct this trip">
        <VehicleField
          control={control}
          name="vehicleId"
          vehicles={vehicles}
          initialVehicleId={trip.vehicleId}
        />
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
