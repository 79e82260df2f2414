import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** `aria-live` works only on Android, so iOS needs an explicit announcement. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
