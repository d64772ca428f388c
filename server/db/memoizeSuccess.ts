/** Returns a function that runs `operation` until it succeeds once. Concurrent calls share one run. */
export function memoizeSuccess(operation: () => Promise<void>): () => Promise<void> {
  let result: Promise<void> | null = null;

  return () => {
    result ??= operation().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
