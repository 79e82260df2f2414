import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { devViews } from '../../dev/views/dev-views';
import { NativeViewsContext } from '../../src/hooks/use-native-views';
import { ServicesContext } from '../../src/hooks/use-services';
import { startServices } from '../../src/services/create-services';
import { createTestApp, type TestApp, type TestData } from './test-app';

/** Starts `app` and renders its real routes at `url`, on Jest's fake timers. */
export async function renderApp(app: TestApp, url = '/', views = devViews) {
  app.ports.device.operatingSystem.name = Platform.OS === 'android' ? 'android' : 'ios';
  await app.ports.openSqlite().catch(() => undefined);
  await startServices(app.services);

  const { getPathname } = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={app.services}>
        <NativeViewsContext value={views}>{children}</NativeViewsContext>
      </ServicesContext>
    ),
  });
  await screen.findAllByText(/\S/);
  return { ...app, getPathname };
}

export async function renderScreen(url: string, data: TestData = {}) {
  return renderApp(await createTestApp(data), url);
}
