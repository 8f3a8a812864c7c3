import type { RequestHandler } from "express";

/** "dropReply" applies the request and then closes the connection. A number is a bare status. */
export type Fault = "dropRequest" | "dropReply" | number;

/** Gets each request as "METHOD /path". The request is delayed until the promise resolves. */
export type FaultSelector = (request: string) => Promise<Fault | undefined>;

export function injectFaults(selectFault: FaultSelector): RequestHandler {
  return async (request, response, next) => {
    const fault = await selectFault(`${request.method} ${request.path}`);
    if (typeof fault === "number") return void response.sendStatus(fault);
    if (fault === "dropRequest") return void response.destroy();
    if (fault === "dropReply") response.end = () => response.destroy();
    next();
  };
}
