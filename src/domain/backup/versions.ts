import type { RecordPage } from './record-page';

/** Converts a page to the next version. It returns no page to drop a table, and several to split one. */
type MigrationStep = (page: RecordPage) => RecordPage[];

/** The step at index 0 converts version 1 to version 2. Never edit a released step; see docs/backup.md. */
const MIGRATION_STEPS: readonly MigrationStep[] = [];

export const BACKUP_VERSION = MIGRATION_STEPS.length + 1;

export function migratePage(page: RecordPage, fromVersion: number, steps = MIGRATION_STEPS): RecordPage[] {
  return steps.slice(fromVersion - 1).reduce((pages, applyStep) => pages.flatMap(applyStep), [page]);
}
