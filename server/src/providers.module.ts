import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import { Clock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';
import { AppleStore } from './subscriptions/apple-store.js';
import { GoogleStore } from './subscriptions/google-store.js';
import { PurchaseVerifier, StorePurchaseVerifier } from './subscriptions/purchase-verifier.js';

/** The providers that the dev entry and tests may replace. */
const PRODUCTION_PROVIDERS: Provider[] = [
  Clock,
  AppleStore,
  GoogleStore,
  { provide: PurchaseVerifier, useClass: StorePurchaseVerifier },
];

@Module({})
export class ProvidersModule {
  /** An override replaces the production provider with the same token, in every module. */
  static register(config: Config, overrides: Provider[]): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: config },
      ...PRODUCTION_PROVIDERS,
      ...overrides,
    ];
    return { module: ProvidersModule, global: true, providers, exports: providers };
  }
}
