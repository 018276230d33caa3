import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import { Clock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';

/** The providers that the dev entry and tests may replace. */
const PRODUCTION_PROVIDERS: Provider[] = [Clock];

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
