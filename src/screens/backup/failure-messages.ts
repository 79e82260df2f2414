import type { BackupFailure } from '../../domain/backup/backup-error';

const FAILURE_MESSAGES: Record<Exclude<BackupFailure, 'cancelled'>, string> = {
  'foreign-file':
    'That file isn’t a backup from this app. Look for a name that starts with “fuel-route-planner-backup”.',
  'damaged-file': 'That file is incomplete or damaged. Download or copy it again, or choose another backup.',
  'unsupported-zip':
    'That file has a password, or was zipped in a way this app can’t open. Choose the original backup.',
  'too-large': 'That is more than a backup can hold. The limit is 4 GB in all, and 16 MB for one photo.',
  'newer-version': 'That backup is from a newer version of this app. Update the app, then try again.',
  'live-trip': 'A trip is being recorded. Finish it before you restore a backup.',
};

/** Returns null where the user needs no message. */
export function describeFailure(kind: BackupFailure): string | null {
  return kind === 'cancelled' ? null : `${FAILURE_MESSAGES[kind]} Nothing was changed.`;
}
