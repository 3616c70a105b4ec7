import type { KeyProtocol } from '../protocol';
import { AUDIO_VIDEO_PROTOCOLS } from './audio-video';
import { BIPHASE_PROTOCOLS } from './biphase';
import { FAN_PROTOCOLS } from './fans';
import { NEC_FAMILY } from './nec-family';
import { PANASONIC_FAMILY } from './panasonic-family';

/** Where two protocols can read one frame, the more specific comes first. */
export const KEY_PROTOCOLS: readonly KeyProtocol[] = [
  ...NEC_FAMILY,
  ...PANASONIC_FAMILY,
  ...BIPHASE_PROTOCOLS,
  ...AUDIO_VIDEO_PROTOCOLS,
  ...FAN_PROTOCOLS,
];
