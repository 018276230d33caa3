import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { WebSocket } from 'ws';
import type { SessionActor } from '../auth/actor.js';
import { SessionsService } from '../auth/sessions.service.js';
import { describeError } from '../common/describe-error.js';
import { createSyncMessage, type ChannelMessage } from './events.schemas.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODES = { goingAway: 1001, sessionEnded: 4401 };

interface Connection {
  socket: WebSocket;
  sessionId: string;
  isAwaitingPong: boolean;
}

/** This process's open sockets, by user. */
@Injectable()
export class SocketRegistry implements BeforeApplicationShutdown {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();
  private readonly logger = new Logger(SocketRegistry.name);

  constructor(private readonly sessions: SessionsService) {}

  addSocket(socket: WebSocket, { userId, sessionId }: SessionActor): void {
    const connection = { socket, sessionId, isAwaitingPong: false };
    const connections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, connections.add(connection));
    socket.on('pong', () => (connection.isAwaitingPong = false));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUserId.delete(userId);
    });
  }

  deliverMessage(message: ChannelMessage): void {
    for (const { socket, sessionId } of this.connectionsByUserId.get(message.userId) ?? []) {
      if ('event' in message) socket.send(JSON.stringify(message.event));
      else if (message.endedSessionId === sessionId) socket.close(CLOSE_CODES.sessionEnded);
    }
  }

  broadcastSyncRequired(): void {
    for (const userId of this.connectionsByUserId.keys()) {
      this.deliverMessage(createSyncMessage(userId));
    }
  }

  @Interval(HEARTBEAT_INTERVAL_MS)
  closeUnresponsiveSockets(): void {
    for (const connection of this.getConnections()) {
      if (connection.isAwaitingPong) connection.socket.terminate();
      else connection.socket.ping();
      connection.isAwaitingPong = true;
    }
  }

  /** Covers the sessions that end without a message: expiry, or a lost NOTIFY. */
  @Interval(HEARTBEAT_INTERVAL_MS)
  async closeSocketsOfEndedSessions(): Promise<void> {
    const connections = this.getConnections();
    try {
      const activeIds = await this.sessions.filterActiveSessionIds(
        connections.map(({ sessionId }) => sessionId),
      );
      for (const { socket, sessionId } of connections) {
        if (!activeIds.has(sessionId)) socket.close(CLOSE_CODES.sessionEnded);
      }
    } catch (error) {
      this.logger.warn(describeError(error));
    }
  }

  beforeApplicationShutdown(): void {
    for (const { socket } of this.getConnections()) socket.close(CLOSE_CODES.goingAway);
  }

  private getConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }
}
