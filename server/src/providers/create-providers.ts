import type { ProductionConfiguration } from '../configuration';
import type { GeocodingProvider } from './geocoding/geocoding-provider';
import { createHereGeocodingProvider } from './geocoding/here';
import { createPhotonProvider } from './geocoding/photon';
import { createSmtpMailProvider, type MailProvider } from './mail';
import { createHereRoutingProvider } from './routing/here';
import type { RoutingProvider } from './routing/routing-provider';
import { createValhallaProvider } from './routing/valhalla';
import { createStationProvider } from './stations/create-station-provider';
import type { StationProvider } from './stations/station-provider';

export interface Providers {
  routing: RoutingProvider;
  geocoding: GeocodingProvider;
  stations: StationProvider;
  mail: MailProvider;
}

/** HERE serves routes and destination search where no open provider is configured. */
export async function createProviders(configuration: ProductionConfiguration) {
  const { VALHALLA_URL, PHOTON_URL, SMTP_URL, FEEDBACK_FROM, FEEDBACK_TO } = configuration;
  const hereOptions = {
    apiKey: configuration.HERE_API_KEY,
    routingUrl: configuration.HERE_ROUTING_URL,
    autosuggestUrl: configuration.HERE_AUTOSUGGEST_URL,
    geocodeUrl: configuration.HERE_GEOCODE_URL,
  };

  return {
    routing: VALHALLA_URL ? createValhallaProvider(VALHALLA_URL) : createHereRoutingProvider(hereOptions),
    geocoding: PHOTON_URL ? createPhotonProvider(PHOTON_URL) : createHereGeocodingProvider(hereOptions),
    stations: await createStationProvider(configuration),
    mail: createSmtpMailProvider({ url: SMTP_URL, from: FEEDBACK_FROM, to: FEEDBACK_TO }),
  } satisfies Providers;
}
