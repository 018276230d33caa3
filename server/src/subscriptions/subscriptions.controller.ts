import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { Public } from '../auth/public.decorator.js';
import { Returns, ReturnsCreated, ReturnsNoContent } from '../common/route.decorators.js';
import {
  AppleNotificationSchema,
  EntitlementSchema,
  GoogleNotificationSchema,
  NewPurchaseSchema,
  type AppleNotification,
  type GoogleNotification,
  type NewPurchase,
} from './subscriptions.schemas.js';
import { SubscriptionsService } from './subscriptions.service.js';

@Controller()
export class SubscriptionsController {
  constructor(private readonly subscriptions: SubscriptionsService) {}

  @Get('entitlement')
  @Returns(EntitlementSchema)
  getEntitlement(@CurrentActor() actor: Actor) {
    return this.subscriptions.getEntitlement(actor);
  }

  @Post('purchases')
  @ReturnsCreated(EntitlementSchema)
  createPurchase(
    @CurrentActor() actor: Actor,
    @Body({ schema: NewPurchaseSchema }) body: NewPurchase,
  ) {
    return this.subscriptions.createPurchase(actor, body);
  }

  @Public()
  @Post('store-notifications/apple')
  @ReturnsNoContent()
  handleAppleNotification(@Body({ schema: AppleNotificationSchema }) body: AppleNotification) {
    return this.subscriptions.handleAppleNotification(body);
  }

  @Public()
  @Post('store-notifications/google')
  @ReturnsNoContent()
  handleGoogleNotification(@Body({ schema: GoogleNotificationSchema }) body: GoogleNotification) {
    return this.subscriptions.handleGoogleNotification(body);
  }
}
