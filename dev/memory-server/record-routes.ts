import { type Request, Router } from "express";

import { listChanges, type MemoryAccount, writeRecord } from "./memory-account";

export type GetAccount = (request: Request) => MemoryAccount;

const COLLECTIONS = [
  { kind: "visits", path: "/visits", idField: "id" },
  { kind: "savedShrines", path: "/saved-shrines", idField: "shrineId" },
  { kind: "customShrines", path: "/custom-shrines", idField: "id" },
] as const;

/** Bodies are trusted: only the real server validates them. */
export function createRecordRoutes(getAccount: GetAccount): Router {
  const router = Router();

  router.get("/visits", (request, response) => {
    response.json(listChanges(getAccount(request), request.query.since as string | undefined));
  });

  for (const { kind, path, idField } of COLLECTIONS) {
    const route = router.route(`${path}/:id`);
    for (const method of ["put", "delete"] as const) {
      route[method]((request, response) => {
        const { id } = request.params;
        const deleted = method === "delete";
        const record = { ...(deleted ? request.query : request.body), [idField]: id, deleted };
        response.json(writeRecord(getAccount(request), id, { kind, record }));
      });
    }
  }
  return router;
}
