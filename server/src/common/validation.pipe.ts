import { Injectable, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_MESSAGE_LENGTH = 500;

/** Validates every parameter that declares a `schema`, and answers 400 `invalid_request`. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const message = this.formatIssueMessages(issues).join('; ');
        return new ApiError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH).toWellFormed());
      },
    });
  }
}
