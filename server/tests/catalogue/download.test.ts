import { once } from "node:events";
import { readdir } from "node:fs/promises";
import path from "node:path";
import express, { type Response } from "express";
import { expect, it, onTestFinished } from "vitest";
import { downloadSources } from "../../src/catalogue/download/download-sources.js";
import { readSources } from "../../src/catalogue/sources/read-sources.js";
import {
  createNode,
  createSourceFiles,
  createTemporaryDirectory,
  writeSourceDirectory,
} from "./source-fixtures.js";

type Fault = (response: Response) => void;

const files = createSourceFiles();

function getRequestedFile({ data, query }: Record<string, string> = {}) {
  if (data) return `overpass/${/JP-\d\d/.exec(data)}.json`;
  if (!query) return "towns.csv";
  const names = { P625: "shrines", P1814: "readings", P825: "deities", P13723: "ranks" };
  return `wikidata/${names[/P625|P1814|P825|P13723/.exec(query)[0]]}.json`;
}

/** Stands in for the three services. It answers a file's first requests with its `faults`. */
async function startServices(faults: Record<string, Fault[]> = {}) {
  const requests: { fileName: string; userAgent?: string }[] = [];
  const delays: number[] = [];
  const server = express()
    .use(express.urlencoded(), (request, response) => {
      const fileName = getRequestedFile(request.body);
      requests.push({ fileName, userAgent: request.get("User-Agent") });
      const fault = faults[fileName]?.shift();
      if (fault) fault(response);
      else response.send(files[fileName]);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;

  function download(outputDirectory: string) {
    return downloadSources({
      outputDirectory,
      urls: { overpassUrl: url, wikidataUrl: url, townsUrl: url },
      userAgent: "TestAgent/1.0",
      sleep: async (durationMs) => delays.push(durationMs),
      reportProgress: () => {},
    });
  }
  return { requests, delays, download };
}

it("saves a directory that the importer reads", async () => {
  const directory = await createTemporaryDirectory();
  await (await startServices()).download(directory);
  expect(await readSources(directory)).toEqual(await readSources(await writeSourceDirectory()));
});

it("identifies itself and pauses after every request", async () => {
  const { requests, delays, download } = await startServices();
  await download(await createTemporaryDirectory());
  expect(requests.map((request) => request.userAgent)).toEqual(Array(52).fill("TestAgent/1.0"));
  expect(delays).toEqual(Array(52).fill(2000));
});

const timedOutReply = {
  elements: [createNode(1, 1, {})],
  remark: "runtime error: Query timed out",
};

it.each<[string, string, Fault]>([
  [
    "a timeout remark with HTTP 200",
    "overpass/JP-13.json",
    (response) => response.json(timedOutReply),
  ],
  [
    "no elements with HTTP 200",
    "overpass/JP-13.json",
    (response) => response.json({ elements: [] }),
  ],
  [
    "truncated JSON with HTTP 200",
    "wikidata/shrines.json",
    (response) => response.send('{"results":{'),
  ],
  ["an HTML page with HTTP 200", "towns.csv", (response) => response.send("<html>Busy</html>")],
  ["HTTP 429", "overpass/JP-13.json", (response) => response.sendStatus(429)],
  ["HTTP 504", "overpass/JP-13.json", (response) => response.sendStatus(504)],
  ["a closed connection", "towns.csv", (response) => response.destroy()],
  ["a body cut short", "towns.csv", (response) => response.write("都", () => response.destroy())],
])("retries 30 s after %s", async (_description, fileName, fault) => {
  const directory = await writeSourceDirectory({ [fileName]: undefined });
  const { requests, delays, download } = await startServices({ [fileName]: [fault] });
  await download(directory);
  expect(requests).toMatchObject([{ fileName }, { fileName }]);
  expect(delays[0]).toBe(30_000);
  expect((await readSources(directory)).records).toHaveLength(48);
});

it("waits as long as Retry-After asks", async () => {
  const { delays, download } = await startServices({
    "wikidata/ranks.json": [(response) => response.set("Retry-After", "120").sendStatus(429)],
  });
  await download(await writeSourceDirectory({ "wikidata/ranks.json": undefined }));
  expect(delays[0]).toBe(120_000);
});

it("does not repeat a request that the service refuses", async () => {
  const { requests, download } = await startServices({
    "overpass/JP-01.json": [(response) => response.sendStatus(406)],
  });
  await expect(download(await createTemporaryDirectory())).rejects.toThrow(/JP-01\.json.*HTTP 406/);
  expect(requests).toHaveLength(1);
});

it("saves nothing of a file that keeps failing, and resumes at that file", async () => {
  const directory = await createTemporaryDirectory();
  const { requests, download } = await startServices({
    "overpass/JP-02.json": Array(5).fill((response: Response) => response.json(timedOutReply)),
  });
  await expect(download(directory)).rejects.toThrow(/JP-02\.json.*timed out/);
  expect(await readdir(path.join(directory, "overpass"))).toEqual(["JP-01.json"]);

  requests.length = 0;
  await download(directory);
  expect(requests[0].fileName).toBe("overpass/JP-02.json");
});
