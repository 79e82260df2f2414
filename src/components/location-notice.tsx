import type { CurrentPositionResult } from '../domain/current-position';
import { Notice } from './notice';

interface Props {
  result: CurrentPositionResult | undefined;
  /** One sentence on why this screen needs the position. */
  reason: string;
  onLocate: () => void;
}

/** Explains a missing position and offers the fix. Returns null while locating or once found. */
export function describeMissingPosition({ result, reason, onLocate }: Props) {
  switch (result?.kind) {
    case 'permission-needed':
      return { message: reason, action: { label: 'Allow', onPress: onLocate } };
    case 'permission-blocked':
      return {
        message: `Location access is off. ${reason}`,
        action: { label: 'Open settings', onPress: onLocate },
      };
    case 'unavailable':
      return {
        message: 'Couldn’t find your location. Check that location is turned on.',
        action: { label: 'Try again', onPress: onLocate },
      };
    default:
      return null;
  }
}

export function LocationNotice(props: Props) {
  const content = describeMissingPosition(props);
  return (
    content && <Notice tone={props.result?.kind === 'permission-needed' ? 'info' : 'warning'} {...content} />
  );
}
