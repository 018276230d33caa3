import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay to the test's database. Stopping it looks to the server like PostgreSQL going down. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server;
  private port = 0;

  constructor(private readonly databaseUrl: string) {
    const { hostname, port } = new URL(databaseUrl);
    this.server = createServer((socket) => {
      this.sockets.add(socket);
      const upstream = connect(Number(port || 5432), hostname);
      pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
    });
  }

  get url(): string {
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** After `stop`, starts again on the same port. */
  async start(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    for (const socket of this.sockets) socket.destroy();
    await closed;
  }
}
