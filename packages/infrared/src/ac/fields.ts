/**
 * The bit indexes of one value in a message, least significant first. Index `8 * n` is bit 0 of
 * byte `n`. Concatenate fields for a split value, and reverse one for a bit-reversed value.
 */
export type Field = readonly number[];

export type Assignment = readonly [field: Field, value: number];

/** Selects `bitCount` bits from bit `lowBit` of byte `byteIndex`, continuing into later bytes. */
export function selectBits(byteIndex: number, lowBit: number, bitCount: number): Field {
  return Array.from({ length: bitCount }, (_, offset) => byteIndex * 8 + lowBit + offset);
}

export function selectBit(byteIndex: number, bit: number): Field {
  return selectBits(byteIndex, bit, 1);
}

export function selectBytes(firstByte: number, byteCount: number): Field {
  return selectBits(firstByte, 0, byteCount * 8);
}

export function selectByte(byteIndex: number): Field {
  return selectBytes(byteIndex, 1);
}

export function readBit(message: Uint8Array, bitIndex: number): number {
  return ((message[bitIndex >> 3] ?? 0) >> (bitIndex & 7)) & 1;
}

export function writeBit(message: Uint8Array, bitIndex: number, bit: number): void {
  const byteIndex = bitIndex >> 3;
  const shift = bitIndex & 7;
  message[byteIndex] = ((message[byteIndex] ?? 0) & ~(1 << shift)) | (bit << shift);
}

/** `field` has at most 31 bits. */
export function readField(message: Uint8Array, field: Field): number {
  return field.reduce((value, bitIndex, shift) => value | (readBit(message, bitIndex) << shift), 0);
}

/** Writes the low bits of `value`, in two's complement when it is negative. */
export function writeField(message: Uint8Array, field: Field, value: number): void {
  field.forEach((bitIndex, shift) => writeBit(message, bitIndex, (value >> shift) & 1));
}

/** Compares `field` with the low bits of `value`. */
export function hasValue(message: Uint8Array, field: Field, value: number): boolean {
  return field.every((bitIndex, shift) => readBit(message, bitIndex) === ((value >> shift) & 1));
}

export function applyAssignments(
  message: Uint8Array,
  assignments: readonly Assignment[] = [],
): void {
  for (const [field, value] of assignments) writeField(message, field, value);
}

export function matchesAssignments(
  message: Uint8Array,
  assignments: readonly Assignment[] = [],
): boolean {
  return assignments.every(([field, value]) => hasValue(message, field, value));
}

/** Whether any of `assignments` writes a bit of `field`. */
export function overwritesField(field: Field, assignments: readonly Assignment[] = []): boolean {
  return assignments.some(([assigned]) => assigned.some(bitIndex => field.includes(bitIndex)));
}

export function copyField(source: Uint8Array, target: Uint8Array, field: Field): void {
  for (const bitIndex of field) writeBit(target, bitIndex, readBit(source, bitIndex));
}

export function isFieldEqual(left: Uint8Array, right: Uint8Array, field: Field): boolean {
  return field.every(bitIndex => readBit(left, bitIndex) === readBit(right, bitIndex));
}
