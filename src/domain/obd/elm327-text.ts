const PROMPT = '>';

/** Source: the ELM327 datasheet, "Error messages and alerts". */
const ERROR_PATTERNS = [
  { error: 'no-data', pattern: /^NO DATA/ },
  { error: 'unknown-command', pattern: /^\?$/ },
  { error: 'unable-to-connect', pattern: /UNABLE TO CONNECT/ },
  { error: 'stopped', pattern: /STOPPED/ },
  { error: 'can-error', pattern: /^CAN ERROR/ },
  { error: 'bus-init-error', pattern: /^BUS INIT.*ERROR/ },
  { error: 'bus-busy', pattern: /BUS BUSY/ },
  { error: 'bus-error', pattern: /^(BUS|FB) ERROR/ },
  { error: 'data-error', pattern: /(DATA|RX) ERROR/ },
  { error: 'buffer-full', pattern: /BUFFER FULL/ },
  { error: 'low-voltage-reset', pattern: /LV RESET/ },
  { error: 'internal-error', pattern: /^ERR\d\d/ },
] as const;

export type Elm327Error = (typeof ERROR_PATTERNS)[number]['error'];

type TextReply = { kind: 'text'; text: string } | { kind: 'error'; error: Elm327Error };

/** Adapters insert NUL bytes at random, and bytes above 0x7F after a reset. */
function splitLines(reply: string): string[] {
  return reply
    .replace(/[^ -~\r\n]/g, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/**
 * Splits received bytes into replies, each a list of lines, and the bytes after the last prompt.
 * A prompt with no text before it is the late end of an earlier reply, and is dropped.
 */
export function splitReplies(received: string): { replies: string[][]; remainder: string } {
  const segments = received.split(PROMPT);
  const remainder = segments.pop() ?? '';
  return { replies: segments.map(splitLines).filter((lines) => lines.length > 0), remainder };
}

export function findElm327Error(lines: readonly string[]): Elm327Error | undefined {
  return ERROR_PATTERNS.find(({ pattern }) => lines.some((line) => pattern.test(line)))?.error;
}

/** Parses the reply to an AT command. The last line is the result; earlier ones are echo or noise. */
export function parseTextReply(lines: readonly string[]): TextReply {
  const text = lines[lines.length - 1] ?? '';
  const error = findElm327Error([text]);
  return error ? { kind: 'error', error } : { kind: 'text', text };
}

/** Parses the reply to ATRV, such as "12.6V". */
export function parseVoltage(text: string): number | null {
  return /^\d+\.\d+ ?V?$/i.test(text) ? parseFloat(text) : null;
}

/** Parses the reply to ATDPN: a protocol digit, after an "A" if it was found by search. 0 is none. */
export function parseProtocol(text: string): string | null {
  return /^A?([1-9])$/.exec(text)?.[1] ?? null;
}
