export interface MissionTables {}
