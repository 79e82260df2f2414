import { listNavigationApps, type Handoff, type NavigationApp } from '../domain/routes/navigation-apps';
import type { Linking } from '../ports/linking';
import type { ServiceContext } from './service-context';

export type HandoffResult = { kind: 'opened' } | { kind: 'not-opened' };

export function openNavigationApp(
  linking: Linking,
  app: NavigationApp,
  handoff: Handoff,
): Promise<HandoffResult> {
  return linking.openUrl(app.buildUrl(handoff)).then(
    () => ({ kind: 'opened' }),
    () => ({ kind: 'not-opened' }),
  );
}

export function createNavigationAppService({ ports }: ServiceContext) {
  return {
    listInstalledApps: async (): Promise<NavigationApp[]> => {
      const apps = listNavigationApps(ports.device.operatingSystem);
      const isInstalled = await Promise.all(apps.map((app) => ports.linking.canOpenUrl(app.probeUrl)));
      return apps.filter((_app, index) => isInstalled[index]);
    },
  };
}
