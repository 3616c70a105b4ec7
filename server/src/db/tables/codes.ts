export interface CodeTables {}
