import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { AssociationController } from './association.controller.js';
import { PasskeysController } from './passkeys.controller.js';
import { PasskeysService } from './passkeys.service.js';

@Module({
  imports: [AuthModule],
  controllers: [PasskeysController, AssociationController],
  providers: [PasskeysService],
})
export class PasskeysModule {}
