import type { RecordOf, RecordType } from '../../src/domain/records';
import type { Account } from '../harness';

export async function listServerRecords<Type extends RecordType>({ api }: Account, type: Type) {
  const { changes } = await api.call('getChanges', {});
  return changes.flatMap((change) =>
    change.type === type && change.record ? [change.record as RecordOf<Type>] : [],
  );
}
