import { Global, Module } from '@nestjs/common';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';
import { WriteService } from './write.service.js';

@Global()
@Module({
  controllers: [SyncController],
  providers: [SyncService, WriteService],
  exports: [WriteService],
})
export class SyncModule {}
