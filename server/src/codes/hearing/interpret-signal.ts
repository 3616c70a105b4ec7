import type { AcCapabilities, Appliance, SetParams, UserAction } from '@hearthbeam/contract';
import type { AcMatch, HeardSignal } from '@hearthbeam/infrared';

/** Keeps the settings that the appliance can hold. An off frame's other settings are not obeyed. */
function convertAcMatch(ac: AcCapabilities, isOn: boolean, match: AcMatch): UserAction | null {
  const { mode, setTempC, fanSpeed, swing } = match.state;
  const power = match.togglesPower ? !isOn : match.state.power;
  if (power === false) return { action: 'set', params: { power } };

  const params: SetParams = power ? { power } : {};
  if (!mode || ac.modes[mode] !== undefined) {
    if (mode) params.mode = mode;
    if (setTempC !== undefined) params.setTempC = Math.round(setTempC);
  }
  if (fanSpeed !== undefined && ac.fanSpeeds.includes(fanSpeed)) params.fanSpeed = fanSpeed;
  if (swing !== undefined && ac.hasSwing) params.swing = swing;
  return Object.keys(params).length > 0 ? { action: 'set', params } : null;
}

/** Returns what `signal` does to `appliance`, or null if the appliance ignores it. */
export function interpretSignal(appliance: Appliance, signal: HeardSignal): UserAction | null {
  const { codeSetId, capabilities, learnedKeys, state } = appliance;
  const match = codeSetId === null ? null : signal.decodeForCodeSet(codeSetId);
  if (match && 'state' in match && capabilities.ac) {
    return convertAcMatch(capabilities.ac, state.power, match);
  }

  const matchingKeys = learnedKeys.filter(({ irCode }) => signal.matchesLearnedKey(irCode));
  const learnedKey = matchingKeys.find(({ role }) => role !== null) ?? matchingKeys[0];
  const isReplaced = (role: string): boolean => learnedKeys.some(key => key.role === role);
  // Only a key with a role moves the state, so the code set's key goes before a plain learned one.
  if (!learnedKey?.role && match && 'key' in match && !isReplaced(match.key)) {
    return { action: 'press', params: { key: match.key } };
  }
  return learnedKey ? { action: 'pressLearned', params: { keyId: learnedKey.id } } : null;
}
