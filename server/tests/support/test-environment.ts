import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startSmtpInbox } from "./smtp-inbox.js";
import { createTestDatabase } from "./test-database.js";

/** A database, an SMTP inbox and a photo directory, with the variables that point at them. */
export async function createTestEnvironment() {
  const { database, url: databaseUrl, drop } = await createTestDatabase();
  const inbox = await startSmtpInbox();
  // The leading dot covers the default PHOTO_DIRECTORY, which is inside .data.
  const photoPath = await mkdtemp(path.join(tmpdir(), ".yashiro-photos-"));

  const variables = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: "Yashiro <no-reply@example.com>",
    PHOTO_DIRECTORY: photoPath,
    HOST: "127.0.0.1",
    PORT: "0",
    CODES_PER_CLIENT_PER_HOUR: "100000",
    VERIFICATIONS_PER_CLIENT_PER_HOUR: "100000",
  };

  async function listPhotoFiles(accountId: string) {
    const entries = await readdir(photoPath, { recursive: true });
    return entries
      .filter((entry) => path.dirname(entry) === accountId)
      .map((entry) => path.join(photoPath, entry));
  }

  async function query(text: string, values?: unknown[]) {
    return (await database.$client.query(text, values)).rows;
  }

  async function dispose() {
    await Promise.all([inbox.stop(), drop(), rm(photoPath, { recursive: true, force: true })]);
  }

  return { database, inbox, photoPath, variables, listPhotoFiles, query, dispose };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
