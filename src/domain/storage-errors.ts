/**
 * The messages of SQLite, Android and iOS. expo-file-system drops the iOS error code and keeps only the
 * description, which is in the app's language and so always English.
 */
const DISK_FULL_MESSAGE = /database or disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL_MESSAGE.test(error.message) || isDiskFullError(error.cause));
}
