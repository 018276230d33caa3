import type { Entitlement } from '../src/domain/records';
import { TEST_USER } from './records';

export const TEST_ENTITLEMENT: Entitlement = {
  id: TEST_USER.id,
  plan: 'yearly',
  expiresAt: '2100-01-01T12:00:00.000Z',
};
