import { router } from 'expo-router';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';

export function NotFoundScreen() {
  return (
    <Screen title="">
      <EmptyState
        icon="link-variant-off"
        title="This link doesn’t work"
        message="It may be meant for another version of the app."
        action={{ label: 'Go to map', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
