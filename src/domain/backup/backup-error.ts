/** Why a backup or restore ended with nothing changed. */
export type BackupFailure =
  | 'cancelled'
  | 'foreign-file'
  | 'damaged-file'
  | 'unsupported-zip'
  | 'too-large'
  | 'newer-version'
  | 'live-trip';

export class BackupError extends Error {
  readonly kind: BackupFailure;

  constructor(kind: BackupFailure, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** Turns an expected failure into a value, and rethrows any other error. */
export function toFailureResult(error: unknown): { kind: BackupFailure } {
  if (error instanceof BackupError) return { kind: error.kind };
  throw error;
}
