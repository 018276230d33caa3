import { Controller, Get, Query } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { Returns } from '../common/route.decorators.js';
import { ChangePageSchema, ChangeQuerySchema, type ChangeQuery } from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Returns(ChangePageSchema)
  getChanges(
    @CurrentActor() actor: Actor,
    @Query({ schema: ChangeQuerySchema }) query: ChangeQuery,
  ) {
    return this.sync.getChanges(actor.userId, query.cursor);
  }
}
