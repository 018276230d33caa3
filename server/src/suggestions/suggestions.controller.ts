import { Body, Controller, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated } from '../common/route.decorators.js';
import {
  NewSuggestionSchema,
  SuggestionSchema,
  SuggestionUpdateSchema,
  type NewSuggestion,
  type SuggestionUpdate,
} from './suggestions.schemas.js';
import { SuggestionsService } from './suggestions.service.js';

@Controller()
export class SuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Post('tasks/:id/suggestions')
  @ReturnsCreated(SuggestionSchema)
  createSuggestion(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: NewSuggestionSchema }) body: NewSuggestion,
  ) {
    return this.suggestions.createSuggestion(actor, taskId, body);
  }

  @Patch('suggestions/:id')
  @Returns(SuggestionSchema)
  updateSuggestion(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: SuggestionUpdateSchema }) body: SuggestionUpdate,
  ) {
    return this.suggestions.updateSuggestion(actor, id, body);
  }
}
