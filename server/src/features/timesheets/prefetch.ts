/** Yields `load` of each input in order, and loads up to `aheadCount` later inputs meanwhile. */
export async function* prefetchResults<Input, Result>(
  inputs: Iterable<Input>,
  aheadCount: number,
  load: (input: Input) => Promise<Result>,
): AsyncGenerator<Result> {
  const pendingResults: Promise<Result>[] = [];
  for (const input of inputs) {
    const result = load(input);
    // A rejection is thrown when the result is yielded. Until then it must not count as unhandled.
    result.catch(() => undefined);
    pendingResults.push(result);
    const oldestResult = pendingResults.length > aheadCount && pendingResults.shift();
    if (oldestResult) yield oldestResult;
  }
  yield* pendingResults;
}
