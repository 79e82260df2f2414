import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { CalendarDate } from '../domain/calendar-date';
import { getToday } from '../services/local-time';
import { useServices } from './use-services';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local date, read again when the app returns to the foreground or the screen gains focus. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  // Called only to render again, and so read the date again, when the focus changes.
  useIsFocused();
  return useSyncExternalStore(subscribeToAppState, () => getToday(clock));
}
