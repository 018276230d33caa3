import type { ErrorCode } from '../../src/common/error-codes.js';

export interface ApiResponse<T = Record<string, unknown>> {
  status: number;
  headers: Headers;
  /** Typed as the success body. For an error, read `code`. */
  body: T;
  code?: ErrorCode;
}

type RequestHeaders = Record<string, string>;

/** Calls the API over HTTP, as a signed-out client or with a session's token. */
export class ApiClient {
  /** The text of every response body and socket message, in order of arrival. */
  readonly receivedTexts: string[] = [];

  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** A string `body` is sent as it is, and anything else as JSON. */
  async request<T = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {},
  ): Promise<ApiResponse<T>> {
    const response = await fetch(this.baseUrl + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    this.receivedTexts.push(text);
    const parsed = text ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, body: parsed, code: parsed?.code };
  }

  get<T = Record<string, unknown>>(path: string) {
    return this.request<T>('GET', path);
  }

  post<T = Record<string, unknown>>(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.request<T>('POST', path, body, headers);
  }

  put<T = Record<string, unknown>>(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.request<T>('PUT', path, body, headers);
  }

  patch<T = Record<string, unknown>>(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.request<T>('PATCH', path, body, headers);
  }

  delete(path: string, body?: unknown, headers?: RequestHeaders) {
    return this.request('DELETE', path, body, headers);
  }
}

/** Returns the body of a set-up request, or throws if the request failed. */
export async function requireSuccess<T>(request: Promise<ApiResponse<T>>): Promise<T> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected success, got ${JSON.stringify(body)}.`);
  return body;
}
