import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { CurrentActor, type Actor } from '../auth/actor.js';
import {
  IdParam,
  Returns,
  ReturnsCreated,
  ReturnsList,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import {
  CommentDeletionSchema,
  CommentSchema,
  CommentUpdateSchema,
  NewCommentSchema,
  type CommentDeletion,
  type CommentUpdate,
  type NewComment,
} from './comments.schemas.js';
import { CommentsService } from './comments.service.js';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Post('tasks/:id/comments')
  @ReturnsCreated(CommentSchema)
  createComment(
    @CurrentActor() actor: Actor,
    @IdParam() taskId: string,
    @Body({ schema: NewCommentSchema }) body: NewComment,
  ) {
    return this.comments.createComment(actor, taskId, body);
  }

  @Get('tasks/:id/comments')
  @ReturnsList(CommentSchema)
  listComments(@CurrentActor() actor: Actor, @IdParam() taskId: string) {
    return this.comments.listComments(actor, taskId);
  }

  @Patch('comments/:id')
  @Returns(CommentSchema)
  updateComment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: CommentUpdateSchema }) body: CommentUpdate,
  ) {
    return this.comments.updateComment(actor, id, body);
  }

  @Delete('comments/:id')
  @ApiBody({ required: false })
  @ReturnsNoContent()
  deleteComment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: CommentDeletionSchema }) body: CommentDeletion,
  ) {
    return this.comments.deleteComment(actor, id, body);
  }
}
