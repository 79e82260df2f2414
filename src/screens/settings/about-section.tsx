import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';

const STORE_TEXT =
  'Fuel Route Planner finds the cheapest route and fuel, and keeps your mileage log for you. Your records stay on your phone.';

export function AboutSection() {
  const { crashReports, device, sharing } = useServices();
  const { isCrashReportingEnabled } = useSettings();
  const setCrashReporting = useMutation({ mutationFn: crashReports.setEnabled });
  const shareApp = useMutation({
    mutationFn: () =>
      sharing.shareText(`${STORE_TEXT} ${device.storeUrl ?? 'Find it in the App Store and on Google Play.'}`),
  });

  return (
    <Section title="About" footnote={`Version ${device.appVersion}`}>
      <ListRow title="Share app" icon="share-variant-outline" trailing={null} onPress={shareApp.mutate} />
      <ListRow title="Send feedback" icon="message-outline" onPress={() => router.push('/feedback')} />
      <ListRow title="Privacy" icon="shield-check-outline" onPress={() => router.push('/privacy')} />
      {crashReports.isAvailable && (
        <SwitchRow
          label="Send crash reports"
          icon="bug-outline"
          description="Anonymous, with none of your records"
          value={isCrashReportingEnabled}
          onChange={setCrashReporting.mutate}
        />
      )}
      <ListRow title="Data credits" icon="copyright" onPress={() => router.push('/credits')} />
    </Section>
  );
}
