import {
  Module,
  StandardSchemaSerializerInterceptor,
  type DynamicModule,
  type Provider,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module.js';
import { AddressesModule } from './addresses/addresses.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ClarificationsModule } from './clarifications/clarifications.module.js';
import { CleanupModule } from './cleanup/cleanup.module.js';
import { CommentsModule } from './comments/comments.module.js';
import { ErrorFilter } from './common/error.filter.js';
import { ValidationPipe } from './common/validation.pipe.js';
import type { Config } from './config/config.js';
import { ContextsModule } from './contexts/contexts.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EventsModule } from './events/events.module.js';
import { FeedbackModule } from './feedback/feedback.module.js';
import { FollowUpsModule } from './follow-ups/follow-ups.module.js';
import { GoalsModule } from './goals/goals.module.js';
import { HealthModule } from './health/health.module.js';
import { InboxItemsModule } from './inbox-items/inbox-items.module.js';
import { MailModule } from './mail/mail.module.js';
import { MembersModule } from './members/members.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PasskeysModule } from './passkeys/passkeys.module.js';
import { PlacesModule } from './places/places.module.js';
import { ProvidersModule } from './providers.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SubscriptionsModule } from './subscriptions/subscriptions.module.js';
import { SuggestionsModule } from './suggestions/suggestions.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TasksModule } from './tasks/tasks.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    MailModule,
    SyncModule,
    HealthModule,
    AuthModule,
    UsersModule,
    PasskeysModule,
    AccountModule,
    FeedbackModule,
    InboxItemsModule,
    GoalsModule,
    ClarificationsModule,
    TasksModule,
    CommentsModule,
    FollowUpsModule,
    ContextsModule,
    PlacesModule,
    AddressesModule,
    MembersModule,
    SuggestionsModule,
    NotificationsModule,
    SubscriptionsModule,
    ReportsModule,
    EventsModule,
    CleanupModule,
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
