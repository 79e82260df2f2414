import { useMutation, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from './use-services';

/**
 * Reads the position on mount, and with `isReadOnEachOpen` whenever the user returns to the app. It never
 * follows the position, because map tile requests would then trace a drive.
 */
export function useCurrentPosition({ isReadOnEachOpen = false } = {}) {
  const { currentPosition, linking } = useServices();
  const { data: result, refetch } = useQuery({
    queryKey: ['current-position', useId()],
    queryFn: () => currentPosition.getPosition(),
    // The user may have granted the permission in the system settings.
    refetchOnWindowFocus: (query) => isReadOnEachOpen || query.state.data?.kind !== 'found',
  });

  const { mutate } = useMutation({
    mutationFn: async () => {
      if (result?.kind === 'permission-blocked') await linking.openAppSettings();
      if (result?.kind === 'permission-needed') await currentPosition.requestPermission();
      await refetch();
    },
  });

  return {
    /** Undefined while the first read is pending. */
    result,
    position: result?.kind === 'found' ? result.position : null,
    /** Asks for the permission if it is missing, and reads the position again. */
    locateDevice: () => mutate(),
  };
}
