import { Injectable } from '@nestjs/common';
import { AppleStore } from './apple-store.js';
import { GoogleStore } from './google-store.js';
import type { NewPurchase } from './subscriptions.schemas.js';
import type { VerifiedPurchase } from './verified-purchase.js';

/** Injection token and interface. Rejects with `purchase_invalid` or `store_unavailable`. */
export abstract class PurchaseVerifier {
  abstract verifyPurchase(purchase: NewPurchase): Promise<VerifiedPurchase>;
}

@Injectable()
export class StorePurchaseVerifier implements PurchaseVerifier {
  constructor(
    private readonly apple: AppleStore,
    private readonly google: GoogleStore,
  ) {}

  verifyPurchase({ store, proof }: NewPurchase): Promise<VerifiedPurchase> {
    return store === 'apple'
      ? this.apple.verifyTransaction(proof)
      : this.google.verifyPurchaseToken(proof);
  }
}
