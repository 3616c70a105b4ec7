import type { ApplianceType } from '@hearthbeam/contract';
import { FAN_SETS } from './fan-sets';
import { LIGHT_SETS } from './light-sets';
import { OLDER_SPEAKER_SETS, OLDER_TV_SETS } from './older-sets';
import { SPEAKER_SETS } from './speaker-sets';
import {
  STANDARD_FAN_SETS,
  STANDARD_LIGHT_SETS,
  STANDARD_SPEAKER_SETS,
  STANDARD_TV_SETS,
} from './standard-sets';
import { parseTable, type TableRow } from './table';
import { TV_SETS } from './tv-sets';

/** What a remote of each source weighs in the ranking. */
const WEIGHTS = { current: 1, standard: 0.8, older: 0.15 };

const TABLES: Partial<Record<ApplianceType, [table: string, weight: number][]>> = {
  tv: [
    [TV_SETS, WEIGHTS.current],
    [STANDARD_TV_SETS, WEIGHTS.standard],
    [OLDER_TV_SETS, WEIGHTS.older],
  ],
  speaker: [
    [SPEAKER_SETS, WEIGHTS.current],
    [STANDARD_SPEAKER_SETS, WEIGHTS.standard],
    [OLDER_SPEAKER_SETS, WEIGHTS.older],
  ],
  fan: [
    [FAN_SETS, WEIGHTS.current],
    [STANDARD_FAN_SETS, WEIGHTS.standard],
  ],
  light: [
    [LIGHT_SETS, WEIGHTS.current],
    [STANDARD_LIGHT_SETS, WEIGHTS.standard],
  ],
};

export function loadBundledRows(type: ApplianceType): TableRow[] {
  return (TABLES[type] ?? []).flatMap(([table, weight]) => parseTable(table, weight));
}
