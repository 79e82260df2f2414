import type { CurrentPositionResult } from '../domain/current-position';
import { Notice } from './notice';

interface Props {
  result: CurrentPositionResult | undefined;
  /** One sentence on why this screen needs the position. */
  reason: string;
  onLocate: () => void;
}

/** Explains a missing position and offers the fix. Renders nothing while locating or once found. */
export function LocationNotice({ result, reason, onLocate }: Props) {
  switch (result?.kind) {
    case 'permission-needed':
      return <Notice tone="info" message={reason} action={{ label: 'Allow', onPress: onLocate }} />;
    case 'permission-blocked':
      return (
        <Notice
          message={`Location access is off. ${reason}`}
          action={{ label: 'Open settings', onPress: onLocate }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          message="Couldn’t find your location. Check that location is turned on."
          action={{ label: 'Try again', onPress: onLocate }}
        />
      );
    default:
      return null;
  }
}
