import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useServices } from '../../hooks/use-services';

/** Keep this in step with docs/privacy.md and the allowed fields in test/acceptance/privacy.test.tsx. */
const OUTGOING_DATA = [
  {
    title: 'Place searches',
    description:
      'The text you type and your position, rounded to about a kilometre, go to our server and on to its search provider (Photon or HERE).',
  },
  {
    title: 'Planned routes',
    description:
      'The exact start and destination go to our server and on to its route provider (Valhalla or HERE), and to the navigation app you choose.',
  },
  {
    title: 'Fuel searches',
    description:
      'Your position, rounded to about a kilometre, goes to our server, and in some countries on to HERE.',
  },
  {
    title: 'The map',
    description:
      'Map tiles come from OpenFreeMap, which sees the area on your screen. The map never follows your car.',
  },
  {
    title: 'Crash reports',
    description:
      'Bugsnag gets the kind of error, where in the app’s code it happened, whether the app was on screen, and the app version, system version and phone model. No identifier, location or text of yours. You can turn this off in Settings.',
  },
  {
    title: 'Feedback',
    description: 'What you write and the app version go through our server to our mailbox.',
  },
  {
    title: 'The receipt reader',
    description:
      'Google’s ML Kit reads receipts on this phone. It sends Google usage figures with an installation identifier, and has no switch for that. It never sends the photo or its text.',
  },
];

const SYSTEM_BACKUPS = {
  ios: {
    title: 'Your iPhone backup',
    description:
      'If you back up this phone to iCloud or a computer, that backup includes this app’s records and photos.',
  },
  android: {
    title: 'Moving to a new phone',
    description:
      'This app is left out of Google’s cloud backup. If you copy this phone directly to a new one, your records and photos may be copied too.',
  },
};

export function PrivacyScreen() {
  const { device } = useServices();
  const rows = [...OUTGOING_DATA, SYSTEM_BACKUPS[device.operatingSystem.name]];
  return (
    <Screen title="Privacy">
      <Text role="heading" variant="headline">
        Your records stay on this phone
      </Text>
      <Text>
        There is no account. Your trips, engine data, expenses, receipt photos and receipt text are never sent
        to us, so we can’t store or sell them. Reports and backups go only where you share them.
      </Text>
      <Section
        title="What leaves the phone"
        footnote="Every service sees the network address that a request comes from. Our server keeps no record of your address, searches or positions."
      >
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Section>
    </Screen>
  );
}
