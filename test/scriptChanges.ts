import type { Change } from '../src/domain/records';
import type { FakeServer } from './fakes/FakeServer';
import { toChanges, type TestRecords } from './records';

/** Answers `GET /sync` with whatever was published since the previous pull. */
export function scriptChanges(server: FakeServer) {
  let changes: Change[] = [];
  server.handleRoute('GET /sync', () => {
    const data = { changes, cursor: 'latest', hasMore: false };
    changes = [];
    return { status: 200, data };
  });
  return function publishRecords(records: TestRecords) {
    changes.push(...toChanges(records));
  };
}
