/** The decisions of a hub. The simulated hub and the firmware's C++ both run these cases. */

export type Step =
  | { kind: 'command'; uptimeMs: number; message: Record<string, unknown>; expected: string }
  | { kind: 'capture'; uptimeMs: number; timingCount: number; expected: 'publish' | 'drop' }
  | { kind: 'transmission'; uptimeMs: number; expected: 'recorded' };

const UINT32_MAX = 2 ** 32 - 1;

function sendCommand(fields: Record<string, unknown>, expected: string, uptimeMs = 1000): Step {
  const message = { id: 'a', op: 'send', exp: 8000, hz: 38_000, us: [9000, 4500, 560], ...fields };
  return { kind: 'command', uptimeMs, message, expected };
}

function receiveCapture(uptimeMs: number, expected: 'publish' | 'drop', timingCount = 67): Step {
  return { kind: 'capture', uptimeMs, timingCount, expected };
}

function endTransmission(uptimeMs: number): Step {
  return { kind: 'transmission', uptimeMs, expected: 'recorded' };
}

function sendOtherCommands(count: number): Step[] {
  return Array.from({ length: count }, (_, index) => sendCommand({ id: `other-${index}` }, 'send'));
}

export const CASES: Record<string, Step[]> = {
  'executes each operation': [
    sendCommand({}, 'send'),
    sendCommand({ id: 'b', op: 'restart', hz: undefined, us: undefined }, 'restart'),
    sendCommand({ id: 'c', op: 'reset', hz: undefined, us: undefined }, 'reset'),
  ],
  'refuses an unknown or missing operation': [
    sendCommand({ op: 'learn' }, 'invalid'),
    sendCommand({ op: undefined }, 'invalid'),
  ],
  'ignores a command unless its id has 1 to 40 bytes': [
    sendCommand({ id: undefined }, 'ignore'),
    sendCommand({ id: '' }, 'ignore'),
    sendCommand({ id: 'x'.repeat(41) }, 'ignore'),
    sendCommand({ id: 'é'.repeat(21) }, 'ignore'),
    sendCommand({ id: 'x'.repeat(40) }, 'send'),
  ],
  'executes an id once': [sendCommand({}, 'send'), sendCommand({}, 'duplicate')],
  'reports a repeat after the deadline as a duplicate': [
    sendCommand({}, 'send'),
    sendCommand({}, 'duplicate', 9000),
  ],
  'remembers an id through 15 later commands': [
    sendCommand({}, 'send'),
    ...sendOtherCommands(15),
    sendCommand({}, 'duplicate'),
  ],
  'forgets an id after 16 later commands': [
    sendCommand({}, 'send'),
    ...sendOtherCommands(16),
    sendCommand({}, 'send'),
  ],
  'does not remember a refused id': [
    sendCommand({ hz: 0 }, 'invalid'),
    sendCommand({ exp: 999 }, 'expired'),
    sendCommand({}, 'send'),
  ],
  'executes up to the deadline and not after it': [
    sendCommand({}, 'expired', 8001),
    sendCommand({ op: 'reset' }, 'expired', 8001),
    sendCommand({}, 'send', 8000),
  ],
  'compares the deadline across the uptime wrap': [
    sendCommand({ exp: UINT32_MAX - 10 }, 'expired', 5),
    sendCommand({ exp: 5000 }, 'send', UINT32_MAX - 2000),
  ],
  'refuses a deadline that is not an unsigned 32-bit integer': [undefined, -1, 8000.5, 2 ** 32].map(
    exp => sendCommand({ exp }, 'invalid'),
  ),
  'accepts carriers from 30 to 60 kHz': [
    sendCommand({ hz: undefined }, 'invalid'),
    sendCommand({ hz: 29_999 }, 'invalid'),
    sendCommand({ hz: 60_001 }, 'invalid'),
    sendCommand({ hz: 30_000 }, 'send'),
    sendCommand({ id: 'b', hz: 60_000 }, 'send'),
  ],
  'accepts 1 to 1,024 timings': [
    sendCommand({ us: [] }, 'invalid'),
    sendCommand({ us: Array(1025).fill(500) }, 'invalid'),
    sendCommand({ us: Array(1024).fill(500) }, 'send'),
  ],
  'refuses a timing that is not a positive integer': [0, -560, 560.5].map(timing =>
    sendCommand({ us: [9000, timing, 560] }, 'invalid'),
  ),
  'accepts frames of up to two seconds': [
    sendCommand({ us: [1_000_000, 1_000_001] }, 'invalid'),
    sendCommand({ us: [UINT32_MAX, 2] }, 'invalid'),
    sendCommand({ us: [1_000_000, 1_000_000] }, 'send'),
  ],
  'publishes a capture right after boot': [receiveCapture(0, 'publish')],
  'drops a lone mark as noise': [receiveCapture(0, 'drop', 1), receiveCapture(0, 'publish', 3)],
  'drops captures for 300 ms after its own frame': [
    endTransmission(1000),
    receiveCapture(1299, 'drop'),
    receiveCapture(1300, 'publish'),
  ],
  'drops its echo across the uptime wrap': [
    endTransmission(UINT32_MAX - 99),
    receiveCapture(199, 'drop'),
    receiveCapture(200, 'publish'),
  ],
  'publishes at most five captures in any second': [
    ...[0, 100, 200, 300, 400].map(uptimeMs => receiveCapture(uptimeMs, 'publish')),
    receiveCapture(999, 'drop'),
    receiveCapture(1000, 'publish'),
    receiveCapture(1099, 'drop'),
  ],
};
