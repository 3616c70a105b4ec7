import type { AcFrameState, KeyRole } from '@hearthbeam/contract';

/** One transmission. `timings` are positive microseconds that alternate mark and space, mark first. */
export interface Frame {
  carrierHz: number;
  timings: number[];
}

export interface Candidate {
  /** Stable across processes and releases, because appliances store it. */
  codeSet: string;
  protocol: string;
}

export interface AcMatch extends Candidate {
  state: AcFrameState;
  /** True when the frame toggles power; `state.power` is then absent. */
  togglesPower: boolean;
}

export interface KeyMatch extends Candidate {
  key: KeyRole;
}

/** The code sets of one appliance type. */
export interface TypeLibrary {
  /** Unsorted, and possibly with several spellings of one brand. */
  brands: readonly string[];
  /** Returns groups of sets that share a power code. Groups and their sets come likeliest first. */
  groupByPowerCode(brand: string): Candidate[][];
  identify(timings: number[], brand: string): (AcMatch | KeyMatch)[];
}
