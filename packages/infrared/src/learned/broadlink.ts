import type { Frame } from '../types';
import { createFrame, IrCodeError } from './frame-limits';

const BROADLINK_TICK_US = 8192 / 269;
const INFRARED_PACKET_TYPE = 0x26;
const HEADER_LENGTH = 4;

/** Whether `compactText` starts like an infrared packet (0x26) or a radio packet (0xb1, 0xb2, 0xd7). */
export function isBroadlink(compactText: string): boolean {
  return /^(J[g-v]|s[Q-Za-v]|1[w-z])[\w+/=-]{6,}$/.test(compactText);
}

/** A packet is its type, a repeat count, a 16-bit data length, and then the durations in ticks. */
export function parseBroadlink(base64: string): Frame {
  const packet = Buffer.from(base64, 'base64');
  if (packet[0] !== INFRARED_PACKET_TYPE) {
    throw new IrCodeError('That is a Broadlink radio code, and a hub sends only infrared.');
  }
  const end = packet.length < HEADER_LENGTH ? Infinity : HEADER_LENGTH + packet.readUInt16LE(2);
  if (end > packet.length) {
    throw new IrCodeError('That Broadlink code is cut short. Check that you copied all of it.');
  }

  const timings: number[] = [];
  for (let offset = HEADER_LENGTH; offset < end; offset++) {
    let ticks = packet.readUInt8(offset);
    // A zero byte announces a 16-bit duration.
    if (ticks === 0 && offset + 2 < packet.length) {
      ticks = packet.readUInt16BE(offset + 1);
      offset += 2;
    }
    timings.push(Math.round(ticks * BROADLINK_TICK_US));
  }
  // Without a trailing gap, a repeat would swap marks and spaces.
  const sendCount = timings.length % 2 === 0 ? packet.readUInt8(1) + 1 : 1;
  return createFrame(Array<number[]>(sendCount).fill(timings).flat());
}
