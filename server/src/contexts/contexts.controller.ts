import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  ContextSchema,
  ContextUpdateSchema,
  NewContextSchema,
  type ContextUpdate,
  type NewContext,
} from './contexts.schemas.js';
import { ContextsService } from './contexts.service.js';

@Controller('contexts')
export class ContextsController {
  constructor(private readonly contexts: ContextsService) {}

  @Post()
  @ReturnsCreated(ContextSchema)
  createContext(
    @CurrentActor() actor: Actor,
    @Body({ schema: NewContextSchema }) body: NewContext,
  ) {
    return this.contexts.createContext(actor, body);
  }

  @Patch(':id')
  @Returns(ContextSchema)
  updateContext(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: ContextUpdateSchema }) body: ContextUpdate,
  ) {
    return this.contexts.updateContext(actor, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteContext(@CurrentActor() actor: Actor, @IdParam() id: string) {
    return this.contexts.deleteContext(actor, id);
  }
}
