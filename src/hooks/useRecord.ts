import type { RecordOf, RecordType } from '../domain/records';
import { selectRecord } from '../redux/selectors/records';
import { useAppSelector } from './useAppStore';

/** Returns one record as the user sees it, and renders again only when that record changes. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useAppSelector((state) => selectRecord(state, type, id));
}
