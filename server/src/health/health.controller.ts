import { Controller, Get } from '@nestjs/common';
import * as v from 'valibot';
import { Public } from '../auth/public.decorator.js';
import { ApiError } from '../common/api-error.js';
import { Returns } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';
import { isDatabaseMigrated } from '../database/migrate-database.js';

const HealthSchema = v.object({ status: v.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  /** Answers 503 `database_unavailable` when PostgreSQL does not answer or lacks a migration. */
  @Get()
  @Public()
  @Returns(HealthSchema)
  async getHealth() {
    if (!(await isDatabaseMigrated(this.database.db))) {
      throw new ApiError(
        'database_unavailable',
        'The database lacks a migration. Run `npm run migrate`.',
      );
    }
    return { status: 'ok' };
  }
}
