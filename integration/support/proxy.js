import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer, text } from 'node:stream/consumers';

async function forwardRequest(targetUrl, { method, url, headers, body }) {
  const upstreamRequest = createRequest(new URL(url, targetUrl), { method, headers }).end(body);
  const [response] = await once(upstreamRequest, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/**
 * An HTTP proxy on loopback that stands for one device's network. Tests replace
 * `handleRequest(request, forward)`, which resolves to the response to deliver, or to null to drop
 * the connection. A response with `isInterrupted` is dropped halfway through its body.
 */
export async function startProxy(targetUrl) {
  async function relayRequest(incoming, outgoing) {
    const { method, url, headers } = incoming;
    const body = await text(incoming);
    const pushedRows = url === '/sync/push' ? Object.values(JSON.parse(body)).flat() : [];
    const request = { method, url, headers, body, pushedRows };
    proxy.requests.push(request);

    const forward = () => forwardRequest(proxy.targetUrl, request);
    const response = await (proxy.handleRequest
      ? proxy.handleRequest(request, forward)
      : forward());
    if (!response) return outgoing.destroy();
    outgoing.writeHead(response.status, response.headers);
    if (!response.isInterrupted) return outgoing.end(response.body);
    outgoing.write(response.body.subarray(0, response.body.length / 2), () => outgoing.destroy());
  }

  const server = createServer((incoming, outgoing) => {
    relayRequest(incoming, outgoing).catch((error) => outgoing.destroy(error));
  });
  // Closing an idle connection could race with the next request and drop it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    targetUrl,
    requests: [],
    handleRequest: null,

    /** Passes the next request that satisfies `isMatch` to `handle(forward)`. */
    interceptOnce(isMatch, handle) {
      proxy.handleRequest = (request, forward) => {
        if (!isMatch(request)) return forward();
        proxy.handleRequest = null;
        return handle(forward);
      };
    },
    close: () => server.close().closeAllConnections(),
  };
  return proxy;
}

export const isRowPush = (request) => request.pushedRows.length > 0;
export const isPull = (request) => request.url.startsWith('/sync/pull');

export async function dropResponse(forward) {
  await forward();
  return null;
}
