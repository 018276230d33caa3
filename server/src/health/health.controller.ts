import { Controller, Get } from '@nestjs/common';
import * as v from 'valibot';
import { Public } from '../auth/public.decorator.js';
import { Returns } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';

const HealthSchema = v.object({ status: v.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  /** Answers 503 `database_unavailable` when PostgreSQL does not answer. */
  @Get()
  @Public()
  @Returns(HealthSchema)
  async getHealth() {
    await this.database.db.execute('select 1');
    return { status: 'ok' };
  }
}
