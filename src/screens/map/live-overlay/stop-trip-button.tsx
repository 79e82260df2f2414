import { useMutation } from '@tanstack/react-query';
import Big from 'big.js';
import { Button } from '../../../components/button';
import { useToast } from '../../../components/toast';
import { MIN_TRIP_DISTANCE_KM } from '../../../domain/recording/summarize-trip';
import { useFormatter } from '../../../hooks/use-formatter';
import { useServices } from '../../../hooks/use-services';

export function StopTripButton() {
  const { recorder } = useServices();
  const { formatDistance } = useFormatter();
  const showToast = useToast();

  const stopTrip = useMutation({
    mutationFn: recorder.stopTrip,
    onSuccess: (result) => {
      if (result === 'saved') showToast('Trip saved');
      if (result === 'too-short')
        showToast(`Trips under ${formatDistance(new Big(MIN_TRIP_DISTANCE_KM))} aren’t saved`);
    },
  });

  return (
    <Button
      label="Stop"
      accessibilityLabel="Stop trip"
      icon="stop"
      variant="secondary"
      onPress={stopTrip.mutate}
    />
  );
}
