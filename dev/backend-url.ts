import Constants from 'expo-constants';

/** The dev backend runs on the computer that serves the bundle, as seen from the phone or the browser. */
export function getDevBackendUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`;
}
