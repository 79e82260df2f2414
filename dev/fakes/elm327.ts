import type { ObdSignal, ObdValues } from '../../src/domain/obd/sample';
import type { Clock } from '../../src/ports/clock';
import { encodePidData } from './elm327-ecu';
import { formatMessage, type FakeProtocol } from './elm327-frames';

/** The payload of a BLE notification at the default MTU. */
const CHUNK_LENGTH = 20;
const PROTOCOL_DIGITS: Record<FakeProtocol, string> = { kwp: '5', can11: '6', can29: '7' };
const CHARGING_VOLTAGE = 14.2;
export const RESTING_VOLTAGE = 12.4;

interface FakeElm327Options {
  supportedSignals: readonly ObdSignal[];
  protocol: FakeProtocol;
  /** At 0 a reply arrives in a microtask, with no timer. */
  latencyMs: number;
  multiPid: 'supported' | 'first-pid-only' | 'rejected' | 'hangs';
  /** Acknowledges ATE, ATS and ATH without applying them, as some clones do. */
  ignoresSettings: boolean;
  /** Returns the raw reply to use for a command, an empty string for none, or undefined for the usual one. */
  overrideReply: (command: string) => string | undefined;
}

const DEFAULT_OPTIONS: FakeElm327Options = {
  supportedSignals: ['rpm', 'speedKmh', 'fuelRateLph'],
  protocol: 'can11',
  latencyMs: 0,
  multiPid: 'supported',
  ignoresSettings: false,
  overrideReply: () => undefined,
};

const IDLING_CAR_STATE: ObdValues = {
  rpm: 800,
  speedKmh: 0,
  fuelRateLph: 0.8,
  fuelRateGramsPerSecond: 0.16,
  airflowGramsPerSecond: 2.4,
  absoluteLoadPercent: 20,
  odometerKm: 42_000,
};

/** Echo, spaces and headers, keyed by the letter of their AT command. */
const POWER_ON_SETTINGS = { E: true, S: true, H: false };

export type FakeElm327 = ReturnType<typeof createFakeElm327>;

/** An ELM327 adapter in a car, at byte level. The ignition starts off. */
export function createFakeElm327(clock: Clock) {
  const options = { ...DEFAULT_OPTIONS };
  const carState = { ...IDLING_CAR_STATE };
  const commands: string[] = [];
  let settings = POWER_ON_SETTINGS;
  let selectedProtocol = '0';
  let hasFoundProtocol = false;
  let isIgnitionOn = false;
  let voltage = RESTING_VOLTAGE;
  let pollRequestCount = 0;

  function executeAtCommand(command: string): string[] {
    const [, settingLetter, settingValue] = /^AT([ESH])([01])$/.exec(command) ?? [];
    if (settingLetter) {
      if (!options.ignoresSettings) settings = { ...settings, [settingLetter]: settingValue === '1' };
      return ['OK'];
    }
    if (command === 'ATZ') {
      settings = POWER_ON_SETTINGS;
      hasFoundProtocol = false;
      return ['', '', 'ELM327 v1.5'];
    }
    if (/^ATSP\d$/.test(command)) {
      selectedProtocol = command.slice(-1);
      hasFoundProtocol = false;
      return ['OK'];
    }
    if (command === 'ATDPN') {
      const foundProtocol = hasFoundProtocol ? PROTOCOL_DIGITS[options.protocol] : '0';
      return [selectedProtocol === '0' ? `A${foundProtocol}` : selectedProtocol];
    }
    return command === 'ATRV' ? [`${voltage.toFixed(1)}V`] : ['?'];
  }

  function buildEcuReply(pids: number[]): string[] {
    const data = pids.flatMap((pid) => {
      const bytes = encodePidData(pid, options.supportedSignals, carState);
      return bytes ? [pid, ...bytes] : [];
    });
    if (!isIgnitionOn || data.length === 0) return ['NO DATA'];
    const lines = formatMessage([0x41, ...data], options.protocol, settings.H);
    return lines.map((fields) => fields.join(settings.S ? ' ' : ''));
  }

  function executePidRequest(pids: number[]): string[] {
    if (selectedProtocol === '0' && !hasFoundProtocol) {
      hasFoundProtocol = isIgnitionOn;
      return ['SEARCHING...', ...(isIgnitionOn ? executePidRequest(pids) : ['UNABLE TO CONNECT'])];
    }
    if (!hasFoundProtocol && selectedProtocol !== PROTOCOL_DIGITS[options.protocol]) return ['CAN ERROR'];
    if (pids.length > 1 && options.protocol === 'kwp') return ['NO DATA'];
    if (pids.length > 1 && options.multiPid === 'rejected') return ['?'];
    return buildEcuReply(options.multiPid === 'first-pid-only' ? pids.slice(0, 1) : pids);
  }

  function buildReply(command: string): string {
    const echo = settings.E ? [command] : [];
    const pidDigits = /^01((?:[\dA-F]{2}){1,6})$/.exec(command)?.[1];
    const pids = pidDigits?.match(/../g)?.map((pid) => parseInt(pid, 16)) ?? [];
    if (pids.some((pid) => pid % 32 !== 0)) pollRequestCount += 1;
    if (pids.length > 1 && options.multiPid === 'hangs') return '';
    const lines = pids.length > 0 ? executePidRequest(pids) : executeAtCommand(command);
    return `${[...echo, ...lines].join('\r')}\r\r>`;
  }

  return {
    /** Every command received since `clearCommands`, without its carriage return. */
    commands,
    clearCommands() {
      commands.length = 0;
    },
    /** Requests for anything but a support bitmap, answered or not. */
    getPollRequestCount: () => pollRequestCount,

    configure(changes: Partial<FakeElm327Options>) {
      Object.assign(options, changes);
    },
    /** A null value leaves its PID unanswered. */
    setCarState(changes: Partial<ObdValues>) {
      Object.assign(carState, changes);
    },
    setIgnition(isOn: boolean) {
      isIgnitionOn = isOn;
      voltage = isOn ? CHARGING_VOLTAGE : RESTING_VOLTAGE;
    },
    setVoltage(volts: number) {
      voltage = volts;
    },

    /** Takes one command with its carriage return, and sends the reply to `onChunk` asynchronously. */
    receiveCommand(text: string, onChunk: (chunk: string) => void) {
      if (!text.endsWith('\r')) throw new Error(`text must end with a carriage return, received ${text}`);
      const command = text.replace(/\s/g, '').toUpperCase();
      commands.push(command);
      const reply = options.overrideReply(command) ?? buildReply(command);

      function sendReply() {
        for (let offset = 0; offset < reply.length; offset += CHUNK_LENGTH) {
          onChunk(reply.slice(offset, offset + CHUNK_LENGTH));
        }
      }

      if (options.latencyMs > 0) clock.startTimer(options.latencyMs, sendReply);
      else void Promise.resolve().then(sendReply);
    },
  };
}
