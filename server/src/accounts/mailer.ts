import { createTransport } from "nodemailer";
import type { NodemailerError } from "nodemailer/lib/errors";
import type { Logger } from "pino";
import type { Config } from "../config.js";
import { ProblemError } from "../http/problem.js";

export type Mail = { subject: string; text: string };

export type Mailer = { sendMail: (address: string, mail: Mail) => Promise<void> };

/** nodemailer's defaults are minutes long, and the app would time out before learning the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(config: Config, logger: Logger): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(address, mail) {
      try {
        await transport.sendMail({ ...mail, from: config.MAIL_FROM, to: { name: "", address } });
      } catch (error) {
        // A reply of the SMTP server can quote the address or the mail, so its text is not logged.
        const { code, command, responseCode, message } = error as NodemailerError;
        const cause = responseCode ? undefined : message;
        logger.error({ code, command, responseCode, cause }, "SMTP delivery failed");
        throw new ProblemError("mail_failed", "The SMTP server did not accept the email.");
      }
    },
  };
}
