import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { ChannelListener } from './channel-listener.js';
import { EventsGateway } from './events.gateway.js';
import { SocketRegistry } from './socket-registry.js';

@Module({ imports: [AuthModule], providers: [SocketRegistry, EventsGateway, ChannelListener] })
export class EventsModule {}
