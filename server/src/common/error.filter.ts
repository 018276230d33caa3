import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { ApiError } from './api-error.js';
import { describeError } from './describe-error.js';

const logger = new Logger('Errors');

function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

/** Converts any thrown value to the error that the client receives, and logs server faults. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const status = getHttpStatus(error);
  if (status === 404) return new ApiError('not_found', 'No route matches the method and path.');
  if (status === 413) return new ApiError('payload_too_large', 'The request body exceeds 1 MiB.');
  if (status < 500) return new ApiError('invalid_request', 'The URL or JSON body is malformed.');

  logger.error(describeError(error));
  return isDatabaseUnavailable(error)
    ? new ApiError('database_unavailable', 'The database cannot be reached. Retry later.')
    : new ApiError('internal_error', 'The server failed to handle the request.');
}

export function sendError(error: unknown, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  const body = apiError.toJSON();
  if (apiError.retryAfterMs !== undefined) {
    reply.header('Retry-After', Math.ceil(apiError.retryAfterMs / 1000));
  }
  reply.status(body.statusCode).send(body);
}

/** Answers on a connection that has no Fastify reply: a WebSocket upgrade, or unparsable HTTP. */
export function closeWithError(connection: Duplex, error: unknown): void {
  const body = convertToApiError(error).toJSON();
  const statusLine = `HTTP/1.1 ${body.statusCode} ${STATUS_CODES[body.statusCode]}`;
  const headers = 'Connection: close\r\nContent-Type: application/json';
  connection.end(`${statusLine}\r\n${headers}\r\n\r\n${JSON.stringify(body)}`, () =>
    connection.destroy(),
  );
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse());
  }
}
