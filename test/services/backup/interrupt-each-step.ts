import { startServices } from '../../../src/services/create-services';
import { createEmptyApp, type TestApp } from '../../support/test-app';
import type { TestPorts } from '../../support/test-ports';

/** An error fails one operation. A kill also fails every later one, so no cleanup code has any effect. */
type Interruption = 'error' | 'kill';

/** Wraps `ports` so that the SQL statement or file operation at `stepIndex` is interrupted. */
function createInterruptedPorts(ports: TestPorts, interruption: Interruption, stepIndex: number) {
  let stepCount = 0;

  function startStep() {
    const index = stepCount++;
    if (index === stepIndex || (interruption === 'kill' && index > stepIndex)) throw new Error('Interrupted');
  }

  function wrapOperation<Parameters extends unknown[], Result>(
    operation: (...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters) => {
      startStep();
      return operation(...parameters);
    };
  }

  function wrapFileStore(store: TestPorts['cacheFiles']): TestPorts['cacheFiles'] {
    return {
      ...store,
      deleteFile: wrapOperation(store.deleteFile),
      deleteDirectory: wrapOperation(store.deleteDirectory),
      openReader: wrapOperation((path) => {
        const reader = store.openReader(path);
        return { ...reader, readBytes: wrapOperation(reader.readBytes), close: wrapOperation(reader.close) };
      }),
      openWriter: wrapOperation((path) => {
        const writer = store.openWriter(path);
        return { writeBytes: wrapOperation(writer.writeBytes), close: wrapOperation(writer.close) };
      }),
      readFile: wrapOperation(store.readFile),
      writeFile: wrapOperation((path, content) => {
        store.writeFile(path, content.slice(0, 1));
        startStep();
        store.writeFile(path, content);
      }),
    };
  }

  const interruptedPorts = {
    ...ports,
    cacheFiles: wrapFileStore(ports.cacheFiles),
    documentFiles: wrapFileStore(ports.documentFiles),
    async openSqlite() {
      const execute = wrapOperation((await ports.openSqlite()).execute);
      return { execute: async (sql, parameters) => execute(sql, parameters) };
    },
  };

  return { interruptedPorts, wasInterrupted: () => stepCount > stepIndex };
}

/** Runs `operation` once for each of its steps, interrupts that step, and yields the restarted app. */
export async function* interruptEachStep(
  interruption: Interruption,
  createApp: () => Promise<TestApp>,
  operation: (app: TestApp) => Promise<unknown>,
) {
  let { ports } = await createApp();
  for (let stepIndex = 0; ; stepIndex += 1) {
    const { interruptedPorts, wasInterrupted } = createInterruptedPorts(ports, interruption, stepIndex);
    const hasResolved = await operation(createEmptyApp(interruptedPorts)).then(
      () => true,
      () => false,
    );

    if (stepIndex === 0 && !wasInterrupted()) throw new Error('operation must call an interruptible port');

    // SQLite discards the open transaction of a process that ends.
    await (await ports.openSqlite()).execute('ROLLBACK').catch(() => undefined);
    const restartedApp = createEmptyApp(ports);
    await startServices(restartedApp.services);

    yield { restartedApp, hasResolved };
    if (!wasInterrupted()) return;
    if (hasResolved) ({ ports } = await createApp());
  }
}
