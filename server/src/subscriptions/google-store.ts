import { Inject, Injectable, Logger } from '@nestjs/common';
import * as v from 'valibot';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { readJsonBody } from '../common/read-json-body.js';
import { CONFIG, type Config } from '../config/config.js';
import { GoogleAccessTokenSource } from './google-access-token.js';
import {
  createInvalidPurchaseError,
  getProductPlan,
  type VerifiedPurchase,
} from './verified-purchase.js';

const TIMEOUT_MS = 10_000;

/** Keeps a token inside its path segment. */
const PurchaseTokenSchema = v.pipe(v.string(), v.regex(/^[\w-][\w.-]{0,1999}$/));

/** A malformed token, another app's token, and a purchase that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription stays usable until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const SubscriptionSchema = v.object({
  subscriptionState: v.string(),
  linkedPurchaseToken: v.nullish(v.string()),
  externalAccountIdentifiers: v.nullish(
    v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }),
  ),
  lineItems: v.array(v.object({ productId: v.string(), expiryTime: v.optional(v.string()) })),
});

const TokenHolderSchema = v.optional(v.object({ purchaseToken: PurchaseTokenSchema }));

const NotificationSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    subscriptionNotification: TokenHolderSchema,
    voidedPurchaseNotification: TokenHolderSchema,
  }),
);

/** Returns the purchase token that a real-time developer notification names, if any. */
export function getNotifiedPurchaseToken(base64Data: string): string | undefined {
  const result = v.safeParse(NotificationSchema, Buffer.from(base64Data, 'base64').toString());
  if (!result.success) return undefined;
  const { subscriptionNotification, voidedPurchaseNotification } = result.output;
  return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
}

/** Asks the Google Play Developer API (`purchases.subscriptionsv2.get`) about a purchase. */
@Injectable()
export class GoogleStore {
  private readonly logger = new Logger(GoogleStore.name);
  private readonly tokenSource: GoogleAccessTokenSource | null;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly clock: Clock,
  ) {
    const keyFilePath = config.GOOGLE_SERVICE_ACCOUNT_FILE;
    this.tokenSource = keyFilePath ? new GoogleAccessTokenSource(keyFilePath) : null;
  }

  async verifyPurchaseToken(purchaseToken: string): Promise<VerifiedPurchase> {
    const statedAt = this.clock.getNow();
    const subscription = await this.fetchSubscription(purchaseToken);
    // An item has no expiryTime until it is paid for or, in a deferred change of plan, starts.
    const [lineItem] = subscription.lineItems
      .flatMap(({ productId, expiryTime }) =>
        expiryTime ? [{ productId, expiresAt: new Date(expiryTime).toISOString() }] : [],
      )
      .toSorted((first, second) => second.expiresAt.localeCompare(first.expiresAt));
    if (!lineItem || subscription.subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING')) {
      throw createInvalidPurchaseError('The purchase has not been paid for.');
    }
    return {
      store: 'google',
      purchaseId: purchaseToken,
      subscriptionId: subscription.linkedPurchaseToken ?? purchaseToken,
      replacedPurchaseId: subscription.linkedPurchaseToken ?? undefined,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      plan: getProductPlan(lineItem.productId),
      expiresAt: lineItem.expiresAt,
      isRevoked: !ENTITLED_STATES.includes(subscription.subscriptionState),
      statedAt,
    };
  }

  private async fetchSubscription(purchaseToken: string) {
    if (!this.tokenSource) {
      throw createInvalidPurchaseError('GOOGLE_SERVICE_ACCOUNT_FILE is not set on this server.');
    }
    if (!v.is(PurchaseTokenSchema, purchaseToken)) {
      throw createInvalidPurchaseError('proof is not a Google Play purchase token.');
    }
    const { GOOGLE_PLAY_API_URL, STORE_APP_ID } = this.config;
    const url = `${GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${STORE_APP_ID}/purchases/subscriptionsv2/tokens/${purchaseToken}`;
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const headers = { Authorization: `Bearer ${await this.tokenSource.getAccessToken(signal)}` };
      const response = await fetch(url, { headers, signal });
      if (!UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
        return v.parse(SubscriptionSchema, await readJsonBody(response));
      }
    } catch (error) {
      this.logger.error(describeError(error));
      throw new ApiError('store_unavailable', 'The Google Play request failed. Retry later.');
    }
    throw createInvalidPurchaseError('Google Play does not know the purchase token.');
  }
}
