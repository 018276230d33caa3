import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import pg from 'pg';
import { describeError } from '../common/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { CONNECTION_TIMEOUT_MS } from '../database/database.js';
import { EVENT_CHANNEL } from './events.schemas.js';
import { SocketRegistry } from './socket-registry.js';

const RECONNECT_INTERVAL_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Passes every process's NOTIFY messages to this process's sockets. */
@Injectable()
export class ChannelListener implements OnModuleInit, OnModuleDestroy {
  private client?: pg.Client;
  private readonly logger = new Logger(ChannelListener.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly sockets: SocketRegistry,
  ) {}

  onModuleInit(): Promise<void> {
    return this.connectIfDisconnected();
  }

  async onModuleDestroy(): Promise<void> {
    // `client` stays set, so nothing reconnects during the shutdown.
    await this.client?.removeAllListeners('end').end();
  }

  @Interval(RECONNECT_INTERVAL_MS)
  async connectIfDisconnected(): Promise<void> {
    if (this.client) return;
    const client = new pg.Client({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', (error) => this.logger.warn(describeError(error)));
    client.on('end', () => (this.client = undefined));
    client.on('notification', ({ payload }) => {
      if (payload) this.sockets.deliverMessage(JSON.parse(payload));
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      // Messages sent while no connection was listening are lost.
      this.sockets.broadcastSyncRequired();
    } catch (error) {
      this.logger.warn(describeError(error));
      await client.end();
    }
  }
}
