import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fuel Route Planner (dev)',
  slug: 'fuel-route-planner',
  scheme: 'fuelrouteplanner',
  version: '0.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
