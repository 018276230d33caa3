import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import { TaskSchema } from '../tasks/tasks.schemas.js';
import {
  DepartureSchema,
  TaskMembersUpdateSchema,
  type Departure,
  type TaskMembersUpdate,
} from './members.schemas.js';
import { MembersService } from './members.service.js';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Put('tasks/:id/members')
  @Returns(TaskSchema)
  setTaskMembers(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: TaskMembersUpdateSchema }) body: TaskMembersUpdate,
  ) {
    return this.members.setTaskMembers(actor, taskId, body);
  }

  @Post('tasks/:id/departures')
  @ApiBody({ required: false })
  @ReturnsNoContent()
  leaveTask(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: DepartureSchema }) body: Departure,
  ) {
    return this.members.leaveTask(actor, taskId, body);
  }

  @Delete('blocks/:id')
  @ReturnsNoContent()
  deleteBlock(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.members.deleteBlock(actor, id);
  }
}
