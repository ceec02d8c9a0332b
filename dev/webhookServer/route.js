export const STAND_IN_ORIGIN = 'https://stand-in.test';

/** Sends requests for STAND_IN_ORIGIN to the local server, so the app's https rule stays intact. */
export function routeToWebhookServer(httpClient, port = 8787) {
  return {
    sendRequest: (request) =>
      httpClient.sendRequest({
        ...request,
        url: request.url.replace(STAND_IN_ORIGIN, `http://127.0.0.1:${port}`),
      }),
  };
}
