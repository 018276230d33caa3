import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  FollowUpSchema,
  FollowUpUpdateSchema,
  NewFollowUpSchema,
  type FollowUpUpdate,
  type NewFollowUp,
} from './follow-ups.schemas.js';
import { FollowUpsService } from './follow-ups.service.js';

@Controller()
export class FollowUpsController {
  constructor(private readonly followUps: FollowUpsService) {}

  @Post('tasks/:id/follow-ups')
  @ReturnsCreated(FollowUpSchema)
  createFollowUp(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: NewFollowUpSchema }) body: NewFollowUp,
  ) {
    return this.followUps.createFollowUp(actor, taskId, body);
  }

  @Patch('follow-ups/:id')
  @Returns(FollowUpSchema)
  updateFollowUp(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: FollowUpUpdateSchema }) body: FollowUpUpdate,
  ) {
    return this.followUps.updateFollowUp(actor, id, body);
  }

  @Delete('follow-ups/:id')
  @ReturnsNoContent()
  deleteFollowUp(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.followUps.deleteFollowUp(actor, id);
  }
}
