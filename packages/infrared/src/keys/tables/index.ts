import type { ApplianceType } from '@hearthbeam/contract';
import { FAN_SETS } from './fan-sets';
import { LIGHT_SETS } from './light-sets';
import { OLDER_SPEAKER_SETS, OLDER_TV_SETS } from './older-sets';
import {
  PROJECT_FAN_SETS,
  PROJECT_LIGHT_SETS,
  PROJECT_SPEAKER_SETS,
  PROJECT_TV_SETS,
} from './project-sets';
import { SPEAKER_SETS } from './speaker-sets';
import {
  STANDARD_FAN_SETS,
  STANDARD_LIGHT_SETS,
  STANDARD_SPEAKER_SETS,
  STANDARD_TV_SETS,
} from './standard-sets';
import { STOCK_MEDIA_SETS, STOCK_SPEAKER_SETS } from './stock-sets';
import { parseTable, type TableRow } from './table';
import { TV_SETS } from './tv-sets';

/** What a remote of each source weighs in the ranking. */
const WEIGHTS = { current: 1, standard: 0.8, older: 0.15, stock: 0.1 };

const TABLES: Partial<Record<ApplianceType, [table: string, weight: number][]>> = {
  tv: [
    [TV_SETS, WEIGHTS.current],
    [PROJECT_TV_SETS, WEIGHTS.standard],
    [STANDARD_TV_SETS, WEIGHTS.standard],
    [OLDER_TV_SETS, WEIGHTS.older],
    [STOCK_MEDIA_SETS, WEIGHTS.stock],
  ],
  speaker: [
    [SPEAKER_SETS, WEIGHTS.current],
    [PROJECT_SPEAKER_SETS, WEIGHTS.standard],
    [STANDARD_SPEAKER_SETS, WEIGHTS.standard],
    [OLDER_SPEAKER_SETS, WEIGHTS.older],
    [STOCK_SPEAKER_SETS, WEIGHTS.stock],
    [STOCK_MEDIA_SETS, WEIGHTS.stock],
  ],
  fan: [
    [FAN_SETS, WEIGHTS.current],
    [PROJECT_FAN_SETS, WEIGHTS.standard],
    [STANDARD_FAN_SETS, WEIGHTS.standard],
  ],
  light: [
    [LIGHT_SETS, WEIGHTS.current],
    [PROJECT_LIGHT_SETS, WEIGHTS.standard],
    [STANDARD_LIGHT_SETS, WEIGHTS.standard],
  ],
};

export function loadBundledRows(type: ApplianceType): TableRow[] {
  return (TABLES[type] ?? []).flatMap(([table, weight]) => parseTable(table, weight));
}
