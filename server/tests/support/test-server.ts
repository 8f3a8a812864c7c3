import { once } from "node:events";
import { createApp } from "../../src/app.js";
import { createLogger } from "../../src/logger.js";
import { createTestDatabase } from "./test-database.js";

export async function startTestServer() {
  const { database, drop } = await createTestDatabase();
  const server = createApp({ database, logger: createLogger("silent"), config: {} }).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  async function stop() {
    server.close();
    await drop();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, database, stop };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
