import { openDatabaseAsync } from 'expo-sqlite';
import { openDeviceSqlite } from '../../src/platform/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openWithStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (parameters) => ({ getAllAsync: async () => [parameters] })),
    finalizeAsync: jest.fn(async () => undefined),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openDeviceSqlite() };
}

test('binds the parameters and returns rows as arrays', async () => {
  const { connection } = await openWithStatement();

  expect(await connection.execute('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('finalizes each statement', async () => {
  const { connection, statement } = await openWithStatement();

  await connection.execute('SELECT 1');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('rejects with the error of the statement when finalizing fails too', async () => {
  const { connection, statement } = await openWithStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));

  await expect(connection.execute('INSERT INTO trips DEFAULT VALUES')).rejects.toThrow('constraint failed');
});
