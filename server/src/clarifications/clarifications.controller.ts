import { Body, Controller, Delete, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  ClarificationSchema,
  NewClarificationSchema,
  type NewClarification,
} from './clarifications.schemas.js';
import { ClarificationsService } from './clarifications.service.js';

@Controller()
export class ClarificationsController {
  constructor(private readonly clarifications: ClarificationsService) {}

  @Post('inbox-items/:id/clarifications')
  @ReturnsCreated(ClarificationSchema)
  createClarification(
    @CurrentActor() actor: Actor,
    @IdParam() inboxItemId: string,
    @Body({ schema: NewClarificationSchema }) body: NewClarification,
  ) {
    return this.clarifications.createClarification(actor, inboxItemId, body);
  }

  @Delete('clarifications/:id')
  @ReturnsNoContent()
  deleteClarification(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.clarifications.deleteClarification(actor, id);
  }
}
