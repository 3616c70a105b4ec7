function describeError(error: unknown): string {
  // Node reports a connection that failed on several addresses with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Prints only messages, because an error's other properties can hold a URL with its password. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
