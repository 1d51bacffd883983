/** Android's native side of `XMLHttpRequest`, on which React Native's `fetch` is built. */
export function createNetworkingModule(emitEvent) {
  return {
    async sendRequest(method, url, requestId, headers, body, responseType) {
      const response = await fetch(url, { method, headers, body: body.string });
      const responseHeaders = Object.fromEntries(response.headers);
      const encoding = responseType === 'base64' ? 'base64' : 'utf8';
      const responseText = Buffer.from(await response.arrayBuffer()).toString(encoding);

      emitEvent('didReceiveNetworkResponse', [requestId, response.status, responseHeaders, url]);
      emitEvent('didReceiveNetworkData', [requestId, responseText]);
      emitEvent('didCompleteNetworkResponse', [requestId, null]);
    },
  };
}
