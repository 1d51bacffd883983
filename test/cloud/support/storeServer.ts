import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback HTTP server. A route is `<method> <path>`; an unset route gets `defaultResponse`. */
export async function startStoreServer(defaultResponse) {
  const responses = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url}`;
    requests.push({ route, authorization: request.headers.authorization });
    const { status, body } = responses.get(route) ?? defaultResponse;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setResponse: (route, status, body = '') => responses.set(route, { status, body }),
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
