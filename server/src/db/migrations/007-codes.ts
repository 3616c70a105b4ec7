export const codesMigration = ``;
