import DataLoader from 'dataloader';

/**
 * Combines the calls of one event loop iteration into one call of `runBatch`, which returns a result
 * for each input, in order. Nothing is cached. The busier the process is, the larger a batch is.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, { cache: false, batchScheduleFn: setImmediate });
  return (input) => loader.load(input);
}
