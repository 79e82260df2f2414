export interface EcuMessage {
  /** The sender's address, or null when the adapter prints no headers. */
  ecu: string | null;
  /** Starts at the service byte. */
  payloadHex: string;
  /** False when a frame or a digit was lost. */
  isComplete: boolean;
}

/** A whole message is a first frame that needs no consecutive frames. */
type Frame =
  | { kind: 'first'; ecu: string | null; byteCount: number; dataHex: string }
  | { kind: 'consecutive'; ecu: string | null; index: number; dataHex: string };

type FirstFrame = Extract<Frame, { kind: 'first' }>;

/** An 11-bit or 29-bit address, the ISO 15765-2 frame type, and whole bytes. */
const CAN_FRAME = /^(7E[89A-F]|18DAF1[\dA-F]{2})([012])([\dA-F](?:[\dA-F]{2}){1,7})$/;
/** SAE J1850, ISO 9141 and KWP 2000: two header bytes, the address, the payload and a checksum. */
const PRE_CAN_FRAME = /^(?:4[18]6B|8[\dA-F]F1)([\dA-F]{2})([\dA-F]+)[\dA-F]{2}$/;
const HEADERLESS_MESSAGE = /^(?:4[\dA-F]|7F)[\dA-F]+$/;
/** Without headers, a multi-frame message is a line with its byte count, then numbered lines. */
const HEADERLESS_BYTE_COUNT = /^0[\dA-F]{2}$/;
const HEADERLESS_NUMBERED_FRAME = /^([\dA-F]):((?:[\dA-F]{2}){1,7})$/;

/** Frame 0 of a message carries 6 bytes, and each later frame 7. */
function getByteOffset(frameIndex: number): number {
  return frameIndex === 0 ? 0 : 6 + (frameIndex - 1) * 7;
}

function createWholeFrame(ecu: string | null, dataHex: string): Frame {
  return { kind: 'first', ecu, byteCount: Math.ceil(dataHex.length / 2), dataHex };
}

function parseCanFrame([, ecu = '', frameType, body = '']: RegExpExecArray): Frame {
  const fieldDigitCount = frameType === '1' ? 3 : 1;
  const field = parseInt(body.slice(0, fieldDigitCount), 16);
  const dataHex = body.slice(fieldDigitCount);
  return frameType === '2'
    ? { kind: 'consecutive', ecu, index: field, dataHex }
    : { kind: 'first', ecu, byteCount: field, dataHex };
}

/** Clones acknowledge ATH1 and ATS0 and ignore them, so each line's own shape gives its format. */
function parseFrame(line: string): Frame | null {
  const text = line.replace(/ /g, '').toUpperCase();

  const canMatch = CAN_FRAME.exec(text);
  if (canMatch) return parseCanFrame(canMatch);

  const [, ecu, payloadHex] = PRE_CAN_FRAME.exec(text) ?? [];
  if (ecu && payloadHex) return createWholeFrame(ecu, payloadHex);

  if (HEADERLESS_MESSAGE.test(text)) return createWholeFrame(null, text);
  if (HEADERLESS_BYTE_COUNT.test(text)) {
    return { kind: 'first', ecu: null, byteCount: parseInt(text, 16), dataHex: '' };
  }

  const [, index, dataHex] = HEADERLESS_NUMBERED_FRAME.exec(text) ?? [];
  return index && dataHex ? { kind: 'consecutive', ecu: null, index: parseInt(index, 16), dataHex } : null;
}

/** Joins frames, which several ECUs may interleave, into messages. Lines that are not frames are skipped. */
export function assembleMessages(lines: readonly string[]): EcuMessage[] {
  const messages: FirstFrame[] = [];
  const latestMessageByEcu = new Map<string | null, FirstFrame>();

  for (const frame of lines.map(parseFrame)) {
    if (!frame) continue;
    const message = latestMessageByEcu.get(frame.ecu);
    if (frame.kind === 'first') {
      messages.push(frame);
      latestMessageByEcu.set(frame.ecu, frame);
    } else if (message?.dataHex.length === getByteOffset(frame.index) * 2) {
      message.dataHex += frame.dataHex;
    }
  }

  return messages.map(({ ecu, byteCount, dataHex }) => ({
    ecu,
    payloadHex: dataHex.slice(0, byteCount * 2),
    isComplete: dataHex.length >= byteCount * 2,
  }));
}
