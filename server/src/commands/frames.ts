import type { Transmission } from '@hearthbeam/contract';
import { renderAc, renderKey, renderLearnedKey, type Frame } from '@hearthbeam/infrared';
import type { HubMessage } from '../gateway/hub-connection';
import type { ApplianceSnapshot, DispatchedCommand } from './rows';

const FRAME_ID = /^([\w-]+)\.(\d+)$/;

function renderFrame(
  { codeSetId, learnedKeys }: ApplianceSnapshot,
  transmission: Transmission,
  pressCount: number,
): Frame | null {
  if (transmission.kind === 'ac') {
    const { state, previousPower } = transmission;
    return codeSetId ? renderAc(codeSetId, state, { power: previousPower }) : null;
  }
  const learnedKey = learnedKeys.find(key =>
    transmission.kind === 'key' ? key.role === transmission.key : key.id === transmission.keyId,
  );
  if (learnedKey) return renderLearnedKey(learnedKey.irCode, pressCount);
  return codeSetId && transmission.kind === 'key'
    ? renderKey(codeSetId, transmission.key, pressCount)
    : null;
}

/** Returns null when the appliance's codes cannot express one of `transmissions`. */
export function buildMessages(
  { command, appliance }: DispatchedCommand,
  transmissions: readonly Transmission[],
): HubMessage[] | null {
  const messages: HubMessage[] = [];
  for (const [frameIndex, transmission] of transmissions.entries()) {
    const frame = renderFrame(appliance, transmission, appliance.pressCount + frameIndex);
    if (!frame) return null;
    messages.push({ id: `${command.id}.${frameIndex}`, op: 'send', frame });
  }
  return messages;
}

/** Returns null unless `messageId` has the form that `buildMessages` gives. */
export function parseFrameId(messageId: string): { commandId: string; frameIndex: number } | null {
  const [, commandId, frameIndex] = FRAME_ID.exec(messageId) ?? [];
  return commandId ? { commandId, frameIndex: Number(frameIndex) } : null;
}
