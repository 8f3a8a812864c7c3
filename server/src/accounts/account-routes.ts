import { z } from "zod";
import { defineAccountRoute, definePublicRoute, type Route } from "../http/route.js";
import { deleteAccount } from "./accounts.js";
import { LANGUAGES } from "./code-mail.js";
import { getClientKey } from "./rate-limiter.js";
import { deleteSession } from "./sessions.js";
import { redeemCode, sendCode } from "./sign-in-codes.js";

/** Folds full-width characters and case, and drops spaces and zero-width characters. */
function normalizeTypedText(text: string): string {
  return text
    .normalize("NFKC")
    .replaceAll(/[\s\p{Cf}]/gu, "")
    .toLowerCase();
}

const NORMALIZATION_NOTE = "Case, spaces and full-width characters make no difference.";

// The HTML pattern admits older Japanese carrier addresses such as a..b.@docomo.ne.jp.
const emailSchema = z
  .string()
  .max(1000)
  .transform(normalizeTypedText)
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, abort: true })
      .max(254)
      .regex(/@.+\./, "Expected a full domain name"),
  )
  .describe(NORMALIZATION_NOTE);

const codeSchema = z
  .string()
  .transform(normalizeTypedText)
  .pipe(z.string().regex(/^\d{6}$/, "Expected six digits"))
  .describe(`Six digits. ${NORMALIZATION_NOTE}`);

const requestCodeRoute = definePublicRoute(
  {
    method: "post",
    path: "/auth/code",
    operationId: "requestCode",
    summary: "Mail a sign-in code",
    body: z
      .object({ email: emailSchema, language: z.enum(LANGUAGES).optional() })
      .meta({ id: "CodeRequest" }),
    responses: { 204: { description: "Sent. Known and unknown addresses get the same reply." } },
    problems: ["rate_limited", "mail_failed"],
  },
  async ({ body: { email, language = "en" }, request, response, context }) => {
    const { codesPerClient, codesPerAddress } = context.rateLimiters;
    await codesPerClient.consume(getClientKey(request));
    await codesPerAddress.consume(email);
    try {
      await sendCode(context, email, language);
    } catch (error) {
      // Retries during an SMTP outage must not lock the address out after it.
      await codesPerAddress.refund(email);
      throw error;
    }
    response.sendStatus(204);
  },
);

const verifyCodeRoute = definePublicRoute(
  {
    method: "post",
    path: "/auth/verify",
    operationId: "verifyCode",
    summary: "Exchange a code for a session token",
    body: z.object({ email: emailSchema, code: codeSchema }).meta({ id: "CodeVerification" }),
    reply: z.object({ token: z.string(), subject: z.string() }).meta({ id: "Session" }),
    problems: ["invalid_code", "rate_limited"],
  },
  async ({ body, request, response, context }) => {
    await context.rateLimiters.verificationsPerClient.consume(getClientKey(request));
    const session = await redeemCode(context.database, body.email, body.code);
    response.set("Cache-Control", "no-store").json(session);
  },
);

const deleteSessionRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/auth/session",
    operationId: "deleteSession",
    summary: "Sign this device out",
    responses: { 204: { description: "The token is no longer valid." } },
  },
  async ({ request, response, context }) => {
    await deleteSession(context.database, request);
    response.sendStatus(204);
  },
);

const deleteAccountRoute = defineAccountRoute(
  {
    method: "delete",
    path: "/account",
    operationId: "deleteAccount",
    summary: "Delete the account with its sessions, records and photos",
    responses: { 204: { description: "Deleted." } },
  },
  async ({ response, context, account }) => {
    await deleteAccount(context, account.id);
    response.sendStatus(204);
  },
);

export const accountRoutes: Route[] = [
  requestCodeRoute,
  verifyCodeRoute,
  deleteSessionRoute,
  deleteAccountRoute,
];
