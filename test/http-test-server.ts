import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ReceivedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A real HTTP server on a free port of 127.0.0.1, which records each request. */
export class HttpTestServer {
  readonly requests: ReceivedRequest[] = [];
  origin = '';
  sendResponse: (response: ServerResponse) => void = (response) => response.end();

  private readonly server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    this.requests.push({ method, url, headers, body: await text(request) });
    this.sendResponse(response);
  });

  async startListening(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopListening(): Promise<void> {
    if (!this.server.listening) return;
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }
}
