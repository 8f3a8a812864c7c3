import { isAxiosError, type AxiosInstance } from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  downloadCatalogue,
  fetchCatalogueVersion,
  InvalidCatalogueError,
} from "@/api/catalogue-api";
import { shouldReplaceCatalogue } from "@/model/catalogue";
import { getCatalogueMeta } from "@/store/catalogue/catalogue-info";
import { installCatalogue } from "@/store/catalogue/install-catalogue";
import type { Database } from "@/store/database";

/** "unreachable" covers being offline, a timeout and a dropped connection. */
type CatalogueFailureCause = "unreachable" | "server" | "invalid" | "storage";

export type CatalogueUpdateStatus =
  | { phase: "idle" | "checking" | "upToDate" }
  | { phase: "downloading" | "installing"; fraction: number }
  | { phase: "updated"; version: string; shrineCount: number }
  | { phase: "failed"; cause: CatalogueFailureCause };

export type CatalogueUpdater = {
  statusStore: StoreApi<CatalogueUpdateStatus>;
  /** Joins the run in progress, if any. Never rejects: the outcome is in `statusStore`. */
  checkNow(): Promise<void>;
  /** As `checkNow`, unless a check has succeeded within the last day. */
  checkIfDue(): Promise<void>;
};

type UpdaterDependencies = {
  database: Database;
  http: AxiosInstance;
  getTime(): number;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
};

const LAST_CHECK_KEY = "catalogue.lastCheckedAt";
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

function classifyFailure(error: unknown): CatalogueFailureCause {
  if (error instanceof InvalidCatalogueError) return "invalid";
  if (!isAxiosError(error)) return "storage";
  // A download that is cut short fails with the 200 response attached.
  return error.response && error.response.status >= 400 ? "server" : "unreachable";
}

export function createCatalogueUpdater({
  database,
  http,
  getTime,
  storage,
}: UpdaterDependencies): CatalogueUpdater {
  const statusStore = createStore<CatalogueUpdateStatus>(() => ({ phase: "idle" }));
  let activeRun: Promise<void> | null = null;

  function setStatus(status: CatalogueUpdateStatus): void {
    statusStore.setState(status, true);
  }

  async function updateCatalogue(): Promise<CatalogueUpdateStatus> {
    const installed = await getCatalogueMeta(database.reader);
    if (!shouldReplaceCatalogue(installed, await fetchCatalogueVersion(http))) {
      return { phase: "upToDate" };
    }

    setStatus({ phase: "downloading", fraction: 0 });
    const catalogue = await downloadCatalogue(http, (fraction) =>
      setStatus({ phase: "downloading", fraction }),
    );
    // A cache can serve a body that is older than the announced version.
    if (!shouldReplaceCatalogue(installed, catalogue)) {
      throw new InvalidCatalogueError(`Catalogue ${catalogue.version} is not an update.`);
    }

    setStatus({ phase: "installing", fraction: 0 });
    await installCatalogue(database, catalogue, {
      downloadedAt: getTime(),
      onProgress: (fraction) => setStatus({ phase: "installing", fraction }),
    });
    return { phase: "updated", version: catalogue.version, shrineCount: catalogue.shrines.length };
  }

  async function runCheck(): Promise<void> {
    setStatus({ phase: "checking" });
    try {
      const status = await updateCatalogue();
      // Losing the time only brings the next check forward.
      await storage.setItem(LAST_CHECK_KEY, String(getTime())).catch(() => undefined);
      setStatus(status);
    } catch (error) {
      setStatus({ phase: "failed", cause: classifyFailure(error) });
    }
  }

  function checkNow(): Promise<void> {
    activeRun ??= runCheck().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  async function checkIfDue(): Promise<void> {
    const lastCheckedAt = await storage.getItem(LAST_CHECK_KEY).catch(() => null);
    const elapsedMs = getTime() - Number(lastCheckedAt ?? NaN);
    // A negative interval means that the clock was set back.
    const isRecent = elapsedMs >= 0 && elapsedMs < CHECK_INTERVAL_MS;
    if (!isRecent) await checkNow();
  }

  return { statusStore, checkNow, checkIfDue };
}
