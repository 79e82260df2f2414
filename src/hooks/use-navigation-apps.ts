import { useQuery } from '@tanstack/react-query';
import type { NavigationApp } from '../domain/routes/navigation-apps';
import { useServices } from './use-services';

export function useInstalledNavigationApps(): NavigationApp[] {
  const { navigationApps } = useServices();
  return useQuery({ queryKey: ['navigation-apps'], queryFn: navigationApps.listInstalledApps }).data ?? [];
}
