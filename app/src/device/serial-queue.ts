/** Returns a function that runs async operations one at a time, in call order. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
