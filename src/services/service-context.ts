import { createDatabase, runBatch, type Database, type Statement } from '../database/database';
import { createEventEmitter, type EventEmitter } from '../domain/event-emitter';
import type { Ports } from '../ports/ports';

export interface ServiceContext {
  ports: Ports;
  database: Database;
  /** Emits after each `write`, which reloads the data on screen. */
  dataChanges: EventEmitter<void>;
  /** Runs `statements` in one transaction, then emits `dataChanges`. */
  write: (statements: readonly Statement[]) => Promise<void>;
  /** Reports an unexpected error that no caller can handle. Never throws. */
  reportError: (error: unknown) => void;
}

export function createServiceContext(ports: Ports): ServiceContext {
  const database = createDatabase(ports.openSqlite);
  const dataChanges = createEventEmitter();
  return {
    ports,
    database,
    dataChanges,
    write: async (statements) => {
      await runBatch(database, statements);
      dataChanges.emit();
    },
    reportError: (error) => ports.crashReporter.reportError(error),
  };
}
