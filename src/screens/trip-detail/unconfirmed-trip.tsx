import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { Trip } from '../../domain/trips/trip';
import { describeTripRoute } from '../../domain/trips/trip-text';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { DeleteTripButton } from './delete-trip-button';
import { TripSummary } from './trip-summary';

export function UnconfirmedTrip({ trip }: { trip: Trip }) {
  const { tripReview } = useServices();
  const { formatDate } = useFormatter();
  const confirmTrip = useMutation({ mutationFn: () => tripReview.confirmTrip(trip.id) });
  const route = describeTripRoute(trip);
  return (
    <Screen
      title={formatDate(trip.date)}
      footer={
        <>
          <Button label="I drove this" isBusy={confirmTrip.isPending} onPress={confirmTrip.mutate} />
          <DeleteTripButton
            label="Not my drive"
            tripId={trip.id}
            expenses={[]}
            onDeleted={() => router.back()}
          />
        </>
      }
    >
      <Notice message="This may have been a walk, a bus or a ride with someone else. It isn’t counted until you confirm it." />
      {route !== null && <Text variant="strong">{route}</Text>}
      <TripSummary trip={trip} />
    </Screen>
  );
}
