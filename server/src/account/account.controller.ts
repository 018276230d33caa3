import { Controller, Delete, Get, Logger, StreamableFile } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { Returns, ReturnsNoContent } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';
import { WriteService } from '../sync/write.service.js';
import { AccountExportSchema } from './account.schemas.js';
import { deleteAccountRows } from './delete-account.js';
import { createExportStream } from './export-account.js';

@Controller('me')
export class AccountController {
  private readonly logger = new Logger(AccountController.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
  ) {}

  @Get('export')
  @Returns(AccountExportSchema)
  getAccountExport(@CurrentActor() { userId }: Actor) {
    const stream = createExportStream(this.database.db, userId, this.clock.getNow());
    // A failure aborts the response, and bypasses the error filter.
    stream.on('error', (error) => this.logger.error(describeError(error)));
    return new StreamableFile(stream, { type: 'application/json; charset=utf-8' });
  }

  @Delete()
  @ReturnsNoContent()
  deleteAccount(@CurrentActor() { userId }: Actor) {
    return this.writes.run({ userId }, deleteAccountRows);
  }
}
