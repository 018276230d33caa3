import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, ReturnsList, ReturnsNoContent } from '../common/route.decorators.js';
import {
  NewNudgeSchema,
  NotificationReadsSchema,
  NotificationSchema,
  type NewNudge,
  type NotificationReads,
} from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get('notifications')
  @ReturnsList(NotificationSchema)
  listNotifications(@CurrentActor() actor: Actor) {
    return this.notifications.listNotifications(actor);
  }

  @Post('notifications/reads')
  @ReturnsNoContent()
  markNotificationsRead(
    @CurrentActor() actor: Actor,
    @Body({ schema: NotificationReadsSchema }) body: NotificationReads,
  ) {
    return this.notifications.markNotificationsRead(actor, body);
  }

  @Post('tasks/:id/nudges')
  @ApiBody({ required: false })
  @ReturnsNoContent()
  createNudge(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: NewNudgeSchema }) body: NewNudge,
  ) {
    return this.notifications.createNudge(actor, taskId, body);
  }
}
