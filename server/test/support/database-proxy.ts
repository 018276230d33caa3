import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay to the test's database. It keeps its port during an outage. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server;
  private isAvailable = true;

  constructor(private readonly databaseUrl: string) {
    const { hostname, port } = new URL(databaseUrl);
    this.server = createServer((socket) => {
      if (!this.isAvailable) {
        socket.resetAndDestroy();
        return;
      }
      this.sockets.add(socket);
      const upstream = connect(Number(port || 5432), hostname);
      pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
    });
  }

  get url(): string {
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  /** Drops the open connections, and resets new ones until `endOutage`. */
  startOutage(): void {
    this.isAvailable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage(): void {
    this.isAvailable = true;
  }

  async stop(): Promise<void> {
    this.startOutage();
    await once(this.server.close(), 'close');
  }
}
