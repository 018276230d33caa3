import { Controller, Get, Query } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { createJsonResponse } from '../common/json-stream.js';
import { Returns } from '../common/route.decorators.js';
import { ChangePageSchema, ChangeQuerySchema, type ChangeQuery } from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Returns(ChangePageSchema)
  async getChanges(
    @CurrentActor() actor: Actor,
    @Query({ schema: ChangeQuerySchema }) query: ChangeQuery,
  ) {
    return createJsonResponse(await this.sync.getChanges(actor.userId, query.cursor));
  }
}
