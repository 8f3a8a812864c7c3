import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `isRefusing` to make it reject every recipient. */
export async function startSmtpInbox() {
  const mails: { recipients: string[]; subject?: string; text?: string; sender?: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(inbox.isRefusing ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const { subject, text, from } = await simpleParser(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ recipients, subject, text, sender: from?.value[0]?.address });
      callback();
    },
  });
  // A server process that a test kills resets its connection.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const inbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    isRefusing: false,
    listMails: (email: string) => mails.filter((mail) => mail.recipients.includes(email)),
    getCode: (email: string) => inbox.listMails(email).at(-1)?.text?.match(/\d{6}/)?.[0],
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return inbox;
}
