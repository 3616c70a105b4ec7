export const missionsMigration = ``;
