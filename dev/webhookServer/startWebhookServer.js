const { once } = require('node:events');
const { createServer } = require('node:http');
const { text: readText } = require('node:stream/consumers');

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};

/**
 * Records requests on loopback. The query parameters `status`, `delayMs` and `retryAfter` choose
 * the answer. Port 0 picks a free port.
 */
async function startWebhookServer({ port = 0, onRequest } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    onRequest?.(requests.at(-1));

    const {
      status = 200,
      delayMs = 0,
      retryAfter,
    } = Object.fromEntries(new URL(url, 'http://127.0.0.1').searchParams);
    const responseHeaders = {
      ...CORS_HEADERS,
      Location: '/redirected',
      ...(retryAfter && { 'Retry-After': retryAfter }),
    };
    setTimeout(
      () => response.writeHead(Number(status), responseHeaders).end(),
      Number(delayMs),
    ).unref();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function closeServer() {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  }

  return { port: server.address().port, requests, close: closeServer };
}

module.exports = { startWebhookServer };
