import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, request as createRequest, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { ErrorCode } from '../api/generatedApi';
import { createDeferred } from './createDeferred';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const SOCKET_IO_CONNECT_PACKET = '40{"sid"';

/** A method and a path with `:id` for its UUID, such as `PUT /logs/:id/like`. `*` is every route. */
type Route = string;
type Response = { status: number; headers: IncomingMessage['headers']; body: Buffer };

/** Resolves to the response for the app, or to null to close the connection without one. */
export type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response | null>;

export function createJsonResponse(status: number, data: unknown, headers = {}): Response {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: Buffer.from(JSON.stringify(data)),
  };
}

/** A loopback proxy between the app and the test server, which records requests and injects faults. */
export class FaultProxy {
  url = '';
  requests: { route: Route; url: string; body: string }[] = [];
  /** The app's authenticated Socket.IO connections. */
  readonly realtimeSockets = new Set<Duplex>();
  private isRealtimeAvailable = true;
  private readonly upgradedSockets = new Set<Duplex>();
  private readonly interceptors = new Map<Route, Interceptor>();
  private readonly server = createServer(async (request, response) => {
    const result = await this.handleRequest(request).catch(() => null);
    if (result) {
      // Without keep-alive, no request can meet a connection that `reset` has closed.
      response.writeHead(result.status, { ...result.headers, connection: 'close' });
      response.end(result.body);
    } else {
      response.destroy();
    }
  }).on('upgrade', (request, socket) => this.forwardUpgrade(request, socket));

  constructor(private readonly targetUrl: string) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.reset();
    await once(this.server.close(), 'close');
  }

  reset() {
    this.server.closeAllConnections();
    this.interruptRealtime();
    this.clearFaults();
    this.requests = [];
  }

  listRequests(route: Route) {
    return this.requests.filter((request) => request.route === route);
  }

  interceptRequests(route: Route, interceptor: Interceptor) {
    this.interceptors.set(route, interceptor);
  }

  /** Closes the connection before the server receives the request. */
  failRequests(route: Route) {
    this.interceptRequests(route, async () => null);
  }

  /** Closes the connection after the server has committed the request. */
  dropResponses(route: Route) {
    this.interceptRequests(route, (forwardRequest) => forwardRequest().then(() => null));
  }

  respondWithError(route: Route, status: number, code: ErrorCode, headers = {}) {
    this.interceptRequests(route, async () =>
      createJsonResponse(status, { error: { code, message: 'injected error' } }, headers),
    );
  }

  /** Answers as a gateway or a captive portal would. */
  respondWithHtml(route: Route, status: number) {
    this.interceptRequests(route, async () => ({
      status,
      headers: { 'content-type': 'text/html' },
      body: Buffer.from('<h1>Back soon</h1>'),
    }));
  }

  /** Keeps requests from the server until the returned function is called. */
  holdRequests(route: Route) {
    const { promise, resolve } = createDeferred();
    this.interceptRequests(route, (forwardRequest) => promise.then(forwardRequest));
    return resolve;
  }

  /** Keeps the next response from the app until `releaseResponse`, so that it arrives stale. */
  holdNextResponse(route: Route) {
    const receipt = createDeferred();
    const release = createDeferred();
    this.interceptRequests(route, async (forwardRequest) => {
      this.interceptors.delete(route);
      const response = await forwardRequest();
      receipt.resolve();
      await release.promise;
      return response;
    });
    return { waitUntilHeld: () => receipt.promise, releaseResponse: release.resolve };
  }

  /** Closes every Socket.IO connection and refuses new ones. */
  interruptRealtime() {
    this.isRealtimeAvailable = false;
    this.upgradedSockets.forEach((socket) => socket.destroy());
    this.realtimeSockets.clear();
  }

  clearFaults() {
    this.interceptors.clear();
    this.isRealtimeAvailable = true;
  }

  private async handleRequest(request: IncomingMessage) {
    const { method, headers, url = '/' } = request;
    const route = `${method} ${url.replace(/\?.*/, '').replace(UUID, ':id')}`;
    const body = await buffer(request);
    this.requests.push({ route, url, body: body.toString() });

    const forwardRequest = async () => {
      const upstream = createRequest(this.targetUrl + url, { method, headers, agent: false });
      const [response] = await once(upstream.end(body), 'response');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: await buffer(response),
      };
    };
    const interceptor = this.interceptors.get(route) ?? this.interceptors.get('*');
    return interceptor ? interceptor(forwardRequest) : forwardRequest();
  }

  private forwardUpgrade({ url, headers }: IncomingMessage, socket: Duplex) {
    if (!this.isRealtimeAvailable) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.targetUrl);
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    upstream.on('data', (chunk) => {
      if (chunk.includes(SOCKET_IO_CONNECT_PACKET) && !socket.destroyed) {
        this.realtimeSockets.add(socket);
      }
    });
    this.upgradedSockets.add(socket);
    pipeline(socket, upstream, socket, () => {
      this.upgradedSockets.delete(socket);
      this.realtimeSockets.delete(socket);
    });
  }
}
