function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  const causeText = error.cause ? describeError(error.cause) : '';
  return error.message.includes(causeText) ? error.message : `${error.message}: ${causeText}`;
}

/** Prints the messages of `error` and its causes for the operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
