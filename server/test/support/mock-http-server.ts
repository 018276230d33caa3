import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface MockRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A string `body` is sent as it is, and anything else as JSON. Null never answers. */
export type MockResponse = { status?: number; body: unknown } | null;

/** Starts an HTTP server on loopback that records its requests. */
export async function startMockHttpServer(
  handleRequest: (request: MockRequest) => MockResponse | Promise<MockResponse>,
) {
  const requests: MockRequest[] = [];
  const server = createServer(async (message, reply) => {
    const request = {
      path: message.url ?? '',
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    const response = await handleRequest(request);
    if (response === null) return;
    reply.writeHead(response.status ?? 200, { 'Content-Type': 'application/json' });
    reply.end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
