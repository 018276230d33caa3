import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  GoalSchema,
  GoalUpdateSchema,
  NewGoalSchema,
  type GoalUpdate,
  type NewGoal,
} from './goals.schemas.js';
import { GoalsService } from './goals.service.js';

@Controller('goals')
export class GoalsController {
  constructor(private readonly goals: GoalsService) {}

  @Post()
  @ReturnsCreated(GoalSchema)
  createGoal(@CurrentActor() actor: Actor, @Body({ schema: NewGoalSchema }) body: NewGoal) {
    return this.goals.createGoal(actor, body);
  }

  @Patch(':id')
  @Returns(GoalSchema)
  updateGoal(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: GoalUpdateSchema }) body: GoalUpdate,
  ) {
    return this.goals.updateGoal(actor, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteEmptyGoal(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.goals.deleteEmptyGoal(actor, id);
  }

  @Post(':id/check-ins')
  @Returns(GoalSchema)
  createGoalCheckIn(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.goals.createGoalCheckIn(actor, id);
  }
}
