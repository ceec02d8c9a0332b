const { startWebhookServer } = require('./startWebhookServer');

startWebhookServer({
  port: 8787,
  onRequest: ({ method, url, body }) => console.log(method, url, body),
}).then(({ port }) => {
  console.log(
    `Listening on 127.0.0.1:${port}. In the preview, use https://stand-in.test/hook?status=200&delayMs=0`,
  );
});
