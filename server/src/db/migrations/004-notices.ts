export const noticesMigration = ``;
