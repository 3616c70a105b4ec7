/** A failure that the developer can fix. Its message says how, and is printed without a stack trace. */
export class StartupError extends Error {}
