import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { RequestLimiter } from '../rate-limits/request-limiter.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    SessionsService,
    SignInService,
    RequestLimiter,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SessionsService, RequestLimiter],
})
export class AuthModule {}
