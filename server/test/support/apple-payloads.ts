import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/common/clock.js';
import type { AppleSigner } from './apple-signer.js';

/** Returns the first transaction of a monthly subscription. A null `user` leaves it unowned. */
export function buildTransaction(user: { id: string } | null, fields = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: 'app.tendril',
    productId: 'app.tendril.monthly',
    environment: 'Production',
    appAccountToken: user?.id,
    expiresDate: Date.now() + 30 * DAY_MS,
    ...fields,
  };
}

/** Returns the body of an App Store Server Notification about `transaction`. */
export async function buildAppleNotification(
  signPayload: AppleSigner,
  transaction: object,
  renewalInfo = {},
) {
  const data = {
    signedTransactionInfo: await signPayload(transaction),
    signedRenewalInfo: await signPayload(renewalInfo),
  };
  return { signedPayload: await signPayload({ data }) };
}
