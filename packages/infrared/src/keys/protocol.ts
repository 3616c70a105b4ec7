/** Microseconds: positive for a mark, negative for a space. Neighbours of one sign are joined. */
export type Pulses = readonly number[];

export interface FieldValues {
  address: number;
  command: number;
  /** Changes with each press, so that a receiver can tell a new press from a held key. */
  toggle: number;
}

interface Bits {
  bits: number;
  /** Overrides the protocol's `symbols`. */
  symbols?: readonly Pulses[];
}

/** `bits` bits of `field`, starting at bit `shift`. */
export interface FieldBits extends Bits {
  field: keyof FieldValues;
  shift?: number;
  isInverted?: true;
}

/** A constant or a checksum. */
interface ComputedBits extends Bits {
  value: number | ((values: FieldValues) => number);
}

export type BitSegment = FieldBits | ComputedBits;

export type Layout = readonly (Pulses | BitSegment)[];

/** A protocol in which a frame names one key. Encoding and decoding both follow from it. */
export interface KeyProtocol {
  /** Part of code set ids: neither it nor the meaning of its fields may change. */
  name: string;
  carrierHz: number;
  /** The pulses of each symbol value. Two symbols carry one bit each, four carry two. */
  symbols: readonly Pulses[];
  /** The half-bit duration of a biphase protocol. Without it, each symbol is a mark and a space. */
  halfBitUs?: number;
  isMsbFirst?: true;
  /** The frame that identifies the key. */
  layout: Layout;
  /** How often one press sends the frame, and the time from one frame's start to the next. */
  repeat?: { count: number; periodUs: number };
  /** Sent before and after the frames, and not required when decoding. */
  prefix?: Layout;
  suffix?: Layout;
  /** Rejects field values that fit the layout but name no key. */
  isKey?: (values: FieldValues) => boolean;
}

export interface KeyCode {
  protocol: KeyProtocol;
  address: number;
  command: number;
}

/** Returns `segment` followed by its bitwise complement. */
export function appendComplement(segment: FieldBits): FieldBits[] {
  return [segment, { ...segment, isInverted: true }];
}

/** Returns the number of bits that `protocol` transmits of `field`. */
export function getFieldWidth(protocol: KeyProtocol, field: keyof FieldValues): number {
  let width = 0;
  for (const segment of protocol.layout) {
    if ('field' in segment && segment.field === field) {
      width = Math.max(width, (segment.shift ?? 0) + segment.bits);
    }
  }
  return width;
}

export function isValidKeyCode({ protocol, address, command }: KeyCode): boolean {
  return (
    address < 2 ** getFieldWidth(protocol, 'address') &&
    command < 2 ** getFieldWidth(protocol, 'command') &&
    (protocol.isKey?.({ address, command, toggle: 0 }) ?? true)
  );
}

export function isSameKeyCode(left: KeyCode, right: KeyCode): boolean {
  return (
    left.protocol === right.protocol &&
    left.address === right.address &&
    left.command === right.command
  );
}
