import { EventEmitter, once } from "node:events";
import { createServer, request } from "node:http";

/** A Sentry endpoint on loopback. It also installs `fetch`, which jest-expo leaves as a stub. */
export async function startMockSentry() {
  const activity = new EventEmitter();
  const sentry = { received: [], stalled: false };
  const server = createServer(async (incoming, response) => {
    let body = "";
    for await (const chunk of incoming) body += chunk;
    const { url, headers } = incoming;
    sentry.received.push({ url, headers, body, event: JSON.parse(body.split("\n")[2]) });
    if (!sentry.stalled) response.end("{}");
    activity.emit("received");
  });
  const listen = (port) => once(server.listen(port, "127.0.0.1"), "listening");
  await listen(0);
  const { port } = server.address();

  global.fetch = (url, { method, headers, body }) =>
    new Promise((resolve, reject) => {
      request(url, { method, headers, agent: false }, (response) => {
        response.resume();
        resolve({ status: response.statusCode, headers: new Map() });
      })
        .on("error", (error) => {
          reject(error);
          activity.emit(error.code);
        })
        .end(body);
    });

  return Object.assign(sentry, {
    dsn: `http://public@127.0.0.1:${port}/1`,
    nextRefusal: () => once(activity, "ECONNREFUSED"),
    async events(count) {
      while (sentry.received.length < count) await once(activity, "received");
      return sentry.received.map(({ event }) => event);
    },
    resume: () => listen(port),
    stop() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  });
}
