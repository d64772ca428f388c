const CLOUD_TIMEOUT_MS = 30_000;

/** Rejects if `operation` does not settle in time, so that one stalled call cannot block every later sync. */
export function withCloudTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Cloud operation timed out after ${CLOUD_TIMEOUT_MS} ms`)),
      CLOUD_TIMEOUT_MS,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
