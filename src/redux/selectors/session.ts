import type { User } from '../../domain/records';
import type { RootState } from '../store';
import { selectRecord } from './records';

/** Returns the signed-in user's id. It is empty only while screens unmount after sign-out. */
export function selectUserId(state: RootState): string {
  return state.session.userId ?? '';
}

export function selectUser(state: RootState): User | undefined {
  return selectRecord(state, 'user', state.session.userId);
}
