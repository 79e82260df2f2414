import { RestoreButton } from '../screens/backup/restore-button';
import { FirstRunScreen } from '../screens/first-run/first-run-screen';
import { AppProviders } from '../screens/root/app-providers';
import { RootScreen } from '../screens/root/root-screen';

export { ErrorScreen as ErrorBoundary } from '../screens/root/error-screen';

/** Puts the tabs under any screen that is opened by a link, so that Back leads there. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootScreen firstRun={<FirstRunScreen secondaryAction={<RestoreButton isFirstRun />} />} />
    </AppProviders>
  );
}
