import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { OperatorError } from "../../operator-error.js";
import { fetchSource, type FetchOptions } from "./fetch-source.js";
import { listSourceRequests, type ServiceUrls, type SourceRequest } from "./source-requests.js";

type DownloadOptions = FetchOptions & { outputDirectory: string; urls: ServiceUrls };

const REQUEST_INTERVAL_MS = 2000;

async function downloadSource(
  request: SourceRequest,
  filePath: string,
  options: DownloadOptions,
): Promise<void> {
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    const text = await fetchSource(request, options);
    // The rename is atomic, so a file under its final name is always complete.
    await writeFile(`${filePath}.partial`, text);
    await rename(`${filePath}.partial`, filePath);
  } catch (error) {
    throw new OperatorError(
      `Cannot download ${filePath} from ${request.url} (${String(error)}). Run the command again to resume.`,
      { cause: error },
    );
  }
}

/** Downloads, one at a time, each source file that `outputDirectory` does not have yet. */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const requests = listSourceRequests(options.urls);
  for (const [index, request] of requests.entries()) {
    const filePath = path.join(options.outputDirectory, request.fileName);
    const prefix = `[${index + 1}/${requests.length}] ${request.fileName}`;
    if (existsSync(filePath)) {
      options.reportProgress(`${prefix} exists, skipped`);
      continue;
    }
    await downloadSource(request, filePath, options);
    options.reportProgress(`${prefix} saved`);
    await options.sleep(REQUEST_INTERVAL_MS);
  }
}
