import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import type { InventorySnapshot } from '../../src/domain/records';
import type { ApiPrefix, RequestHeader } from '../../src/domain/serverConnection';
import { createDatabase, type ServerBehavior } from './database';
import { parseJson } from './extraValues';
import { FaultQueue, type Fault, type FaultMatch } from './faults';
import type { Reply } from './replies';
import { routeRequest, routeWebClientRequest, splitPath } from './router';
import { seedDatabase } from './seedDatabase';
import { sendFaultyReply, sendPreflightReply, sendReply } from './sendReply';

export type { Fault, FaultMatch, ServerBehavior };

export interface FakeServerOptions {
  /** Default: `spoolman-0.27`. */
  behavior?: ServerBehavior;
  /** Default: `/spoolman/api/v1` for FilaMan, otherwise `/api/v1`. */
  apiPrefix?: ApiPrefix;
  /** Default: no records. */
  inventory?: InventorySnapshot;
  /** A request without this header gets 401, as from a proxy. */
  requiredHeader?: RequestHeader;
  /** Default: a free port. */
  port?: number;
}

export interface LoggedRequest {
  method: string;
  /** Without the API prefix, with the query. A path outside the prefix is logged whole. */
  path: string;
  body: unknown;
  headers: IncomingHttpHeaders;
}

type ParsedJson = ReturnType<typeof JSON.parse>;

export interface FakeServer {
  /** `http://127.0.0.1:<port>`, without the API prefix. */
  url: string;
  /** Every HTTP request except CORS preflights. */
  requests: LoggedRequest[];
  /** Applies `fault` to the next `match.count` matching requests. */
  injectFault(match: FaultMatch, fault: Fault): void;
  clearFaults(): void;
  /** Bypasses HTTP, faults and the request log, to read server state or to act as a printer. */
  request(method: string, path: string, body?: unknown): { status: number; body: ParsedJson };
  /** Replaces all records. */
  loadInventory(inventory: InventorySnapshot): void;
  /** Also destroys open sockets and pending timers. */
  close(): Promise<void>;
}

const HOST = '127.0.0.1';
const UNAUTHORIZED_REPLY: Reply = { status: 401, body: 'Unauthorized', textType: 'text/plain' };

function copyAsJson(value: unknown): ParsedJson {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

export async function startFakeServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  const { behavior = 'spoolman-0.27', inventory, requiredHeader, port = 0 } = options;
  const apiPrefix = options.apiPrefix ?? (behavior === 'filaman' ? '/spoolman/api/v1' : '/api/v1');
  const requests: LoggedRequest[] = [];
  const faults = new FaultQueue();
  let database = inventory ? seedDatabase(behavior, inventory) : createDatabase(behavior);

  function handleRequest(request: IncomingMessage, response: ServerResponse, body: unknown): void {
    const { method = 'GET', url = '/', headers } = request;
    if (method === 'OPTIONS') return sendPreflightReply(response);
    const isApiRequest = url.startsWith(`${apiPrefix}/`);
    const path = isApiRequest ? url.slice(apiPrefix.length) : url;
    requests.push({ method, path, body, headers });

    const applyRequest = (): Reply => {
      if (requiredHeader && headers[requiredHeader.name.toLowerCase()] !== requiredHeader.value) {
        return UNAUTHORIZED_REPLY;
      }
      return isApiRequest
        ? routeRequest(database, method, path, body)
        : routeWebClientRequest(database, method, path);
    };
    const fault = faults.takeFault(method, splitPath(path).pathname);
    if (fault) sendFaultyReply(response, fault, applyRequest);
    else sendReply(response, applyRequest());
  }

  const server = createServer((request, response) => {
    let bodyText = '';
    request.setEncoding('utf8');
    request.on('data', (chunk: string) => (bodyText += chunk));
    request.on('end', () => handleRequest(request, response, parseJson(bodyText)));
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    requests,
    injectFault: (match, fault) => faults.addFault(match, fault),
    clearFaults: () => faults.clearFaults(),
    request(method, path, body) {
      const reply = routeRequest(database, method.toUpperCase(), path, copyAsJson(body));
      return { status: reply.status, body: copyAsJson(reply.body) };
    },
    loadInventory(snapshot) {
      database = seedDatabase(behavior, snapshot);
    },
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
