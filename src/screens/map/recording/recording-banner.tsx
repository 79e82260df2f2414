import { useMutation } from '@tanstack/react-query';
import { Notice } from '../../../components/notice';
import type { RecordingProblem } from '../../../domain/recording/recording-problem';
import { useServices } from '../../../hooks/use-services';
import { useRecorderSnapshot } from './use-recorder-snapshot';

const TEXT_BY_PROBLEM: Record<RecordingProblem, { message: string; actionLabel: string }> = {
  'storage-failed': {
    message: 'Your trip can’t be saved. Free some storage on this phone, and don’t close the app.',
    actionLabel: 'Settings',
  },
  'location-disabled': {
    message: 'Location is turned off on this phone, so drives can’t be recorded by GPS.',
    actionLabel: 'Turn on',
  },
  'location-denied': {
    message: 'Allow location so that this trip is still measured if the adapter drops.',
    actionLabel: 'Allow',
  },
  'location-approximate': {
    message: 'Turn on precise location. An approximate one can’t measure a drive.',
    actionLabel: 'Settings',
  },
  'background-denied': {
    message: 'Auto-detection is off. Allow location all the time to record drives while the app is closed.',
    actionLabel: 'Allow',
  },
  'battery-restricted': {
    message: 'Battery saving can stop recording. Set this app’s battery use to Unrestricted.',
    actionLabel: 'Settings',
  },
};

export function RecordingBanner() {
  const { recorder } = useServices();
  const problem = useRecorderSnapshot((snapshot) => snapshot.problem);
  const fixProblem = useMutation({ mutationFn: recorder.fixProblem });
  if (!problem) return null;

  const { message, actionLabel } = TEXT_BY_PROBLEM[problem];
  return (
    <Notice
      tone={problem === 'storage-failed' ? 'error' : 'warning'}
      message={message}
      action={{ label: actionLabel, onPress: () => fixProblem.mutate(problem) }}
    />
  );
}
