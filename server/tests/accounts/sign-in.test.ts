import { describe, expect, onTestFinished, test } from "vitest";
import { createEmail } from "../support/fixtures.js";
import { startServerForFile, startServerForTest } from "../support/test-server.js";

const server = await startServerForFile();
const { inbox } = server;

const requestCode = (email, language?) =>
  server.anonymous.send("POST", "/auth/code", { email, language });
const verifyCode = (email, code) => server.anonymous.send("POST", "/auth/verify", { email, code });

async function obtainCode() {
  const email = createEmail();
  await requestCode(email);
  const code = inbox.getCode(email);
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

function refuseMail() {
  inbox.isRefusing = true;
  onTestFinished(() => void (inbox.isRefusing = false));
}

describe("the mail", () => {
  test("is in English by default and comes from MAIL_FROM", async () => {
    const { email } = await obtainCode();
    expect(inbox.listMails(email)).toMatchObject([
      { subject: "Your Yashiro sign-in code", sender: "no-reply@example.com", recipients: [email] },
    ]);
  });

  test("is in Japanese on request", async () => {
    const email = createEmail();
    await requestCode(email, "ja");
    expect(inbox.listMails(email)[0].text).toMatch(/^確認コード：\d{6}\n/);
  });

  test("gets the same reply for a known and an unknown address", async () => {
    const { email } = await server.signIn();
    const replies = [await requestCode(email), await requestCode(createEmail())];
    expect(replies.map((reply) => reply.status)).toEqual([204, 204]);
  });

  test.each([
    "",
    "name",
    "name@host",
    "a@example.com,b@example.com",
    "a@example.com\r\nBcc: b@example.com",
  ])("is not sent to %j", async (email) => {
    expect((await requestCode(email)).body.code).toBe("invalid_request");
  });

  test("that the SMTP server refuses is reported", async () => {
    refuseMail();
    expect((await requestCode(createEmail())).body).toMatchObject({
      status: 502,
      code: "mail_failed",
    });
  });

  test("is reported as failed when the SMTP server is down", async () => {
    const { anonymous, inbox } = await startServerForTest();
    await inbox.stop();
    const reply = await anonymous.send("POST", "/auth/code", { email: createEmail() });
    expect(reply.body.code).toBe("mail_failed");
  });
});

describe("a code", () => {
  test("signs in to the same account each time, with a new token", async () => {
    const first = await server.signIn();
    const second = await server.signIn(first.email);
    expect(second.subject).toBe(first.subject);
    expect(second.token).not.toBe(first.token);
  });

  test("ignores case, spaces and full-width characters", async () => {
    await requestCode("　Ｔａｒｏ＠Example.COM ");
    const code = inbox.getCode("taro@example.com");
    const typedCode = [...code].map((digit) => "０１２３４５６７８９"[digit]).join(" ");
    expect((await verifyCode("TARO @example.com\u200b", typedCode)).status).toBe(200);
  });

  test("works once", async () => {
    const { email, code } = await obtainCode();
    await verifyCode(email, code);
    expect((await verifyCode(email, code)).body.code).toBe("invalid_code");
  });

  test("works only for its address", async () => {
    const { code } = await obtainCode();
    expect((await verifyCode(createEmail(), code)).body.code).toBe("invalid_code");
  });

  test.each([
    { elapsed: "9 minutes", status: 200 },
    { elapsed: "10 minutes", status: 400 },
  ])("gets $status after $elapsed", async ({ elapsed, status }) => {
    const { email, code } = await obtainCode();
    await server.query("update sign_in_codes set expires_at = expires_at - $1::interval", [
      elapsed,
    ]);
    expect((await verifyCode(email, code)).status).toBe(status);
  });

  test.each([
    { wrongCount: 4, status: 200 },
    { wrongCount: 5, status: 400 },
  ])("gets $status after $wrongCount concurrent wrong tries", async ({ wrongCount, status }) => {
    const { email, code, wrongCode } = await obtainCode();
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(email, wrongCode)));
    expect((await verifyCode(email, code)).status).toBe(status);
  });

  test("is replaced by the next one", async () => {
    const { email, code } = await obtainCode();
    while (inbox.getCode(email) === code) await requestCode(email);
    expect((await verifyCode(email, code)).status).toBe(400);
    expect((await verifyCode(email, inbox.getCode(email))).status).toBe(200);
  });

  test("survives a resend that fails", async () => {
    const { email, code } = await obtainCode();
    refuseMail();
    await requestCode(email);
    expect((await verifyCode(email, code)).status).toBe(200);
  });
});

describe("secrets", () => {
  test("codes and tokens are stored hashed", async () => {
    const { token } = await server.signIn();
    const { code } = await obtainCode();
    const rows = JSON.stringify([
      await server.query("table sessions"),
      await server.query("table sign_in_codes"),
    ]);
    expect(rows).not.toContain(token);
    expect(rows).not.toContain(`"${code}"`);
  });

  test("codes, tokens and addresses stay out of the log", async () => {
    const client = await server.signIn();
    await client.pull();
    refuseMail();
    await requestCode(client.email);
    const log = server.logLines.join("");
    expect(log).toContain("SMTP delivery failed");
    expect(log).not.toContain(client.token);
    expect(log).not.toContain(client.email);
    expect(log).not.toMatch(new RegExp(`\\b${inbox.getCode(client.email)}\\b`));
  });

  test("a failed query logs its cause without its parameters", async () => {
    const { signIn, query, logLines } = await startServerForTest();
    const client = await signIn();
    await query("alter table visits add constraint always_fails check (false)");
    const reply = await client.putVisit(crypto.randomUUID(), { notes: "private wish" });
    expect(reply.body.code).toBe("internal_error");
    await expect.poll(() => logLines.join("")).toContain("always_fails");
    expect(logLines.join("")).not.toContain("private wish");
  });
});
