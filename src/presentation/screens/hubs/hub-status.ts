import type { HubStatus } from '@hearthbeam/contract';
import type { Tone } from '../../theme';

export const HUB_STATUS_CHIPS: Record<HubStatus, { label: string; tone: Tone }> = {
  online: { label: 'Online', tone: 'success' },
  offline: { label: 'Offline', tone: 'neutral' },
  pairing: { label: 'Setting up', tone: 'warning' },
};
