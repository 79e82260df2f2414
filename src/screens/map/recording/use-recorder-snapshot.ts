import { useSyncExternalStore } from 'react';
import { useServices } from '../../../hooks/use-services';
import type { RecorderSnapshot } from '../../../services/recording/recorder-loop';

/** Renders the caller only when the selected value changes. The snapshot itself changes every live second. */
export function useRecorderSnapshot<Value>(selectValue: (snapshot: RecorderSnapshot) => Value): Value {
  const { recorder } = useServices();
  return useSyncExternalStore(recorder.subscribe, () => selectValue(recorder.getSnapshot()));
}

export function useIsTripLive(): boolean {
  return useRecorderSnapshot(({ liveTrip }) => liveTrip !== null);
}
