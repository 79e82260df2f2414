import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/use-services';

export const OFFLINE_MESSAGE = 'Route planning needs a connection';

export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return !isOnline;
}
