import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Inject, Injectable } from '@nestjs/common';
import * as v from 'valibot';
import { CONFIG, type Config } from '../config/config.js';
import { verifyAppleSignature } from './apple-signature.js';
import {
  createInvalidPurchaseError,
  getProductPlan,
  type VerifiedPurchase,
} from './verified-purchase.js';

const TimestampSchema = v.pipe(
  v.number(),
  v.transform((timeMs) => new Date(timeMs).toISOString()),
);

const TransactionSchema = v.object({
  transactionId: v.string(),
  originalTransactionId: v.string(),
  bundleId: v.string(),
  productId: v.string(),
  // App Review buys in the sandbox, against the production server.
  environment: v.picklist(['Production', 'Sandbox']),
  appAccountToken: v.optional(v.string()),
  expiresDate: TimestampSchema,
  signedDate: TimestampSchema,
  revocationDate: v.optional(v.number()),
  isUpgraded: v.optional(v.boolean(), false),
});

const RenewalInfoSchema = v.object({ gracePeriodExpiresDate: v.optional(TimestampSchema) });

const NotificationSchema = v.object({
  data: v.optional(
    v.object({
      signedTransactionInfo: v.optional(v.string()),
      signedRenewalInfo: v.optional(v.string()),
    }),
    {},
  ),
});

/** Verifies what the App Store signed. It makes no network request. */
@Injectable()
export class AppleStore {
  private readonly roots: X509Certificate[];

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.roots = config.APPLE_ROOT_CERTIFICATE_FILES.map(
      (path) => new X509Certificate(readFileSync(path)),
    );
  }

  async verifyTransaction(jws: string): Promise<VerifiedPurchase> {
    const transaction = await this.parseSignedData(TransactionSchema, jws);
    if (transaction.bundleId !== this.config.STORE_APP_ID) {
      throw createInvalidPurchaseError('bundleId differs from STORE_APP_ID.');
    }
    return {
      store: 'apple',
      purchaseId: transaction.transactionId,
      subscriptionId: transaction.originalTransactionId,
      accountId: transaction.appAccountToken,
      plan: getProductPlan(transaction.productId),
      expiresAt: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined || transaction.isUpgraded,
      statedAt: transaction.signedDate,
    };
  }

  /** Returns the purchase that a notification describes, or null for one without, such as TEST. */
  async verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null> {
    const { data } = await this.parseSignedData(NotificationSchema, signedPayload);
    if (data.signedTransactionInfo === undefined) return null;
    const purchase = await this.verifyTransaction(data.signedTransactionInfo);
    if (data.signedRenewalInfo === undefined) return purchase;
    const renewalInfo = await this.parseSignedData(RenewalInfoSchema, data.signedRenewalInfo);
    return { ...purchase, gracePeriodEndsAt: renewalInfo.gracePeriodExpiresDate };
  }

  private async parseSignedData<T>(schema: v.GenericSchema<unknown, T>, jws: string): Promise<T> {
    try {
      return v.parse(schema, await verifyAppleSignature(jws, this.roots));
    } catch {
      throw createInvalidPurchaseError(
        'The JWS is not App Store subscription data signed under APPLE_ROOT_CERTIFICATE_FILES.',
      );
    }
  }
}
