import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToast } from '../../components/toast';
import type { Purpose, Trip } from '../../domain/trips/trip';
import { useServices } from '../../hooks/use-services';

export type ReviewActions = ReturnType<typeof useReviewActions>;

/** The one-gesture actions of a trip row. None asks first, and each offers Undo. */
export function useReviewActions() {
  const { tripEditing, tripReview } = useServices();
  const showToast = useToast();
  const { mutate: runUndo } = useMutation({ mutationFn: (undoAction: () => Promise<void>) => undoAction() });

  function offerUndo(message: string, undoAction: () => Promise<void>) {
    showToast(message, { label: 'Undo', onPress: () => runUndo(undoAction) });
  }

  const { mutate: classifyTrip } = useMutation({
    mutationFn: async ({ trip, purpose }: { trip: Trip; purpose: Purpose }) => {
      await tripReview.classifyTrip(trip.id, purpose);
      offerUndo(`Marked as ${purpose}`, () => tripReview.restoreReview(trip));
    },
  });

  const { mutate: confirmTrip } = useMutation({
    mutationFn: async (trip: Trip) => {
      await tripReview.confirmTrip(trip.id);
      offerUndo('Trip confirmed', () => tripReview.restoreReview(trip));
    },
  });

  const { mutate: removeTrip } = useMutation({
    mutationFn: async (trip: Trip) => {
      await tripEditing.deleteTrip(trip.id);
      offerUndo('Trip removed', () => tripEditing.restoreTrip(trip));
    },
  });

  return useMemo(() => ({ classifyTrip, confirmTrip, removeTrip }), [classifyTrip, confirmTrip, removeTrip]);
}
