import type { Entitlement } from '../../domain/records';
import { isEntitlementActive } from '../../domain/subscriptions/plans';
import type { RootState } from '../store';
import { selectRecord } from './records';

/** Returns the user's entitlement if it is active now, else null. */
export function selectActiveEntitlement(state: RootState): Entitlement | null {
  const entitlement = selectRecord(state, 'entitlement', state.session.userId);
  return entitlement && isEntitlementActive(entitlement, new Date()) ? entitlement : null;
}

export function selectIsSubscribed(state: RootState): boolean {
  return selectActiveEntitlement(state) !== null;
}
