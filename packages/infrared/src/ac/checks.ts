import { readBit, readField, selectByte, writeField } from './fields';
import type { Field } from './fields';

/** A field whose value follows from the rest of the message. Excess high bits are dropped. */
export interface ComputedField {
  field: Field;
  compute: (message: Uint8Array) => number;
}

export function writeComputedFields(
  message: Uint8Array,
  fields: readonly ComputedField[] = [],
): void {
  for (const { field, compute } of fields) writeField(message, field, compute(message));
}

// Every byte range below includes `start` and excludes `end`.

export function sumBytes(message: Uint8Array, start: number, end: number): number {
  return message.subarray(start, end).reduce((sum, byte) => sum + byte, 0);
}

export function sumNibbles(message: Uint8Array, start: number, end: number): number {
  return message.subarray(start, end).reduce((sum, byte) => sum + (byte >> 4) + (byte & 15), 0);
}

function xorBytes(message: Uint8Array, start: number, end: number): number {
  return message.subarray(start, end).reduce((result, byte) => result ^ byte, 0);
}

export function xorNibbles(message: Uint8Array, start: number, end: number): number {
  const result = xorBytes(message, start, end);
  return (result >> 4) ^ (result & 15);
}

export function countOnes(message: Uint8Array, field: Field): number {
  return field.reduce((count, bitIndex) => count + readBit(message, bitIndex), 0);
}

/** Byte `end` is the sum of the bytes from `start` up to it. */
export function createByteSum(start: number, end: number): ComputedField {
  return { field: selectByte(end), compute: message => sumBytes(message, start, end) };
}

/** Byte `end` is the sum of the nibbles from byte `start` up to it. */
export function createNibbleSum(start: number, end: number): ComputedField {
  return { field: selectByte(end), compute: message => sumNibbles(message, start, end) };
}

/** Byte `end` is the exclusive or of the bytes from `start` up to it. */
export function createByteXor(start: number, end: number): ComputedField {
  return { field: selectByte(end), compute: message => xorBytes(message, start, end) };
}

function createComplement(sourceByte: number, targetByte: number): ComputedField {
  const source = selectByte(sourceByte);
  return { field: selectByte(targetByte), compute: message => ~readField(message, source) };
}

/** The bytes from `start` to `end` are followed by their complements, in the same order. */
export function createComplements(start: number, end: number): ComputedField[] {
  return Array.from({ length: end - start }, (_, offset) =>
    createComplement(start + offset, end + offset),
  );
}

/** From `start` to `end`, every second byte is the complement of the byte before it. */
export function createComplementPairs(start: number, end: number): ComputedField[] {
  return Array.from({ length: (end - start) / 2 }, (_, pairIndex) =>
    createComplement(start + pairIndex * 2, start + pairIndex * 2 + 1),
  );
}
