/** Signed in to like any other address, with the code from the mailbox. */
export const TEST_LOGINS = { owner: 'owner@example.com', member: 'member@example.com' } as const;
