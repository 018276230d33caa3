import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { RECORD_TYPES, type RecordType } from '../../../src/sync/record-types.js';
import type { ApiOperation } from '../api-operations.js';
import type { TestUser } from '../test-user.js';
import {
  createCorruptArbitrary,
  createValidArbitrary,
  LIMIT_ARBITRARY,
  type FieldResolver,
} from './value-arbitraries.js';

interface KnownRecord {
  type: RecordType;
  id: string;
  taskId?: string | null;
  version?: number;
}

/** Returns the record type that a field (`createdGoalId`) or a path segment (`follow-ups`) names. */
function findRecordType(name: string): string | undefined {
  const noun = name.toLowerCase().replace(/-|(id)?s?$/g, '');
  return Object.keys(RECORD_TYPES).find((type) => noun.endsWith(type.toLowerCase()));
}

/** Builds requests from the schemas, with the ids, versions and addresses that users hold. */
export class RequestFuzzer {
  private sampleCount = 0;

  constructor(private readonly seed: number) {}

  sampleValue<T>(arbitrary: fc.Arbitrary<T>): T {
    const seed = this.seed * 1_000_000 + this.sampleCount++;
    return fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 })[0] as T;
  }

  /** Builds a request of `actor`, who must have synced. An invalid one has one corrupt value. */
  buildRequest(operation: ApiOperation, actor: TestUser, users: TestUser[], isValid: boolean) {
    const records = listRecords(actor);
    const allRecords = users.flatMap(listRecords);
    const segments = operation.path.split('/');
    const createIdArbitrary = (name: string) => {
      const type = findRecordType(name === 'id' ? (segments.at(-1) ?? '') : name);
      const pickId = (candidates: KnownRecord[]) =>
        candidates.length > 0
          ? fc.constantFrom(...candidates.map(({ id }) => id))
          : fc.constant(randomUUID());
      // `id` names a new record, and an id of no synced type (`recipientIds`) names a user.
      const matchingRecords =
        name === 'id'
          ? []
          : (type ? records : allRecords).filter((record) => record.type === (type ?? 'user'));
      return fc.oneof(
        { weight: 18, arbitrary: pickId(matchingRecords) },
        { weight: 1, arbitrary: pickId(allRecords.filter((record) => record.type === type)) },
        { weight: 1, arbitrary: pickId(allRecords) },
      );
    };

    const pathId = this.sampleValue(createIdArbitrary(segments[1] ?? ''));
    const target = records.find(({ id }) => id === pathId);
    const version =
      target?.version ?? records.find(({ id }) => id === target?.taskId)?.version ?? 1;
    const emails = [...users.map(({ email }) => email), 'invitee@example.com'];
    const resolveField: FieldResolver = (name, { format }) => {
      if (format === 'uuid') return createIdArbitrary(name);
      if (name === 'email') return fc.constantFrom(...emails);
      if (name !== 'version') return undefined;
      return fc.nat(9).map((sample) => (sample === 0 ? version + 1 : version));
    };

    const { bodySchema, queryParameters } = operation;
    const body = bodySchema && this.sampleValue(createValidArbitrary(bodySchema, resolveField));
    const encodeLimitValue = () =>
      encodeURIComponent(
        JSON.stringify(this.sampleValue(LIMIT_ARBITRARY)).slice(0, 500).toWellFormed(),
      );
    const query = isValid ? [] : queryParameters.map(({ name }) => `${name}=${encodeLimitValue()}`);
    const id = isValid || bodySchema ? pathId : encodeLimitValue();
    return {
      path: `${operation.path.replace('{id}', id)}?${query.join('&')}`,
      body: JSON.stringify(
        isValid || !bodySchema ? body : this.sampleValue(createCorruptArbitrary(body)),
      ),
    };
  }
}

function listRecords(user: TestUser): KnownRecord[] {
  return user.listStoredChanges().map(({ type, record }) => ({ ...record, type }) as KnownRecord);
}
