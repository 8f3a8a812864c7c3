import { expect, test } from "vitest";
import { createEmail } from "../support/fixtures.js";
import { startServerForFile, startServerForTest } from "../support/test-server.js";

const server = await startServerForFile({ CODES_PER_ADDRESS_PER_HOUR: "2" });
const proxiedServer = await startServerForFile({
  CODES_PER_CLIENT_PER_HOUR: "1",
  TRUSTED_PROXY_COUNT: "1",
});

function requestCode({ anonymous }, email = createEmail(), headers = {}) {
  return anonymous.send("POST", "/auth/code", { email }, headers);
}

async function listStatuses(target, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push(
      (await requestCode(target, createEmail(), { "x-forwarded-for": address })).status,
    );
  }
  return statuses;
}

async function exhaustAddress() {
  const email = createEmail();
  await Promise.all([requestCode(server, email), requestCode(server, email.toUpperCase())]);
  return email;
}

test("an address past its limit gets no mail and is told when to retry", async () => {
  const email = await exhaustAddress();
  const { body, headers } = await requestCode(server, email);
  expect(body).toMatchObject({ status: 429, code: "rate_limited" });
  expect(body.retryAfterSeconds).toBeGreaterThan(0);
  expect(headers.get("retry-after")).toBe(String(body.retryAfterSeconds));
  expect(server.inbox.listMails(email)).toHaveLength(2);
});

test("the limit resets after an hour", async () => {
  const email = await exhaustAddress();
  await server.query("update rate_limits set expire = expire - 3600000");
  expect((await requestCode(server, email)).status).toBe(204);
});

test("mail that failed does not count against the address", async () => {
  server.inbox.isRefusing = true;
  const email = await exhaustAddress();
  server.inbox.isRefusing = false;
  expect((await requestCode(server, email)).status).toBe(204);
});

test("without a trusted proxy, X-Forwarded-For is ignored", async () => {
  const directServer = await startServerForTest({ CODES_PER_CLIENT_PER_HOUR: "1" });
  expect(await listStatuses(directServer, ["192.0.2.1", "192.0.2.2"])).toEqual([204, 429]);
});

test("behind a proxy, each client has its own limit", async () => {
  const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1"];
  expect(await listStatuses(proxiedServer, addresses)).toEqual([204, 204, 429]);
});

test("behind a proxy, only the address that the proxy appended counts", async () => {
  const addresses = ["198.51.100.1, 192.0.2.3", "198.51.100.2, 192.0.2.3"];
  expect(await listStatuses(proxiedServer, addresses)).toEqual([204, 429]);
});

test("IPv6 clients are limited per /64", async () => {
  const addresses = ["2001:db8:0:1::1", "2001:db8:0:2::1", "2001:db8:0:1::2"];
  expect(await listStatuses(proxiedServer, addresses)).toEqual([204, 204, 429]);
});

test("verifications are limited per client across addresses", async () => {
  const { anonymous } = await startServerForTest({ VERIFICATIONS_PER_CLIENT_PER_HOUR: "1" });
  const verifyCode = () =>
    anonymous.send("POST", "/auth/verify", { email: createEmail(), code: "123456" });
  expect([(await verifyCode()).status, (await verifyCode()).status]).toEqual([400, 429]);
});
