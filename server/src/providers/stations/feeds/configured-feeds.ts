import type { NationalFeedName, StationConfiguration } from '../configuration';
import type { StationFeed } from './feed';
import { franceFeed } from './france';
import { italyFeed } from './italy';
import { createOsmFeed } from './osm';
import { spainFeed } from './spain';
import { ukFeed } from './uk';

const NATIONAL_FEEDS: Record<NationalFeedName, StationFeed> = {
  france: franceFeed,
  spain: spainFeed,
  italy: italyFeed,
  uk: ukFeed,
};

export function getConfiguredFeeds(configuration: StationConfiguration): StationFeed[] {
  const { STATION_FEEDS: feedNames, STATION_OSM_EXTRACT: extractPath } = configuration;
  const nationalFeeds = feedNames.map((name) => NATIONAL_FEEDS[name]);
  return extractPath ? [...nationalFeeds, createOsmFeed(extractPath)] : nationalFeeds;
}
