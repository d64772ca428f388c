/** Runs an entry point. If `main` rejects, prints the error's message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    // A connection that is refused on every address of a host is an AggregateError with an empty message.
    console.error(error.message || error);
    process.exit(1);
  });
}
