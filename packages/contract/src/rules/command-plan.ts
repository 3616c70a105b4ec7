import type { Appliance, ApplianceSettings, LearnedKey } from '../schemas/appliances';
import type { AcFrameState, KeyRole } from '../schemas/capabilities';

/** The part of an appliance that the control rules read. */
export interface ControlledAppliance extends Pick<Appliance, 'capabilities' | 'levelCount'> {
  learnedKeys: readonly Pick<LearnedKey, 'id' | 'role'>[];
}

/** One infrared frame to build and send. */
export type Transmission =
  | { kind: 'ac'; state: AcFrameState; previousPower: boolean }
  | { kind: 'key'; key: KeyRole }
  | { kind: 'learned'; keyId: string };

export interface CommandPlan {
  transmissions: Transmission[];
  /** The appliance's settings once every transmission is acknowledged. */
  settings: ApplianceSettings;
  /** Why nothing needs transmitting, in the user's words. */
  note?: string;
}

export function planUnchangedPower(settings: ApplianceSettings): CommandPlan {
  return { transmissions: [], settings, note: settings.power ? 'Already on' : 'Already off' };
}
