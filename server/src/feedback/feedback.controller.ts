import { Body, Controller, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { ReturnsNoContent } from '../common/route.decorators.js';
import { NewFeedbackSchema, type NewFeedback } from './feedback.schemas.js';
import { FeedbackService } from './feedback.service.js';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @ReturnsNoContent()
  createFeedback(
    @CurrentActor() actor: Actor,
    @Body({ schema: NewFeedbackSchema }) body: NewFeedback,
  ) {
    return this.feedback.createFeedback(actor, body);
  }
}
