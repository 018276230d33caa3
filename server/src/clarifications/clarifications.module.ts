import { Module } from '@nestjs/common';
import { ClarificationsController } from './clarifications.controller.js';
import { ClarificationsService } from './clarifications.service.js';

@Module({ controllers: [ClarificationsController], providers: [ClarificationsService] })
export class ClarificationsModule {}
