import { randomUUID } from 'node:crypto';
import ky from 'ky';
import { createFakeHardware } from '../../dev/fakes/hardware';
import { createBackendPorts } from '../../src/platform/backend-ports';
import type { Device } from '../../src/ports/device';
import { createFakeBackend } from '../fakes/backend';
import { createFakeClock } from '../fakes/clock';
import { createMemorySqlite } from '../fakes/sqlite';

export type TestPorts = ReturnType<typeof createTestPorts>;

export function createTestPorts(clock = createFakeClock()) {
  const backend = createFakeBackend(clock);
  const device: Device = {
    locale: { languageTag: 'en-IE', country: 'IE' },
    operatingSystem: { name: 'ios', version: '26.0' },
    appVersion: '1.2.3',
  };
  return {
    ...createFakeHardware(clock),
    ...createBackendPorts(
      ky.create({ prefixUrl: 'http://backend.test', retry: 0, timeout: false, fetch: backend.fetchResponse }),
    ),
    backend,
    clock,
    createId: (): string => randomUUID(),
    device,
    openSqlite: createMemorySqlite(),
  };
}
