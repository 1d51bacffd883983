import type * as z from 'zod';

const REQUEST_TIMEOUT_MS = 8000;

export interface StoreConnection {
  baseUrl: string;
  bearerToken: string;
}

function sendRequest(method: string, connection: StoreConnection, path: string): Promise<Response> {
  return fetch(`${connection.baseUrl}/${path}`, {
    method,
    headers: { Authorization: `Bearer ${connection.bearerToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** The message omits the URL path, which can contain a purchase token. */
function createResponseError(response: Response, body: string): Error {
  return new Error(`${new URL(response.url).host} returned HTTP ${response.status}: ${body}`);
}

/** Resolves to `undefined` for a response that `isUnknownPurchase` matches. */
export async function fetchResource<Resource>(
  connection: StoreConnection,
  path: string,
  schema: z.ZodType<Resource>,
  isUnknownPurchase: (status: number, body: string) => boolean,
): Promise<Resource | undefined> {
  const response = await sendRequest('GET', connection, path);
  const body = await response.text();
  if (response.ok) return schema.parse(JSON.parse(body));
  if (isUnknownPurchase(response.status, body)) return undefined;
  throw createResponseError(response, body);
}

export async function postAction(connection: StoreConnection, path: string): Promise<void> {
  const response = await sendRequest('POST', connection, path);
  const body = await response.text();
  if (!response.ok) throw createResponseError(response, body);
}
