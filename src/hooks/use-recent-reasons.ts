import type { Purpose } from '../domain/trips/trip';
import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';

export function useRecentReasons(purpose: Purpose): string[] {
  const { trips } = useServices();
  return useLocalQuery(['recent-reasons', purpose], () => trips.listRecentReasons(purpose)).data ?? [];
}
