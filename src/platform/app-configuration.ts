import Constants from 'expo-constants';
import { z } from 'zod';

/** The `extra` object of app.config.ts, which reads it from the build's environment. */
const configurationSchema = z.object({
  backendUrl: z.url('BACKEND_URL must be set to the URL of the backend when the app is built'),
  bugsnagApiKey: z.string().optional(),
  storeUrl: z.url('STORE_URL must be a URL').optional(),
});

export function readAppConfiguration() {
  return configurationSchema.parse(Constants.expoConfig?.extra);
}
