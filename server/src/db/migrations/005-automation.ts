export const automationMigration = ``;
