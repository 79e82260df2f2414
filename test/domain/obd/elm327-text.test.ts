import {
  parseProtocol,
  parseTextReply,
  parseVoltage,
  splitReplies,
} from '../../../src/domain/obd/elm327-text';

describe('splitReplies', () => {
  test('buffers text until the prompt arrives', () => {
    expect(splitReplies('410D28\r\r')).toEqual({ replies: [], remainder: '410D28\r\r' });
  });

  test('returns each of two replies, and the bytes after them', () => {
    expect(splitReplies('OK\r>12.5V\r>41')).toEqual({ replies: [['OK'], ['12.5V']], remainder: '41' });
  });

  test('drops a prompt with no text before it', () => {
    expect(splitReplies('\r\n>').replies).toEqual([]);
  });

  test('removes NUL bytes, non-ASCII bytes and line feeds', () => {
    expect(splitReplies('010D\r\n\xff41 0\0D 28 \r\n>').replies).toEqual([['010D', '41 0D 28']]);
  });
});

describe('parseTextReply', () => {
  test('takes the last line as the result', () => {
    expect(parseTextReply(['ATRV', '?', '12.5V'])).toEqual({ kind: 'text', text: '12.5V' });
  });

  test('reports a rejected command', () => {
    expect(parseTextReply(['ATRV', '?'])).toEqual({ kind: 'error', error: 'unknown-command' });
  });
});

test.each([
  ['12.6V', 12.6],
  ['9.81 v', 9.81],
  ['14.1', 14.1],
  ['ELM327 v2.1', null],
  ['41100250', null],
  ['', null],
])('parseVoltage(%j) is %j', (text, expected) => {
  expect(parseVoltage(text)).toBe(expected);
});

test.each([
  ['A7', '7'],
  ['3', '3'],
  ['A0', null],
  ['OK', null],
])('parseProtocol(%j) is %j', (text, expected) => {
  expect(parseProtocol(text)).toBe(expected);
});
