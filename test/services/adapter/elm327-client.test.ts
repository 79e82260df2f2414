import { AdapterConnectionError, createElm327Client } from '../../../src/services/adapter/elm327-client';
import { createFakeClock } from '../../fakes/clock';

function createClient(write = jest.fn(async () => {})) {
  const clock = createFakeClock();
  return { clock, write, client: createElm327Client(write, clock) };
}

test('names several PIDs in one request', () => {
  const { client, write } = createClient();

  void client.requestPids(['0C', '0D']);

  expect(write.mock.calls).toEqual([['010C0D\r']]);
});

test('joins chunks up to the prompt', async () => {
  const { client } = createClient();
  const readings = client.requestPids(['0D']);

  ['41 0', 'D 28\r', '\r>'].forEach(client.receiveChunk);

  expect(await readings).toEqual([{ ecu: null, pid: '0D', dataHex: '28' }]);
});

test('keeps waiting after the late prompt of an earlier command', async () => {
  const { client } = createClient();
  const reply = client.sendAtCommand('ATRV');

  ['\r>', '12.5V\r>'].forEach(client.receiveChunk);

  expect(await reply).toBe('12.5V');
});

test('takes the later of two replies in one chunk', async () => {
  const { client } = createClient();
  const reply = client.sendAtCommand('ATRV');

  client.receiveChunk('OK\r>12.5V\r>');

  expect(await reply).toBe('12.5V');
});

test('discards bytes that arrived before the command', async () => {
  const { client } = createClient();
  client.receiveChunk('410D63\r>410D64\r');
  const readings = client.requestPids(['0D']);

  client.receiveChunk('NO DATA\r>');

  expect(await readings).toEqual([]);
});

test('refuses a second command while one is in flight', async () => {
  const { client, write } = createClient();
  void client.sendCommand('ATZ');

  await expect(client.sendCommand('ATE0')).rejects.toThrow('already pending');
  expect(write).toHaveBeenCalledTimes(1);
});

test.each([
  { elapsedMs: 9999, expectedCallCount: 0 },
  { elapsedMs: 10_000, expectedCallCount: 1 },
])('has timed out $expectedCallCount times after $elapsedMs ms', async ({ elapsedMs, expectedCallCount }) => {
  const { client, clock } = createClient();
  const onError = jest.fn();
  client.sendCommand('ATZ').catch(onError);

  await clock.advanceTime(elapsedMs);

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});

test('rejects a command whose write fails', async () => {
  const { client } = createClient(jest.fn().mockRejectedValue(new Error('GATT error')));

  await expect(client.sendCommand('ATZ')).rejects.toBeInstanceOf(AdapterConnectionError);
});

test('ends an idle wait when closed', async () => {
  const { client } = createClient();
  const wait = client.waitForDelay(1000);

  client.close();

  await expect(wait).rejects.toBeInstanceOf(AdapterConnectionError);
});

test('writes nothing after it is closed', async () => {
  const { client, write } = createClient();
  client.close();

  await expect(client.sendCommand('ATZ')).rejects.toBeInstanceOf(AdapterConnectionError);
  expect(write).not.toHaveBeenCalled();
});
