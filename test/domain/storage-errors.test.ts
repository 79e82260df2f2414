import { isDiskFullError } from '../../src/domain/storage-errors';

test.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “backup.zip” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('recognizes "%s"', (message) => {
  expect(isDiskFullError(new Error(message))).toBe(true);
});

test('recognizes a full disk as the cause of a failed query', () => {
  expect(isDiskFullError(new Error('Failed query', { cause: new Error('database or disk is full') }))).toBe(
    true,
  );
});

test('does not match another storage error', () => {
  expect(isDiskFullError(new Error('disk I/O error'))).toBe(false);
});
