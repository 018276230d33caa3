import type { Duplex } from 'node:stream';
import { ConsoleLogger, Logger, type LoggerService, type Provider } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { AppModule } from './app.module.js';
import { ApiError } from './common/api-error.js';
import { closeWithError, sendError } from './common/error.filter.js';
import type { Config } from './config/config.js';

export interface AppOptions {
  /** Replacements for the providers in `providers.module.ts`. */
  providers?: Provider[];
  /** Replaces `CORS_ORIGINS`. */
  corsOrigins?: (string | RegExp)[];
  logger?: LoggerService;
}

/** Parses every body as JSON. HTTP clients label an absent body with any content type. */
function registerBodyParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Logs the route's pattern and not the URL, whose query string can hold users' text. */
function registerRequestLog(fastify: FastifyInstance): void {
  const logger = new Logger('Requests');
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.log({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

export async function createApp(
  config: Config,
  options: AppOptions = {},
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(error, reply),
    clientErrorHandler: (_error: Error, connection: Duplex) =>
      closeWithError(
        connection,
        new ApiError(
          'invalid_request',
          'The HTTP request is malformed, or its headers are too large.',
        ),
      ),
    // Requests on open connections are served until shutdown, instead of a 503 without a code.
    return503OnClosing: false,
  });
  registerBodyParser(adapter.getInstance());
  registerRequestLog(adapter.getInstance());

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, options.providers),
    adapter,
    {
      bodyParser: false,
      logger: options.logger ?? new ConsoleLogger({ json: true, logLevels: [config.LOG_LEVEL] }),
    },
  );
  app.enableCors({
    origin: options.corsOrigins ?? config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 3600,
  });
  return app;
}
