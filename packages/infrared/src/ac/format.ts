import type { AcMode } from '@hearthbeam/contract';
import type { ComputedField } from './checks';
import type { Assignment, Field } from './fields';
import type { ConditionalScale, TemperatureScale } from './temperature';
import type { Wire } from './wire/wire';

type PowerKey =
  /** Every message states on or off. */
  | { kind: 'state'; field: Field; on: number; off: number }
  /** `pressed` inverts the unit's power, and `idle` leaves it. */
  | { kind: 'toggle'; field: Field; pressed: number; idle: number }
  /** Off is a message without settings, recognised by `pattern`. Any other message means on. */
  | { kind: 'offMessage'; pattern: readonly Assignment[] };

interface FanCodes {
  auto?: number;
  /** From slowest to fastest. */
  speeds: readonly number[];
}

interface ModeRule {
  /** Narrows the temperature scale, in degrees Celsius. Null when the unit ignores the temperature. */
  range?: readonly [minC: number, maxC: number] | null;
  /**
   * Values that the remote always sends in this mode. One that overwrites the temperature or the
   * fan speed removes that setting from the mode. They also tell apart modes that share a code.
   */
  fixed?: readonly Assignment[];
  /** For formats that keep mode and fan speed in one field: all the codes of this mode. */
  fanCodes?: FanCodes;
}

/** Where a message keeps its settings. */
export interface AcLayout {
  power: PowerKey;
  mode: { field: Field; codes: Partial<Record<AcMode, number>> };
  modeRules?: Partial<Record<AcMode, ModeRule>>;
  temperature: TemperatureScale;
  /** The first that applies replaces `temperature`. */
  otherScales?: readonly ConditionalScale[];
  fan: FanCodes & { field: Field };
  /** Vertical swing. Any code but `on` is a fixed vane position, which a template keeps. */
  swing?: { field: Field; on: number; off: number };
  /** Timers, clocks and one-shot keys. A heard message takes these from the first template. */
  transient?: readonly Field[];
  /** Written when the message switches the unit on. */
  onStart?: readonly Assignment[];
  /** Written when the message switches the unit off. */
  onStop?: readonly Assignment[];
}

/** One message format. Encoding, decoding and capabilities all follow from this declaration. */
export interface AcFormat extends AcLayout {
  /** Part of stored code set ids, so it never changes. */
  id: string;
  /** Shared by formats that have one layout and differ in length or timing. Defaults to `id`. */
  protocol?: string;
  /** Set on a format that is only decoded: the id of the format whose code set controls the unit. */
  controlFormatId?: string;
  wire: Wire;
  /** Replaces `wire` for a message that switches the unit on. */
  startWire?: Wire;
  /** Replaces `wire` for a message that switches the unit off. */
  stopWire?: Wire;
  /**
   * The constant bits of known models in hexadecimal, commonest first. Spaces are ignored.
   * Settings, checks and missing trailing bytes may be left zero.
   */
  templates: readonly [string, ...string[]];
  /** Fields in which every message equals the first template. */
  signature: readonly Field[];
  /** Written before `checks` and not verified, because remotes differ in them. */
  derived?: readonly ComputedField[];
  /** Checksums and complements, written in order and verified on decoding. */
  checks: readonly ComputedField[];
}
