import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PacketLimits } from '../../src/gateway/packet-limits';

function encodePacket(bodyLength: number) {
  const header = [0x30];
  let remaining = bodyLength;
  do {
    header.push((remaining & 0x7f) | (remaining > 0x7f ? 0x80 : 0));
    remaining >>= 7;
  } while (remaining > 0);
  return Buffer.concat([Buffer.from(header), Buffer.alloc(bodyLength, 0xff)]);
}

test('only packets above 16 KB are refused, however the stream is split', () => {
  const bodyLength = fc.oneof(fc.nat(300), fc.integer({ min: 16_380, max: 16_386 }));
  const chunkLength = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 70_000 }));
  fc.assert(
    fc.property(fc.array(bodyLength, { maxLength: 5 }), chunkLength, (bodyLengths, step) => {
      const stream = Buffer.concat(bodyLengths.map(encodePacket));
      const limits = new PacketLimits();
      let isAccepted = true;
      for (let offset = 0; isAccepted && offset < stream.length; offset += step) {
        isAccepted = limits.acceptChunk(stream.subarray(offset, offset + step), true, 0);
      }
      expect(isAccepted).toBe(bodyLengths.every(length => length <= 16_384));
    }),
  );
});

test('a length field that never ends is refused', () => {
  const header = Buffer.from([0x30, 0x80, 0x80, 0x80, 0x80, 0x80]);
  expect(new PacketLimits().acceptChunk(header, true, 0)).toBe(false);
});

test('500 packets are allowed in each ten seconds', () => {
  const limits = new PacketLimits();
  const packets = Buffer.concat(Array(500).fill(encodePacket(0)));
  expect(limits.acceptChunk(packets, true, 0)).toBe(true);
  expect(limits.acceptChunk(packets, true, 10_000)).toBe(true);
  expect(limits.acceptChunk(encodePacket(0), true, 19_999)).toBe(false);
});
