import type { RecordingProblem } from '../../domain/recording/recording-problem';
import type { Ports } from '../../ports/ports';

/** Shows the system prompt or settings page that fixes `problem`. */
export async function openProblemFix(
  { locationTracker, backgroundExecution, linking }: Ports,
  problem: RecordingProblem,
): Promise<void> {
  switch (problem) {
    case 'location-disabled':
    case 'location-denied':
    case 'location-approximate':
      return locationTracker.requestAccess('foreground');
    case 'background-denied':
      await locationTracker.requestAccess('background');
      if ((await locationTracker.getAccess()) !== 'background') return;
      return backgroundExecution.requestNotificationPermission();
    case 'battery-restricted':
      return backgroundExecution.openBatterySettings();
    case 'storage-failed':
      return linking.openAppSettings();
  }
}
