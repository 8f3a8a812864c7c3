import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { assertServerInstalled, startApiServer } from "./api-server";
import { findFreePort, LOOPBACK_ADDRESS } from "./ports";
import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from "./postgres";
import type { Variables } from "./processes";
import { getDatabaseUrl } from "./settings";
import { startSmtpInbox, type SmtpInbox } from "./smtp-inbox";

export type TestBackend = {
  apiUrl: string;
  databaseUrl: string;
  photoDirectory: string;
  waitForCode: SmtpInbox["waitForCode"];
  /** Ends the server and the inbox, and deletes the database and the photos. */
  stop(): Promise<void>;
};

/** Starts the real server on a new database, with an SMTP inbox. `variables` configure it further. */
export async function startTestBackend(variables: Variables = {}): Promise<TestBackend> {
  assertServerInstalled();
  const databaseName = `yashiro_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "yashiro-photos-"));
  const inbox = await startSmtpInbox();
  const port = await findFreePort();

  async function removeResources(): Promise<void> {
    await inbox.stop();
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true, force: true });
  }

  const server = await startApiServer(
    port,
    {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      PHOTO_DIRECTORY: photoDirectory,
      HOST: LOOPBACK_ADDRESS,
      LOG_LEVEL: "error",
      ...variables,
    },
    (text) => process.stderr.write(text),
  ).catch(async (error: unknown) => {
    await removeResources();
    throw error;
  });

  return {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
    databaseUrl,
    photoDirectory,
    waitForCode: inbox.waitForCode,
    async stop() {
      await server.stop();
      await removeResources();
    },
  };
}
