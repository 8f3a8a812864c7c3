import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_ADDRESS } from "./ports";

export type SmtpInbox = {
  url: string;
  /** Returns the newest unread code for `email`, or waits for the next one. */
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
};

const CODE_PATTERN = /\b\d{6}\b/;
const CODE_TIMEOUT_MS = 15_000;

/** Starts an SMTP server that delivers nothing and keeps the sign-in code of each message. */
export async function startSmtpInbox(
  onCode?: (email: string, code: string) => void,
): Promise<SmtpInbox> {
  const unreadCodes = new Map<string, string>();
  const codeEvents = new EventEmitter();

  function storeCode(email: string, code: string): void {
    unreadCodes.set(email, code);
    codeEvents.emit(email);
    onCode?.(email, code);
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = text?.match(CODE_PATTERN)?.[0];
        if (code) envelope.rcptTo.forEach(({ address }) => storeCode(address, code));
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  server.on("error", (error) => console.warn(`SMTP inbox: ${error.message}`));
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${(server.server.address() as AddressInfo).port}`,
    async waitForCode(email) {
      if (!unreadCodes.has(email)) {
        await once(codeEvents, email, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) }).catch(
          () => {
            throw new Error(`No sign-in code arrived for ${email} within ${CODE_TIMEOUT_MS} ms.`);
          },
        );
      }
      const code = unreadCodes.get(email)!;
      unreadCodes.delete(email);
      return code;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
