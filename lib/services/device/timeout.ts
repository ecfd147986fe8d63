/** Rejects if `operation` has not settled after `timeoutMs`. The operation is not cancelled. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The operation exceeded timeoutMs (${timeoutMs}).`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
