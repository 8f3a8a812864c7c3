import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express from "express";

import { LOOPBACK_ADDRESS } from "@/dev/servers/ports";

import { authenticateRequest, createAccountRoutes, type ServerState } from "./account-routes";
import { type FaultSelector, injectFaults } from "./faults";
import { copyAccount } from "./memory-account";
import { createPhotoRoutes } from "./photo-routes";
import { sendProblem } from "./problem";
import { createRecordRoutes, type GetAccount } from "./record-routes";

export type MemoryServer = {
  apiUrl: string;
  /** Returns the unused code that was last requested for `email`. */
  waitForCode(email: string): Promise<string>;
  setFaultSelector(selectFault: FaultSelector): void;
  /** Returns the function that puts all accounts back to their present content. */
  createBackup(): () => void;
  stop(): Promise<void>;
};

type MemoryServerOptions = { port?: number; onCode?(email: string, code: string): void };

/** Serves the account and sync routes of the real server from memory, on loopback. */
export async function startMemoryServer(options: MemoryServerOptions = {}): Promise<MemoryServer> {
  const state: ServerState = { accounts: new Map(), codes: new Map(), sessions: new Map() };
  const getAccount: GetAccount = (request) => authenticateRequest(state, request).account;
  let selectFault: FaultSelector = async () => undefined;

  const server = express()
    .use(express.json(), express.raw({ type: "multipart/form-data", limit: "10mb" }))
    .use(injectFaults((request) => selectFault(request)))
    .get("/health/live", (_request, response) => void response.sendStatus(204))
    .use(createAccountRoutes(state, options.onCode))
    .use(createRecordRoutes(getAccount), createPhotoRoutes(getAccount), sendProblem)
    .listen(options.port ?? 0, LOOPBACK_ADDRESS);
  await once(server, "listening");

  return {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async waitForCode(email) {
      const code = state.codes.get(email);
      if (!code) throw new Error(`No sign-in code was requested for ${email}.`);
      return code;
    },
    setFaultSelector(selector) {
      selectFault = selector;
    },
    createBackup() {
      const copies = [...state.accounts].map(
        ([email, entry]) => [email, copyAccount(entry)] as const,
      );
      return () => {
        state.accounts = new Map(copies);
      };
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
