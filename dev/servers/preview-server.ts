import { once } from "node:events";
import type { AddressInfo } from "node:net";
import path from "node:path";

import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { LOOPBACK_ADDRESS } from "./ports";
import type { SmtpInbox } from "./smtp-inbox";

type PreviewServerOptions = {
  port: number;
  apiUrl: string;
  waitForCode: SmtpInbox["waitForCode"];
  app: { metroUrl: string } | { exportDirectory: string };
};

type PreviewServer = { url: string; stop(): Promise<void> };

const MAPLIBRE_DIRECTORY = path.dirname(require.resolve("maplibre-gl/package.json"));

/** Serves the app, the API, the map's worker and the inbox from one origin, on loopback only. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const { port, apiUrl, waitForCode, app } = options;
  const routes = express();
  const server = routes.listen(port, LOOPBACK_ADDRESS);

  routes.use("/api", createProxyMiddleware({ target: apiUrl }));
  routes.use("/maplibre", express.static(path.join(MAPLIBRE_DIRECTORY, "dist")));
  routes.get("/inbox/:email", async (request, response) => {
    response.set("Cache-Control", "no-store").send(await waitForCode(request.params.email));
  });
  if ("metroUrl" in app) {
    const metroProxy = createProxyMiddleware({ target: app.metroUrl });
    routes.use(metroProxy);
    server.on("upgrade", metroProxy.upgrade);
  } else {
    // Exported assets lie under directories whose names start with a dot.
    routes.use(express.static(app.exportDirectory, { dotfiles: "allow" }));
    routes.use((_request, response) =>
      response.sendFile("index.html", { root: app.exportDirectory }),
    );
  }
  await once(server, "listening");

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
    },
  };
}
