import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../common/api-error.js';
import { RequestLimiter } from '../rate-limits/request-limiter.js';
import type { AuthenticatedRequest } from './actor.js';
import { IS_PUBLIC } from './public.decorator.js';
import { parseBearerToken, SessionsService } from './sessions.service.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

function getIdempotencyKey(request: AuthenticatedRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'invalid_request',
      `Idempotency-Key exceeds ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`,
    );
  }
  return key;
}

/** Applies the request rate limit to every route, and requires a session unless it is public. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly limiter: RequestLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const isPublic = this.reflector.get<boolean | undefined>(IS_PUBLIC, context.getHandler());
    const token = isPublic ? undefined : parseBearerToken(request.headers.authorization);
    const session = token ? await this.sessions.findSession(token) : undefined;
    await this.limiter.countRequest(session?.userId ?? request.ip);
    if (isPublic) return true;
    if (!session) {
      throw token && (await this.sessions.isTokenOfDeletedAccount(token))
        ? new ApiError('account_deleted', 'The account of the bearer token was deleted.')
        : new ApiError('unauthorized', 'The bearer token is missing or invalid.');
    }
    request.actor = { idempotencyKey: getIdempotencyKey(request), ...session };
    return true;
  }
}
