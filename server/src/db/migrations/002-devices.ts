export const devicesMigration = ``;
