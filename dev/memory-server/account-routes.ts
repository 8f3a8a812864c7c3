import { randomInt, randomUUID } from "node:crypto";

import { type Request, Router } from "express";

import { createAccount, type MemoryAccount } from "./memory-account";
import { ProblemError } from "./problem";

export type ServerState = {
  /** Keyed by email address, like `codes`. */
  accounts: Map<string, MemoryAccount>;
  codes: Map<string, string>;
  /** Keyed by token. */
  sessions: Map<string, { email: string; subject: string }>;
};

function getToken(request: Request): string {
  return request.get("Authorization")?.replace("Bearer ", "") ?? "";
}

export function authenticateRequest(
  state: ServerState,
  request: Request,
): { email: string; account: MemoryAccount } {
  const session = state.sessions.get(getToken(request));
  const account = session && state.accounts.get(session.email);
  if (!account || account.subject !== session.subject) throw new ProblemError(401, "unauthorized");
  return { email: session.email, account };
}

export function createAccountRoutes(
  state: ServerState,
  onCode?: (email: string, code: string) => void,
): Router {
  const router = Router();

  router.post("/auth/code", ({ body: { email } }, response) => {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    state.codes.set(email, code);
    onCode?.(email, code);
    response.sendStatus(204);
  });

  router.post("/auth/verify", ({ body: { email, code } }, response) => {
    if (!code || state.codes.get(email) !== code) throw new ProblemError(400, "invalid_code");
    state.codes.delete(email);
    const account = state.accounts.get(email) ?? createAccount();
    state.accounts.set(email, account);
    const token = randomUUID();
    state.sessions.set(token, { email, subject: account.subject });
    response.json({ token, subject: account.subject });
  });

  router.delete("/auth/session", (request, response) => {
    authenticateRequest(state, request);
    state.sessions.delete(getToken(request));
    response.sendStatus(204);
  });

  router.delete("/account", (request, response) => {
    state.accounts.delete(authenticateRequest(state, request).email);
    response.sendStatus(204);
  });

  return router;
}
