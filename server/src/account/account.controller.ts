import { Controller, Delete, Get } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { Clock } from '../common/clock.js';
import { createJsonResponse } from '../common/json-stream.js';
import { Returns, ReturnsNoContent } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';
import { WriteService } from '../sync/write.service.js';
import { AccountExportSchema } from './account.schemas.js';
import { deleteAccountRows } from './delete-account.js';
import { serializeExport } from './export-account.js';

@Controller('me')
export class AccountController {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
  ) {}

  @Get('export')
  @Returns(AccountExportSchema)
  getAccountExport(@CurrentActor() { userId }: Actor) {
    return createJsonResponse(serializeExport(this.database.db, userId, this.clock.getNow()));
  }

  @Delete()
  @ReturnsNoContent()
  deleteAccount(@CurrentActor() { userId }: Actor) {
    return this.writes.run({ userId }, deleteAccountRows);
  }
}
