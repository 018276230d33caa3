import { applyDecorators, HttpCode, HttpStatus, Param, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { GenericSchema } from 'valibot';
import { IdSchema } from './fields.js';

/** The validated `:id` path parameter. */
export const IdParam = () => Param('id', { schema: IdSchema });

/** Documents the response, and strips every field that `schema` does not declare. */
export const Returns = (schema: GenericSchema, status = HttpStatus.OK) =>
  applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema }),
    ApiResponse({ status, standardSchema: schema }),
  );

export const ReturnsCreated = (schema: GenericSchema) => Returns(schema, HttpStatus.CREATED);

export const ReturnsList = (itemSchema: GenericSchema) =>
  applyDecorators(
    SerializeOptions({ schema: itemSchema }),
    ApiResponse({ status: HttpStatus.OK, standardSchema: itemSchema, isArray: true }),
  );

export const ReturnsNoContent = () =>
  applyDecorators(HttpCode(HttpStatus.NO_CONTENT), ApiResponse({ status: HttpStatus.NO_CONTENT }));
