import { AxiosError, type AxiosAdapter } from 'axios';
import type { ServerConnection, SocketHandlers } from '../../src/services/server';

export interface FakeRequest {
  /** The method and the path, such as `POST /goals`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
  idempotencyKey: string | undefined;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Resolves with a response, or with null for a network error. */
export type RequestHandler = (
  request: FakeRequest,
) => FakeResponse | null | Promise<FakeResponse | null>;

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { statusCode: status, code, message: code } };
}

/**
 * A scripted server. A request to a route without a handler never completes, so that a screen
 * test finds its writes in the outbox.
 */
export class FakeServer implements ServerConnection {
  readonly baseUrl = 'http://server.test';
  readonly requests: FakeRequest[] = [];
  /** The handlers of the sockets that the app has opened and not closed. */
  readonly sockets = new Set<SocketHandlers>();
  private readonly handlers = new Map<string, RequestHandler>();

  /** Answers requests to `route`, such as `GET /sync`, replacing its previous handler. */
  handleRoute(route: string, handler: RequestHandler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const [path, search] = (config.url ?? '').replace(this.baseUrl, '').split('?');
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${path}`,
      query: new URLSearchParams(search),
      body: config.data ? JSON.parse(config.data) : undefined,
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route) ?? (() => new Promise<never>(() => {}));
    const result = await handler(request);
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { data: '', headers: {}, statusText: '', config, ...result };
    if (result.status >= 400) {
      throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  openSocket(_url: string, _protocols: string[], handlers: SocketHandlers) {
    this.sockets.add(handlers);
    return { close: () => void this.sockets.delete(handlers) };
  }
}
