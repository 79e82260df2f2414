import { useMutation } from '@tanstack/react-query';
import { Button } from '../../../components/button';
import { useConfirmation } from '../../../components/confirmation';
import { useAppTheme } from '../../../components/theme';
import { useToast } from '../../../components/toast';
import { useServices } from '../../../hooks/use-services';
import { useRecorderSnapshot } from './use-recorder-snapshot';

export function StartTripButton() {
  const { recorder } = useServices();
  const { colors } = useAppTheme();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const canStart = useRecorderSnapshot(({ hasVehicle, liveTrip }) => hasVehicle && liveTrip === null);

  const startTrip = useMutation({
    mutationFn: async () => {
      if ((await recorder.startTrip()) !== 'no-location') return;
      const isConfirmed = await requestConfirmation({
        title: 'Use your location?',
        message: 'A trip is measured with your precise location, which stays on this phone.',
        confirmLabel: 'Continue',
      });
      if (!isConfirmed) return;
      await recorder.fixProblem('location-denied');
      if ((await recorder.startTrip()) === 'no-location')
        showToast('Turn on precise location, then start the trip.');
    },
  });

  if (!canStart) return null;
  return (
    <Button
      label="Start trip"
      icon="record-circle-outline"
      variant="secondary"
      style={{ backgroundColor: colors.surface }}
      onPress={startTrip.mutate}
    />
  );
}
