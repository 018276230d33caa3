import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';
import { AppModule } from '../src/app.module.js';
import { ApiErrorSchema } from '../src/common/api-error.js';
import { parseConfig } from '../src/config/config.js';

function convertSchema(valibotSchema: unknown) {
  const { $schema, $defs, ...schema } = toJsonSchema(valibotSchema as GenericSchema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    ignoreActions: ['check', 'trim', 'to_lower_case'],
    // JSON Schema's maxLength counts code points too.
    overrideAction: ({ valibotAction, jsonSchema }) =>
      valibotAction.type === 'max_code_points' && 'requirement' in valibotAction
        ? { ...jsonSchema, maxLength: Number(valibotAction.requirement) }
        : undefined,
  });
  return { schema, components: $defs };
}

/** Describes the API without a database: preview mode creates no provider. */
export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const config = parseConfig({ DATABASE_URL: 'postgres://', SMTP_URL: 'smtp://' });
  const app = await NestFactory.create(AppModule.register(config), new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const settings = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Tendril API')
    .setDescription(
      'A write may carry an Idempotency-Key header. The WebSocket at /events sends ServerEvent messages.',
    )
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'An error',
      standardSchema: ApiErrorSchema,
    })
    .build();
  return SwaggerModule.createDocument(app, settings, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: convertSchema,
  });
}
