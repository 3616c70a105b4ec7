import type { AccountTables } from './accounts';
import type { DeviceTables } from './devices';
import type { SharingTables } from './sharing';
import type { NoticeTables } from './notices';
import type { AutomationTables } from './automation';
import type { MissionTables } from './missions';
import type { CodeTables } from './codes';

export type Tables = AccountTables &
  DeviceTables &
  SharingTables &
  NoticeTables &
  AutomationTables &
  MissionTables &
  CodeTables;
