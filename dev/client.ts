import { randomUUID } from 'node:crypto';
import {
  API_PREFIX,
  pathOf,
  type Endpoint,
  type LooseParts,
  type RequestParts,
  type ResponseOf,
} from '@belfry/core/api/endpoint';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON; otherwise the bytes. */
  body: unknown;
}

type Args<E extends Endpoint> =
  object extends RequestParts<E, File> ? [input?: RequestParts<E, File>] : [input: RequestParts<E, File>];

/** One device calling the API over HTTP. */
export interface Client {
  /** Sent with every request. */
  headers: Record<string, string>;
  /** The answer, whatever its status. */
  attempt<E extends Endpoint>(endpoint: E, ...input: Args<E>): Promise<Reply>;
  /** The answer's body. A refusal throws. */
  call<E extends Endpoint>(endpoint: E, ...input: Args<E>): Promise<ResponseOf<E>>;
  /** Any request, by its path from the server's root. */
  fetch(
    path: string,
    init?: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> },
  ): Promise<Reply>;
}

export function createClient(serverUrl: string, given: Record<string, string> = {}): Client {
  const headers = { 'X-Device-Id': randomUUID(), ...given };

  const send: Client['fetch'] = async (path, init) => {
    const response = await fetch(serverUrl + path, { ...init, headers: { ...headers, ...init?.headers } });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };

  function attempt(
    endpoint: Endpoint,
    { params, query = {}, body, file, idempotencyKey }: LooseParts<File> = {},
  ): Promise<Reply> {
    const search = new URLSearchParams(
      Object.entries(query).map(([name, value]): [string, string] => [name, String(value ?? '')]),
    );
    const form = new FormData();
    if (file) form.append('file', file);
    return send(`${API_PREFIX}${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method.toUpperCase(),
      body: file ? form : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
    });
  }

  async function call(endpoint: Endpoint, parts?: LooseParts<File>): Promise<unknown> {
    const { status, body } = await attempt(endpoint, parts);
    if (status !== 200)
      throw new Error(`${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { headers, fetch: send, attempt, call } as Client;
}
