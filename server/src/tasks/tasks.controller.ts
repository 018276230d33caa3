import { Body, Controller, Get, Patch, Post, Put } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated } from '../common/route.decorators.js';
import {
  GuidedUpdateSchema,
  NewTaskSchema,
  TaskContextsSchema,
  TaskSchema,
  TaskUpdateSchema,
  type GuidedUpdate,
  type NewTask,
  type TaskContexts,
  type TaskUpdate,
} from './tasks.schemas.js';
import { TasksService } from './tasks.service.js';

@Controller('tasks')
export class TasksController {
  constructor(private readonly tasks: TasksService) {}

  @Post()
  @ReturnsCreated(TaskSchema)
  createTask(@CurrentActor() actor: Actor, @Body({ schema: NewTaskSchema }) body: NewTask) {
    return this.tasks.createTask(actor, body);
  }

  @Get(':id')
  @Returns(TaskSchema)
  getTask(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.tasks.getTask(actor, id);
  }

  @Patch(':id')
  @Returns(TaskSchema)
  updateTask(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: TaskUpdateSchema }) body: TaskUpdate,
  ) {
    return this.tasks.updateTask(actor, id, body);
  }

  @Post(':id/updates')
  @Returns(TaskSchema)
  createGuidedUpdate(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: GuidedUpdateSchema }) body: GuidedUpdate,
  ) {
    return this.tasks.createGuidedUpdate(actor, id, body);
  }

  @Put(':id/contexts')
  @Returns(TaskSchema)
  setTaskContexts(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: TaskContextsSchema }) body: TaskContexts,
  ) {
    return this.tasks.setTaskContexts(actor, id, body);
  }
}
