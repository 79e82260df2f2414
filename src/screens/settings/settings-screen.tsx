import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ListRow } from '../../components/list-row';
import { RegionSection } from '../../components/region-section';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { AboutSection } from './about-section';
import { DataSection } from './data-section';

const DRIVING_LINKS = [
  { title: 'Vehicles', icon: 'car-outline', href: '/vehicles' },
  {
    title: 'Adapter settings',
    description: 'OBD-II and automatic recording',
    icon: 'bluetooth',
    href: '/adapter-settings',
  },
  { title: 'Fuel prices', icon: 'gas-station-outline', href: '/fuel-prices' },
  { title: 'Mileage rates', icon: 'cash', href: '/mileage-rates' },
  { title: 'Saved locations', icon: 'map-marker-outline', href: '/locations' },
];

export function SettingsScreen() {
  const services = useServices();
  const settings = useSettings();
  const updateSettings = useMutation({ mutationFn: services.settings.updateSettings });
  return (
    <Screen title="Settings">
      <Section>
        {DRIVING_LINKS.map(({ href, ...rowProps }) => (
          <ListRow key={href} {...rowProps} onPress={() => router.push(href)} />
        ))}
      </Section>
      <RegionSection
        title="Region"
        footnote="Units change only how figures are shown. Past amounts keep their currency."
        region={settings}
        onChange={updateSettings.mutate}
      />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
