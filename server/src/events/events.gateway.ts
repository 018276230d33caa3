import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { WebSocketServer } from 'ws';
import { parseBearerToken, SessionsService } from '../auth/sessions.service.js';
import { ApiError } from '../common/api-error.js';
import { closeWithError } from '../common/error.filter.js';
import { RequestLimiter } from '../rate-limits/request-limiter.js';
import { SocketRegistry } from './socket-registry.js';

const SUBPROTOCOL = 'tendril';

/** Browsers cannot set headers on a WebSocket, so the token may come as a subprotocol. */
function getToken({ headers }: IncomingMessage): string | undefined {
  return (
    parseBearerToken(headers.authorization) ??
    /(?:^|,)\s*bearer\.([^\s,]+)/.exec(headers['sec-websocket-protocol'] ?? '')?.[1]
  );
}

/** Accepts the `/events` WebSocket. The session is checked before the handshake completes. */
@Injectable()
export class EventsGateway implements OnModuleInit, OnModuleDestroy {
  private readonly server = new WebSocketServer({
    noServer: true,
    path: '/events',
    clientTracking: false,
    // Clients send nothing.
    maxPayload: 1024,
    handleProtocols: (protocols) => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
  });

  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly sessions: SessionsService,
    private readonly limiter: RequestLimiter,
    private readonly sockets: SocketRegistry,
  ) {}

  onModuleInit(): void {
    const httpServer: Server = this.adapterHost.httpAdapter.getHttpServer();
    httpServer.on('upgrade', (request, connection, head) => {
      connection.on('error', () => connection.destroy());
      this.acceptUpgrade(request, connection, head).catch((error) =>
        closeWithError(connection, error),
      );
    });
  }

  onModuleDestroy(): void {
    this.server.close();
  }

  private async acceptUpgrade(request: IncomingMessage, connection: Duplex, head: Buffer) {
    const token = getToken(request);
    const session = token && (await this.sessions.findSession(token));
    if (!session) throw new ApiError('unauthorized', 'The bearer token is missing or invalid.');
    await this.limiter.countRequest(session.userId);
    this.server.handleUpgrade(request, connection, head, (socket) =>
      this.sockets.addSocket(socket, session),
    );
  }
}
