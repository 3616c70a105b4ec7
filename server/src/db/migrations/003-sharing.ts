export const sharingMigration = ``;
