// Long responses are written in batches, so that few of their records are in memory at once.
import { Readable } from 'node:stream';
import { Logger, StreamableFile } from '@nestjs/common';
import { describeError } from './describe-error.js';

/** Small enough that a batch is garbage before V8 moves it to the old generation. */
export const STREAM_BATCH_SIZE = 250;

const logger = new Logger('Streams');

/** Maps the batches in order, and starts on the next one while the caller handles the current. */
export function mapBatches<Input, Output>(
  batches: Iterable<Input[]> | AsyncIterable<Input[]>,
  mapBatch: (batch: Input[]) => Promise<Output[]>,
): AsyncIterable<Output[]> {
  return Readable.from(batches, { highWaterMark: 1 }).map(mapBatch, { concurrency: 2 });
}

/** Yields the items of `batches` as one JSON array. */
export async function* serializeArray(batches: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let prefix = '[';
  for await (const items of batches) {
    if (items.length === 0) continue;
    yield prefix + JSON.stringify(items).slice(1, -1);
    prefix = ',';
  }
  yield prefix === '[' ? '[]' : ']';
}

/** The response bypasses the serializer and the error filter: a failure closes the connection. */
export function createJsonResponse(chunks: AsyncIterable<string>): StreamableFile {
  const stream = Readable.from(chunks, { objectMode: false });
  stream.on('error', (error) => logger.error(describeError(error)));
  return new StreamableFile(stream, { type: 'application/json; charset=utf-8' });
}
