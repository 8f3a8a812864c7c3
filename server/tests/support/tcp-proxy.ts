import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

/** Forwards a loopback port to the database at `databaseUrl`, so that a test can cut it off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((downstream) => {
    if (!proxy.isAvailable) return downstream.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(socket);
      socket.on("error", () => {});
      socket.on("close", () => {
        sockets.delete(socket);
        peer.destroy();
      });
    }
    upstream.pipe(downstream);
    let isStalled = false;
    downstream.on("data", (chunk) => {
      if (proxy.stallOnText && chunk.includes(proxy.stallOnText)) isStalled = true;
      if (proxy.cutOnText && chunk.includes(proxy.cutOnText)) downstream.destroy();
      else if (!isStalled) upstream.write(chunk);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  const proxy = {
    url: url.href,
    isAvailable: true,
    /** A connection that sends this text is closed before PostgreSQL receives it. */
    cutOnText: undefined as string | undefined,
    /** A connection that sends this text stays open, and PostgreSQL receives no more from it. */
    stallOnText: undefined as string | undefined,
    startOutage() {
      proxy.isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    async stop() {
      proxy.startOutage();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return proxy;
}
