import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useConfirmation } from '../../components/confirmation';
import { DateField } from '../../components/form/date-field';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { PurposeField } from '../../components/form/purpose-field';
import { NumberField, TextField } from '../../components/form/text-field';
import { VehicleField } from '../../components/form/vehicle-field';
import { MoreDetails } from '../../components/more-details';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { Screen } from '../../components/screen';
import { DistanceFields } from '../../components/trip-fields/distance-fields';
import { ReasonField } from '../../components/trip-fields/reason-field';
import type { Formatter } from '../../domain/formatter';
import { sumDecimals } from '../../domain/money';
import type { Trip } from '../../domain/trips/trip';
import {
  createBlankTripInput,
  createTripFormSchema,
  type TripDetails,
  type TripFormOutput,
} from '../../domain/trips/trip-form';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';
import { useRecentReasons } from '../../hooks/use-recent-reasons';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useActiveVehicle, useVehicles } from '../../hooks/use-vehicles';

const TITLE = 'Add manual trip';

function describeDuplicates(trips: readonly Trip[], formatter: Formatter): string {
  const distance = formatter.formatDistance(sumDecimals(trips.map((trip) => trip.distanceKm)));
  const recordedTrips =
    trips.length === 1 ? `a trip of ${distance}` : `${trips.length} trips that add up to ${distance}`;
  const advice = trips.some((trip) => trip.reviewState === 'unconfirmed')
    ? 'If it’s the same drive, confirm it under To review instead.'
    : 'Adding the same drive would count it twice.';
  return `The app recorded ${recordedTrips} that day. ${advice}`;
}

function ManualTripForm({ initialVehicle }: { initialVehicle: Vehicle }) {
  const { tripEditing } = useServices();
  const formatter = useFormatter();
  const vehicles = useVehicles();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(null, formatter.units.distance, today)),
    defaultValues: createBlankTripInput(initialVehicle, today),
  });
  const { control } = form;
  const [purpose, vehicleId] = useWatch({ control, name: ['purpose', 'vehicleId'] });
  const selectedVehicle = vehicles.find(({ id }) => id === vehicleId);
  const recentReasons = useRecentReasons(purpose);

  async function confirmIfDuplicate(details: TripDetails): Promise<boolean> {
    const duplicateTrips = await tripEditing.listDuplicateTrips(details);
    if (duplicateTrips.length === 0) return true;
    return requestConfirmation({
      title: 'Is this trip already in your log?',
      message: describeDuplicates(duplicateTrips, formatter),
      confirmLabel: 'Add anyway',
      cancelLabel: 'Don’t add',
    });
  }

  async function saveTrip(output: TripFormOutput) {
    if (!(await confirmIfDuplicate(output.details))) return;
    await tripEditing.addManualTrip(output);
    closeFormScreen(form);
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveTrip}>
      <VehicleField
        control={control}
        name="vehicleId"
        vehicles={vehicles}
        initialVehicleId={initialVehicle.id}
      />
      <DateField control={control} name="date" label="Date" maximumDate={today} />
      <DistanceFields control={control} hint="Or enter both odometer readings." />
      <PurposeField control={control} name="purpose" defaultPurpose={selectedVehicle?.defaultPurpose} />
      <MoreDetails isForcedOpen={purpose === 'business'}>
        <TextField control={control} name="startLabel" label="From" autoCapitalize="words" />
        <TextField control={control} name="endLabel" label="To" autoCapitalize="words" />
        <ReasonField control={control} recentReasons={recentReasons} />
        <NumberField control={control} name="toll" label="Toll" suffix={formatter.currency} />
        <TextField control={control} name="notes" label="Notes" multiline />
      </MoreDetails>
    </FormScreen>
  );
}

export function ManualTripScreen() {
  const vehicle = useActiveVehicle();
  if (vehicle) return <ManualTripForm initialVehicle={vehicle} />;
  return (
    <Screen title={TITLE}>
      <NoVehicleState />
    </Screen>
  );
}
