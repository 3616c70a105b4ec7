import {
  DURATIONS_MS,
  type ApplianceType,
  type Capture,
  type CodeSetOption,
} from '@hearthbeam/contract';
import {
  createLearnedFrame,
  formatIrCode,
  getTestKeys,
  identifyFrame,
  listBrands,
  listCandidates,
} from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import { parseIrCodeInput } from '../../../server/src/codes/ir-code';
import { requireHubAck, requireOnline, requireOwnedHub, requireRow } from '../access';
import type { Handlers } from '../handler';
import type { FakeState, StoredCapture } from '../state';

function toCodeSetOption(type: ApplianceType, codeSetId: string): CodeSetOption {
  return { codeSetId, secondKey: type === 'ac' ? 'temperature' : getTestKeys(codeSetId).secondKey };
}

function getCaptureStatus(state: FakeState, { status, expiresAt }: Capture): Capture['status'] {
  return status === 'listening' && state.hasPassed(expiresAt) ? 'expired' : status;
}

function requireOwnedCapture(state: FakeState, userId: string, captureId: string): StoredCapture {
  return requireRow(state.captures, ({ id, hub }) => id === captureId && hub.ownerId === userId);
}

export function captureSignal(state: FakeState, hubId: string, timings: number[]): void {
  const capture = state.captures.findLast(({ hub }) => hub.id === hubId);
  if (!capture || getCaptureStatus(state, capture) !== 'listening') {
    throw new Error(`Hub ${hubId} has no open capture`);
  }
  const frame = createLearnedFrame(timings);
  if (!frame) return;
  capture.status = 'captured';
  capture.irCode = formatIrCode(frame);
  capture.matches = identifyFrame(capture.type, timings, capture.brand).map(({ codeSet }) =>
    toCodeSetOption(capture.type, codeSet),
  );
}

export const codeHandlers = {
  listBrands: ({ query }) => ({ brands: listBrands(query.type) }),

  listCodeCandidates: ({ query: { type, brand } }) => ({
    candidates: listCandidates(type, brand).map(candidate => ({
      ...toCodeSetOption(type, candidate.codeSet),
      alternatives: candidate.alternatives.map(codeSet => toCodeSetOption(type, codeSet)),
    })),
  }),

  parseCode: ({ body }) => ({ irCode: formatIrCode(parseIrCodeInput(body.text, 'text')) }),

  testCode({ state, user, params }) {
    requireHubAck(requireOwnedHub(state, user.id, params.id));
    return {};
  },

  startCapture({ state, user, params, body }) {
    const hub = requireOwnedHub(state, user.id, params.id);
    requireOnline(hub);
    const capture: StoredCapture = {
      ...body,
      id: nanoid(),
      hub,
      status: 'listening',
      expiresAt: state.getTimestamp(DURATIONS_MS.captureTimeout),
      irCode: null,
      matches: [],
    };
    state.captures.push(capture);
    return capture;
  },

  getCapture({ state, user, params }) {
    const capture = requireOwnedCapture(state, user.id, params.id);
    return { ...capture, status: getCaptureStatus(state, capture) };
  },

  cancelCapture({ state, user, params }) {
    requireOwnedCapture(state, user.id, params.id).expiresAt = state.getTimestamp();
    return {};
  },
} satisfies Partial<Handlers>;
