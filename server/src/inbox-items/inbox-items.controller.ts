import { Body, Controller, Patch, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { IdParam, Returns, ReturnsCreated } from '../common/route.decorators.js';
import {
  InboxItemSchema,
  InboxItemUpdateSchema,
  NewInboxItemSchema,
  type InboxItemUpdate,
  type NewInboxItem,
} from './inbox-items.schemas.js';
import { InboxItemsService } from './inbox-items.service.js';

@Controller('inbox-items')
export class InboxItemsController {
  constructor(private readonly inboxItems: InboxItemsService) {}

  @Post()
  @ReturnsCreated(InboxItemSchema)
  createInboxItem(
    @CurrentActor() actor: Actor,
    @Body({ schema: NewInboxItemSchema }) body: NewInboxItem,
  ) {
    return this.inboxItems.createInboxItem(actor, body);
  }

  @Patch(':id')
  @Returns(InboxItemSchema)
  updateInboxItem(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: InboxItemUpdateSchema }) body: InboxItemUpdate,
  ) {
    return this.inboxItems.updateInboxItem(actor, id, body);
  }
}
