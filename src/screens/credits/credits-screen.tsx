import { ListRow } from '../../components/list-row';
import { MAP_ATTRIBUTION } from '../../components/map-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';

/** Keep this in step with docs/data-attribution.md. */
const VEHICLE_DATA_CREDITS = [
  {
    title: 'United States',
    description: 'Environmental Protection Agency and Department of Energy, fueleconomy.gov. Public domain.',
  },
  {
    title: 'Canada',
    description:
      'Natural Resources Canada. Contains information licensed under the Open Government Licence – Canada.',
  },
  {
    title: 'UK and Europe',
    description:
      'Vehicle Certification Agency. Contains public sector information licensed under the Open Government Licence.',
  },
];

export function CreditsScreen() {
  return (
    <Screen title="Data credits">
      <Section title="Vehicle ratings" footnote="None of these publishers endorses this app.">
        {VEHICLE_DATA_CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </Section>
      <Section
        title="Map"
        footnote="The sources of routes, places and station prices are named below their results."
      >
        <ListRow title={MAP_ATTRIBUTION} description="Open Database License, openstreetmap.org/copyright" />
      </Section>
    </Screen>
  );
}
