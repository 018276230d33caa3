import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The user on whose behalf a service acts. */
export interface Actor {
  userId: string;
  idempotencyKey?: string;
}

export interface SessionActor extends Actor {
  sessionId: string;
}

export type AuthenticatedRequest = FastifyRequest & { actor?: SessionActor };

/** The `SessionActor` of a route that is not `@Public()`. */
export const CurrentActor = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);
