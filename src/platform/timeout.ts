/** Settles as `promise` does, or rejects after `timeoutMilliseconds`. The underlying work is not cancelled. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMilliseconds: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMilliseconds} ms`)),
      timeoutMilliseconds,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
