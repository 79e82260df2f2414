import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { NativeViewsContext } from './hooks/use-native-views';
import { ServicesContext } from './hooks/use-services';
import type { NativeViews } from './ports/native-views';
import type { Ports } from './ports/ports';
import { createServices, startServices } from './services/create-services';
import { createServiceContext } from './services/service-context';

/** Starts the services at once, because a background launch loads the bundle and mounts no component. */
export function createApp(ports: Ports, views: NativeViews) {
  void preventAutoHideAsync();
  const services = createServices(createServiceContext(ports));
  void startServices(services);

  function App() {
    return (
      <ServicesContext value={services}>
        <NativeViewsContext value={views}>
          <ExpoRoot context={require.context('./app')} />
        </NativeViewsContext>
      </ServicesContext>
    );
  }

  return { App, services };
}

export function startApp(ports: Ports, views: NativeViews): void {
  registerRootComponent(createApp(ports, views).App);
}
