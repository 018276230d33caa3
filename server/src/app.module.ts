import {
  Module,
  StandardSchemaSerializerInterceptor,
  type DynamicModule,
  type Provider,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.js';
import { ErrorFilter } from './common/error.filter.js';
import { ValidationPipe } from './common/validation.pipe.js';
import type { Config } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { GoalsModule } from './goals/goals.module.js';
import { HealthModule } from './health/health.module.js';
import { InboxItemsModule } from './inbox-items/inbox-items.module.js';
import { MailModule } from './mail/mail.module.js';
import { ProvidersModule } from './providers.module.js';
import { SyncModule } from './sync/sync.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    DatabaseModule,
    MailModule,
    SyncModule,
    HealthModule,
    AuthModule,
    UsersModule,
    InboxItemsModule,
    GoalsModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
})
export class AppModule {
  static register(config: Config, overrides: Provider[] = []): DynamicModule {
    return { module: AppModule, imports: [ProvidersModule.register(config, overrides)] };
  }
}
