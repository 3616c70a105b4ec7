import { SECOND_MS } from '@hearthbeam/contract';

const MAX_PACKET_BYTES_BEFORE_LOGIN = 1024;
const MAX_PACKET_BYTES = 16 * 1024;
/** A hub sends at most 15 packets a second, but delivers a backlog at once after a network stall. */
const MAX_PACKETS_PER_WINDOW = 500;
const RATE_WINDOW_MS = 10 * SECOND_MS;
const MAX_LENGTH_BYTE_COUNT = 4;

/**
 * Reads the fixed headers of one MQTT connection: a type byte, then the body length in groups of
 * seven bits. aedes buffers a packet of any declared length, so the limits are checked here.
 */
export class PacketLimits {
  private headerByteCount = 0;
  private declaredLength = 0;
  private unreadBodyBytes = 0;
  private windowStartMs = 0;
  private windowPacketCount = 0;

  /** Returns false when `chunk` declares an oversized packet or exceeds the packet rate. */
  acceptChunk(chunk: Buffer, isLoggedIn: boolean, nowMs: number): boolean {
    const maxLength = isLoggedIn ? MAX_PACKET_BYTES : MAX_PACKET_BYTES_BEFORE_LOGIN;
    if (nowMs - this.windowStartMs >= RATE_WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.windowPacketCount = 0;
    }

    let offset = this.unreadBodyBytes;
    while (offset < chunk.length) {
      const byte = chunk.readUInt8(offset++);
      const lengthByteIndex = this.headerByteCount++ - 1;
      if (lengthByteIndex < 0) {
        if (++this.windowPacketCount > MAX_PACKETS_PER_WINDOW) return false;
        continue;
      }
      this.declaredLength += (byte & 0x7f) * 128 ** lengthByteIndex;
      if (this.declaredLength > maxLength || lengthByteIndex >= MAX_LENGTH_BYTE_COUNT) return false;
      const isLastLengthByte = byte < 0x80;
      if (isLastLengthByte) {
        offset += this.declaredLength;
        this.headerByteCount = 0;
        this.declaredLength = 0;
      }
    }
    this.unreadBodyBytes = offset - chunk.length;
    return true;
  }
}
